import { Card, Columns, Section } from '@/components/common';
import { ChoiceField, DateField, DraftNotice, TextField, TimeField } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { JobField } from '@/components/jobs/JobPicker';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { getToday } from '@/hooks/useToday';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { UserError } from '@/services/errors';
import { createId } from '@/services/ids';
import { findRecord, saveRecord, waitForDelivery } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import type { InputOf, RecordOf } from '@soleboard/core/records/registry';
import { BOOKING_TYPES, bookingDefinition, type BookingType } from '@soleboard/core/records/schedule/booking';
import { formatDate } from '@soleboard/core/rules/calendar';
import { formatConsentRefusal } from '@soleboard/core/schedule/cancellationPeriod';
import { noop } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { BookingNotices } from './BookingNotices';
import { bookingTypes } from './bookingText';
import { EarlyStartFields } from './EarlyStartFields';
import { GangField } from './GangField';
import type { ScheduleRoutes } from './routes';
import { useCancellationPeriod } from './useBookings';

const DEFAULT_ARRIVAL_TIME = '07:30';
const schema = bookingDefinition.input;
const typeOptions = BOOKING_TYPES.map((value) => ({ value, label: bookingTypes[value].label }));

function getInitialValues(
  jobBookings: readonly RecordOf<'bookings'>[],
  params: ScheduleRoutes['BookingForm'] = {},
): InputOf<'bookings'> {
  const booking = findRecord('bookings', params.bookingId);
  const date = schema.shape.date.safeParse(params.date).data;
  // Saving a cancelled booking puts it back on the schedule.
  if (booking) {
    return { ...booking, date: date ?? booking.date, status: booking.status === 'done' ? 'done' : 'planned' };
  }
  const isStanding = findRecord('jobs', params.jobId)?.status === 'live';
  // The client's request to start early covers the whole job.
  const consentedBooking = jobBookings.find(
    ({ earlyStartConsent, status }) => earlyStartConsent && status !== 'cancelled',
  );
  return {
    jobId: params.jobId ?? '',
    date: date ?? getToday(),
    arrivalTime: DEFAULT_ARRIVAL_TIME,
    gangUserIds: [],
    type: schema.shape.type.safeParse(params.type).data ?? (isStanding ? 'dismantle' : 'erect'),
    status: 'planned',
    note: '',
    earlyStartConsent: consentedBooking !== undefined,
    earlyStartMethod: consentedBooking?.earlyStartMethod ?? null,
  };
}

export function BookingFormScreen({ route: { params } }: ScreenProps<'BookingForm'>): ReactElement {
  const [bookingId] = useState(() => params?.bookingId ?? createId());
  const isNew = !params?.bookingId;
  const booking = useRecord('bookings', bookingId);
  const jobBookings = useRecordsWhere('bookings', 'jobId', params?.jobId);
  const goBack = useGoBack();
  const form = useDraftForm({
    schema,
    draftKey: ['booking', params?.bookingId, params?.jobId, params?.date].join('/'),
    initialValues: getInitialValues(jobBookings, params),
  });
  const { values, bindField } = form;
  const job = useRecord('jobs', values.jobId);
  const period = useCancellationPeriod(values);
  if (!isNew && !booking) return <MissingRecordScreen label="booking" />;
  if (values.jobId === params?.jobId && !job) return <MissingRecordScreen label="job" />;

  const saveBooking = form.createSubmit(async (input) => {
    const keepsItsDay = booking?.date === input.date && booking.status !== 'cancelled' && !booking.earlyStartConsent;
    if (period?.needsConsent && !input.earlyStartConsent && !keepsItsDay) {
      const message = formatConsentRefusal(period);
      throw new UserError(message, { earlyStartConsent: message });
    }
    // The gang may have marked it done while this form was open.
    const status = booking?.status === 'done' ? 'done' : 'planned';
    // A tick that is no longer on screen is not recorded.
    const hiddenConsent = !period?.needsConsent && !booking?.earlyStartConsent && { earlyStartConsent: false };
    await waitForDelivery(await saveRecord('bookings', bookingId, { ...input, ...hiddenConsent, status }));
    showToast(`Booked for ${formatDate(input.date, 'dddd D MMMM')}`);
    goBack();
  });

  const changeJob = (jobId: string): void => {
    bindField('jobId').onChange(jobId);
    bindField('earlyStartConsent').onChange(false);
  };

  return (
    <Screen
      title={isNew ? 'New booking' : 'Edit booking'}
      layout="form"
      onSubmit={saveBooking}
      actions={[{ label: 'Save booking', onPress: saveBooking }]}
    >
      <DraftNotice form={form} />
      <Card>
        {isNew ? (
          <JobField {...bindField('jobId')} onChange={changeJob} />
        ) : (
          <TextField label="Job" value={job?.siteAddress} onChange={noop} readOnly />
        )}
        <ChoiceField<BookingType> label="Work" options={typeOptions} {...bindField('type')} />
        <Columns>
          <DateField label="Date" hint={formatDate(values.date, 'dddd')} {...bindField('date')} />
          <TimeField label="Arrival time" {...bindField('arrivalTime')} />
        </Columns>
        {period && (
          <EarlyStartFields
            period={period}
            consent={bindField('earlyStartConsent')}
            method={bindField('earlyStartMethod')}
          />
        )}
      </Card>
      <Section title="Gang">
        <Card>
          <GangField {...bindField('gangUserIds')} />
          <BookingNotices booking={{ ...values, id: bookingId }} />
        </Card>
      </Section>
      <Card>
        <TextField
          label="Note for the gang"
          lineCount={3}
          placeholder="Parking, access, who to ask for"
          {...bindField('note')}
        />
      </Card>
    </Screen>
  );
}
