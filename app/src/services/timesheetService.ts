import type { InputOf, RecordOf } from '@soleboard/core/records/registry';
import { formatJobName, listJobIds, type Timesheet } from '@soleboard/core/timesheets/hours';
import type { NamedTimesheet } from '@soleboard/core/timesheets/payroll';
import { compact } from 'lodash-es';
import { findRecord, signRecord } from './recordService';

export interface TimesheetWrite {
  id: string;
  input: InputOf<'timesheets'>;
}

/** Names `jobIds` from the device's jobs, and from the stored timesheet for the jobs that the device lacks. */
export function collectJobNames(timesheetId: string, jobIds: readonly (string | null)[]): Timesheet['jobNames'] {
  const jobs = compact(jobIds.map((jobId) => findRecord('jobs', jobId)));
  return {
    ...findRecord('timesheets', timesheetId)?.jobNames,
    ...Object.fromEntries(jobs.map((job) => [job.id, formatJobName(job)])),
  };
}

/** A signed timesheet keeps the names that it was signed with. */
export function addCurrentNames(timesheet: Timesheet): NamedTimesheet {
  const { id, userId, days, workerName } = timesheet;
  if (workerName !== null) return { ...timesheet, workerName };
  return {
    ...timesheet,
    workerName: findRecord('users', userId)?.name ?? '',
    jobNames: collectJobNames(id, listJobIds(days)),
  };
}

export async function signTimesheet(
  { id, input }: TimesheetWrite,
  signer: RecordOf<'users'>,
  signatureKey: string | null,
): Promise<void> {
  await signRecord(
    'timesheets',
    id,
    { ...input, signatureKey },
    {
      status: 'signed',
      signatureKey,
      signedBy: signer.id,
      signerName: signer.name,
      workerName: findRecord('users', input.userId)?.name ?? null,
      jobNames: collectJobNames(id, listJobIds(input.days)),
    },
  );
}
