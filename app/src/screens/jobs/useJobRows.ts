import { useRecordMap, useRecords } from '@/hooks/useRecords';
import type { RecordOf } from '@soleboard/core/records/registry';
import { buildSearchText } from '@soleboard/core/rules/search';
import { formatJobReference } from '@soleboard/core/rules/text';
import { useMemo } from 'react';

export interface JobRow {
  job: RecordOf<'jobs'>;
  clientName: string;
  searchText: string;
}

export function useJobRows(): JobRow[] {
  const jobs = useRecords('jobs');
  const clients = useRecordMap('clients');
  return useMemo(
    () =>
      jobs.map((job) => {
        const clientName = clients.get(job.clientId)?.name ?? '';
        return {
          job,
          clientName,
          searchText: buildSearchText([
            job.siteAddress,
            job.town,
            job.postcode,
            clientName,
            job.status,
            formatJobReference(job.number),
          ]),
        };
      }),
    [jobs, clients],
  );
}
