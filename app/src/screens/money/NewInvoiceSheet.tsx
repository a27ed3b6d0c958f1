import { PickerSheet } from '@/components/fields';
import { useJobOptions } from '@/components/jobs/JobPicker';
import { useAppNavigation } from '@/navigation/hooks';
import type { ReactElement } from 'react';

/** Asks which job a new invoice is for, then opens its form. */
export function NewInvoiceSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const options = useJobOptions();
  const addJob = (): void => {
    onClose();
    navigation.navigate('JobForm');
  };
  return (
    <PickerSheet
      title="Invoice which job?"
      options={options}
      onSelect={(jobId) => navigation.navigate('InvoiceForm', { jobId })}
      onClose={onClose}
      actions={[{ label: 'Add job', icon: 'plus', variant: 'secondary', onPress: addJob }]}
    />
  );
}
