import { getJobHireSpan, type HireHistory } from '@soleboard/core/money/hireSpans';
import type { JobStatus } from '@soleboard/core/records/jobs/job';
import type { RecordOf } from '@soleboard/core/records/registry';
import { getLondonDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import type { RecordBehaviour } from '../../records/behaviour';
import type { CompanyRecords } from '../../records/CompanyRecords';

function isFinished({ status }: { status: JobStatus }): boolean {
  return status === 'struck' || status === 'closed';
}

export async function loadHireHistory(records: CompanyRecords, jobId: string): Promise<HireHistory> {
  return {
    scaffolds: await records.list('scaffolds', { jobId }),
    handovers: await records.list('handovers', { jobId }),
    inspections: await records.list('inspections', { jobId }),
    invoices: await records.list('invoices', { jobId }),
  };
}

/**
 * A job does not store who set `offHireDate`, so it counts as automatic if it equals what the server would have set:
 * `lastStrikeDate`, or else the day on which the job was finished, for which `updatedAt` is the only record.
 */
export function hasAutomaticOffHireDate(job: RecordOf<'jobs'>, lastStrikeDate: CalendarDate | null): boolean {
  if (lastStrikeDate) return job.offHireDate === lastStrikeDate;
  return isFinished(job) && job.offHireDate === getLondonDate(job.updatedAt);
}

export const offHireBehaviour: RecordBehaviour<'jobs'> = {
  /** Setting a job back to live while a scaffold stands withdraws the date that finishing it set. */
  async prepareWrite(transaction, { id, input, previous }) {
    if (input.status !== 'live' || input.offHireDate !== previous?.offHireDate) return;
    if (!hasAutomaticOffHireDate(previous, null)) return;
    const { start, end } = getJobHireSpan(await loadHireHistory(transaction, id));
    return start && !end ? { offHireDate: null } : {};
  },

  /** Without this, a job that is marked struck or closed with no `offHireDate` would accrue hire weeks indefinitely. */
  async handleChange(transaction, { previous, current }) {
    if (!previous || !current?.hireStart || current.offHireDate) return;
    if (isFinished(current) && !isFinished(previous)) {
      const { end } = getJobHireSpan(await loadHireHistory(transaction, current.id));
      await transaction.update('jobs', current.id, { offHireDate: end ?? transaction.today });
    }
  },
};
