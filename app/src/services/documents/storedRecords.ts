import { useRecordStore } from '@/stores/recordStore';
import { copyParties, type Parties } from '@soleboard/core/records/parties';
import type { Collection, RecordOf } from '@soleboard/core/records/registry';
import { findRecord } from '../recordService';

export function listRecords<Name extends Collection>(collection: Name): RecordOf<Name>[] {
  return [...useRecordStore.getState()[collection].values()];
}

export function getCompany(companyId: string): RecordOf<'companies'> {
  const company = findRecord('companies', companyId);
  if (!company) throw new Error(`Company "${companyId}" is not in the record store`);
  return company;
}

export function getParties(jobId: string | null): Parties {
  const job = findRecord('jobs', jobId);
  if (!job) throw new Error(`Job "${jobId}" is not in the record store`);
  return copyParties(getCompany(job.companyId), findRecord('clients', job.clientId), job);
}
