import { Notice } from '@/components/common';
import { CheckboxField, DateField, FieldFrame, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useUser } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecordMap, useRecordsWhere } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { UserError } from '@/services/errors';
import { queueAction } from '@/services/recordService';
import * as fields from '@soleboard/core/records/fields';
import type { RecordOf } from '@soleboard/core/records/registry';
import { cancelTermsSchema } from '@soleboard/core/records/terms/hireTerms';
import { sortBookings } from '@soleboard/core/schedule/bookings';
import { describeCancellation, findCancellationDateError } from '@soleboard/core/terms/cancellationDate';
import { xor } from 'lodash-es';
import type { ReactElement } from 'react';
import { bookingTypes, formatDay, formatGang } from '../schedule/bookingText';

const schema = cancelTermsSchema.extend({ cancelledOn: fields.date });

interface CancellationSheetProps {
  terms: RecordOf<'hireTerms'> & { signedAt: string };
  job: RecordOf<'jobs'>;
  onClose(): void;
}

/** Records that the client cancelled, and offers to cancel the job's planned bookings. */
export function CancellationSheet({ terms, job, onClose }: CancellationSheetProps): ReactElement {
  const user = useUser();
  const today = useToday();
  const users = useRecordMap('users');
  const bookings = useRecordsWhere('bookings', 'jobId', job.id);
  const planned = sortBookings(bookings.filter((booking) => booking.status === 'planned'));
  // A scaffold that is already up still has to come down, so its dismantle starts unticked.
  const isErected = job.status === 'live' || bookings.some(({ type, status }) => type === 'erect' && status === 'done');
  const { values, bindField, createSubmit } = useDraftForm({
    schema,
    initialValues: {
      cancelledOn: today,
      note: '',
      bookingIds: planned.filter(({ type }) => !isErected || type !== 'dismantle').map(({ id }) => id),
    },
  });

  const recordCancellation = createSubmit(async (body) => {
    const dateError = findCancellationDateError(body.cancelledOn, terms.signedAt, today);
    if (dateError) throw new UserError(dateError, { cancelledOn: dateError });
    await queueAction('hireTerms', terms.id, {
      action: 'cancel',
      label: 'Client’s cancellation recorded',
      body,
      preview: { cancelled: true, cancelledOn: body.cancelledOn, cancelledBy: user.id, cancellationNote: body.note },
      effects: body.bookingIds.map((id) => ({ collection: 'bookings', id, patch: { status: 'cancelled' } })),
    });
    onClose();
  });

  return (
    <Sheet
      title="Client cancelled"
      onClose={onClose}
      actions={[{ label: 'Record cancellation', variant: 'danger', onPress: recordCancellation }]}
    >
      <DateField label="Day they told you" {...bindField('cancelledOn')} />
      <Notice tone="info" message={describeCancellation(values.cancelledOn, terms.cancelUntil)} />
      <TextField label="Note" lineCount={2} placeholder="How they told you, and why" {...bindField('note')} />
      <FieldFrame
        label="Cancel these bookings too"
        hint={planned.length === 0 ? 'This job has no bookings still to do.' : undefined}
      >
        {planned.map(({ id, type, date, gangUserIds }) => (
          <CheckboxField
            key={id}
            label={`${bookingTypes[type].label} on ${formatDay(date, today)}`}
            hint={formatGang(gangUserIds, users)}
            value={values.bookingIds.includes(id)}
            onChange={() => bindField('bookingIds').onChange(xor(values.bookingIds, [id]))}
          />
        ))}
      </FieldFrame>
    </Sheet>
  );
}
