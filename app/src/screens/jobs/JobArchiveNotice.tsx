import { Button, Notice } from '@/components/common';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { JobTabProps } from '@/navigation/feature';
import { fetchJobArchive } from '@/services/recordService';
import type { ReactElement } from 'react';

/** Fetches a closed job's archived records, and says so if it cannot. */
export function JobArchiveNotice({ job }: JobTabProps): ReactElement | null {
  const { error, reload } = useAsyncValue(`${job.id}/${job.syncRevision}`, () => fetchJobArchive(job.id));
  if (!error) return null;
  return (
    <Notice
      tone="warning"
      message="This job is closed, so its drawings, hire terms, handovers, inspections, safety documents and photos need signal to load."
    >
      <Button variant="secondary" label="Try again" onPress={reload} />
    </Notice>
  );
}
