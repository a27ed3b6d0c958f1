import { timesheetSigningSchema } from '@soleboard/core/records/timesheets/timesheet';
import { formatJobName, listJobIds } from '@soleboard/core/timesheets/hours';
import { isDerivedTimesheetId } from '@soleboard/core/timesheets/ids';
import { createTimesheetRequest } from '@soleboard/documents/timesheets/requests';
import { compact } from 'lodash-es';
import { createInvalidError, createNotFoundError, createRuleError, parseOrRefuse } from '../../http/errors';
import type { RecordBehaviour, Write } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { buildVisibilityFilter } from '../../records/visibility';
import { buildGangScope } from './gangScope';

async function assertSingleTimesheet(
  transaction: RecordTransaction,
  { input, previous }: Write<'timesheets'>,
): Promise<void> {
  const { userId, weekStart } = input;
  if (previous) {
    if (previous.userId === userId && previous.weekStart === weekStart) return;
    throw createInvalidError({ weekStart: 'A timesheet cannot be moved to another person or week.' });
  }
  const [existing] = await transaction.list('timesheets', { userId, weekStart, voidedAt: null });
  if (existing) {
    throw createRuleError('duplicateTimesheet', 'This person already has a timesheet for that week. Open that one.');
  }
}

/**
 * Names each job with hours, even a deleted one. Throws 404 for a job that the writer was never booked on, unless an
 * earlier version of this person's week named it.
 */
async function resolveJobNames(
  transaction: RecordTransaction,
  { input, previous }: Write<'timesheets'>,
): Promise<Record<string, string>> {
  const { services, user } = transaction;
  const writerScope = user ? buildVisibilityFilter(services, 'jobs', { user, includesFormerJobs: true }) : undefined;
  const versions = await transaction.list('timesheets', { userId: input.userId, weekStart: input.weekStart });
  const jobNames = { ...previous?.jobNames };
  for (const jobId of compact(listJobIds(input.days))) {
    const where = versions.some((version) => version.jobNames[jobId]) ? undefined : writerScope;
    const job =
      (await transaction.find('jobs', jobId, { where })) ??
      (await transaction.find('jobs', jobId, { where, isDeleted: true }));
    if (!job) throw createNotFoundError('job');
    jobNames[jobId] = formatJobName(job);
  }
  return jobNames;
}

export const timesheetBehaviour: RecordBehaviour<'timesheets'> = {
  buildSiteFilter: buildGangScope,

  /** A device sends `weekStart` only when it creates a timesheet, so a late edit still cannot undo a deletion. */
  async canRecreate(transaction, { id, userId, weekStart }, body) {
    if (!isDerivedTimesheetId(id) || !('weekStart' in body)) return false;
    return (await transaction.list('timesheets', { userId, weekStart, voidedAt: null })).length === 0;
  },

  async prepareWrite(transaction, write) {
    await assertSingleTimesheet(transaction, write);
    // A recreated timesheet skips the generic reference check, and its person may have been deleted meanwhile.
    await transaction.get('users', write.input.userId);
    return { jobNames: await resolveJobNames(transaction, write) };
  },

  async prepareSigning(transaction, { userId }, { body }) {
    return {
      ...parseOrRefuse(timesheetSigningSchema, body),
      status: 'signed',
      signedBy: transaction.user?.id ?? null,
      signerName: transaction.user?.name ?? null,
      workerName: (await transaction.get('users', userId)).name,
    };
  },

  async buildDocument(records, timesheet) {
    const workerName = timesheet.workerName ?? (await records.get('users', timesheet.userId)).name;
    const { company } = await records.getParties(null);
    return createTimesheetRequest({ ...timesheet, workerName }, company);
  },
};
