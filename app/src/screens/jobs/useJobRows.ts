import { useRecordMap, useRecords } from '@/hooks/useRecords';
import type { RecordTables } from '@/stores/recordStore';
import type { RecordOf } from '@soleboard/core/records/registry';
import { memoizeLast, memoizePerRecord } from '@soleboard/core/rules/memoize';
import { buildSearchText } from '@soleboard/core/rules/search';
import { formatJobReference } from '@soleboard/core/rules/text';

export interface JobRow {
  job: RecordOf<'jobs'>;
  clientName: string;
  searchText: string;
}

const getJobRow = memoizePerRecord((job: RecordOf<'jobs'>, clientName: string): JobRow => {
  const terms = [job.siteAddress, job.town, job.postcode, clientName, job.status, formatJobReference(job.number)];
  return { job, clientName, searchText: buildSearchText(terms) };
});

const listJobRows = memoizeLast((jobs: readonly RecordOf<'jobs'>[], clients: RecordTables['clients']) =>
  jobs.map((job) => getJobRow(job, clients.get(job.clientId)?.name ?? '')),
);

export function useJobRows(): JobRow[] {
  return listJobRows(useRecords('jobs'), useRecordMap('clients'));
}
