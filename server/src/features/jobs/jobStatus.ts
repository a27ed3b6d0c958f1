import { JOB_STATUSES, type JobStatus } from '@soleboard/core/records/jobs/job';
import type { RecordTransaction } from '../../records/RecordTransaction';

/** Moves the job to `status` unless it is already there or further along. */
export async function advanceJobStatus(
  transaction: RecordTransaction,
  jobId: string,
  status: JobStatus,
): Promise<void> {
  const job = await transaction.get('jobs', jobId);
  if (JOB_STATUSES.indexOf(job.status) < JOB_STATUSES.indexOf(status)) {
    await transaction.update('jobs', jobId, { status });
  }
}

/** Moves a job that was closed before any hire began back to quoted. A finished job stays closed. */
export async function reopenUnstartedJob(transaction: RecordTransaction, jobId: string): Promise<void> {
  const { status, hireStart } = await transaction.get('jobs', jobId);
  if (status === 'closed' && !hireStart) await transaction.update('jobs', jobId, { status: 'quoted' });
}
