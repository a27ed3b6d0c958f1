import { JobPickerSheet, useJobOptions } from '@/components/jobs/JobPicker';
import { useAppNavigation } from '@/navigation/hooks';
import type { ReactElement } from 'react';

/** Asks which job a new invoice is for, then opens its form. */
export function NewInvoiceSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const options = useJobOptions();
  return (
    <JobPickerSheet
      title="Invoice which job?"
      options={options}
      onSelect={(jobId) => navigation.navigate('InvoiceForm', { jobId })}
      onClose={onClose}
    />
  );
}
