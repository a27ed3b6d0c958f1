import { useIsOffice } from '@/hooks/useAccount';
import { useRecordMap, useRecords } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import { useMemo, type ReactElement } from 'react';
import { PickerSheet, SelectField, type AddOptionAction, type Option } from '../fields';

/** Lists the open jobs, and `includedJobId` even if it is closed. */
export function useJobOptions(includedJobId?: string | null): Option<string>[] {
  const jobs = useRecords('jobs');
  const clients = useRecordMap('clients');
  return useMemo(
    () =>
      jobs
        .filter((job) => job.status !== 'closed' || job.id === includedJobId)
        .map((job) => ({
          value: job.id,
          label: job.siteAddress,
          hint: joinParts([formatJobReference(job.number), clients.get(job.clientId)?.name, job.postcode]),
        })),
    [jobs, clients, includedJobId],
  );
}

function useAddJobAction(): AddOptionAction | false {
  const navigation = useAppNavigation();
  return useIsOffice() && { label: 'Add a new job', onPress: () => navigation.navigate('JobForm') };
}

export function JobField(props: {
  value: string | null | undefined;
  onChange(jobId: string): void;
  error?: string;
}): ReactElement {
  const options = useJobOptions(props.value);
  const addAction = useAddJobAction();
  return <SelectField label="Job" placeholder="Choose a job" options={options} addAction={addAction} {...props} />;
}

interface JobPickerSheetProps<Value> {
  title?: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect(value: Value): unknown;
  onClose(): void;
}

/** Asks for a job, and offers the office a button that adds one. */
export function JobPickerSheet<Value>({
  title = 'Which job?',
  ...pickerProps
}: JobPickerSheetProps<Value>): ReactElement {
  return <PickerSheet title={title} addAction={useAddJobAction()} {...pickerProps} />;
}
