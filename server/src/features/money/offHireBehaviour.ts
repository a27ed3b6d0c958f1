import type { JobStatus } from '@soleboard/core/records/jobs/job';
import type { RecordBehaviour } from '../../records/behaviour';

const FINISHED_STATUSES: readonly JobStatus[] = ['struck', 'closed'];

/** Without this, a job that is marked struck or closed with no `offHireDate` would accrue hire weeks indefinitely. */
export const offHireBehaviour: RecordBehaviour<'jobs'> = {
  async handleChange(transaction, { previous, current }) {
    if (!previous || !current?.hireStart || current.offHireDate) return;
    if (FINISHED_STATUSES.includes(current.status) && !FINISHED_STATUSES.includes(previous.status)) {
      await transaction.update('jobs', current.id, { offHireDate: transaction.today });
    }
  },
};
