import { Columns } from '@/components/common';
import { DateField, DraftNotice, MoneyField, NumberField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useCompany } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { saveRecord } from '@/services/recordService';
import { jobDefinition } from '@soleboard/core/records/jobs/job';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { ReactElement } from 'react';

const hireSchema = jobDefinition.input
  .pick({ hireStart: true, offHireDate: true, includedWeeks: true, weeklyHireRate: true })
  .refine(({ hireStart, offHireDate }) => !hireStart || !offHireDate || offHireDate >= hireStart, {
    path: ['offHireDate'],
    message: 'Choose a date on or after the hire start.',
  });

export function HireSheet({ job, onClose }: { job: RecordOf<'jobs'>; onClose(): void }): ReactElement {
  const { vatRegistered } = useCompany();
  const form = useDraftForm({ schema: hireSchema, initialValues: job, draftKey: `hire/${job.id}` });
  const hireStart = form.bindField('hireStart');
  const offHireDate = form.bindField('offHireDate');
  const saveHire = form.createSubmit(async (values) => {
    await saveRecord('jobs', job.id, values);
    onClose();
  });

  return (
    <Sheet title="Hire" onClose={onClose} actions={[{ label: 'Save hire', onPress: saveHire }]}>
      <DraftNotice form={form} />
      <DateField
        label="Hire start"
        hint="The first handover sets this."
        {...hireStart}
        onClear={() => hireStart.onChange(null)}
      />
      <Columns>
        <NumberField label="Included weeks" keyboardType="number-pad" {...form.bindField('includedWeeks')} />
        <MoneyField
          label="Weekly rate"
          hint={vatRegistered ? 'Before VAT' : undefined}
          {...form.bindField('weeklyHireRate')}
        />
      </Columns>
      <DateField
        label="Off-hire date"
        placeholder="Still on hire"
        hint="No weeks are charged after this date."
        {...offHireDate}
        onClear={() => offHireDate.onChange(null)}
      />
    </Sheet>
  );
}
