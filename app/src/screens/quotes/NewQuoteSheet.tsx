import { JobPickerSheet, useJobOptions } from '@/components/jobs/JobPicker';
import { useAppNavigation } from '@/navigation/hooks';
import type { RecordOf } from '@soleboard/core/records/registry';
import { sortBy } from 'lodash-es';
import type { ReactElement } from 'react';

/** Asks which job a new quote is for and opens its editor. The job of `original`, a quote to copy, is listed first. */
export function NewQuoteSheet({ original, onClose }: { original?: RecordOf<'quotes'>; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const options = sortBy(useJobOptions(original?.jobId), (option) => option.value !== original?.jobId);
  return (
    <JobPickerSheet
      title={original && 'Copy it to which job?'}
      options={options}
      value={original?.jobId}
      onSelect={(jobId) => navigation.navigate('NewQuote', { jobId, copyOf: original?.id })}
      onClose={onClose}
    />
  );
}
