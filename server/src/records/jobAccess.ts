import { collections } from '@soleboard/core/records/registry';
import { and, eq, isNull } from 'drizzle-orm';
import { compact, uniq, xor } from 'lodash-es';
import { findColumn, getTable } from '../database/recordTable';
import type { RecordTransaction } from './RecordTransaction';
import { jobAccess } from './tables';

/** Gives the job, its client and its records a new revision, so each device gains or drops them at its next sync. */
export async function republishJob(
  transaction: RecordTransaction,
  job: { id: string; clientId: string },
): Promise<void> {
  const syncRevision = transaction.takeRevision();
  const ownIds: Record<string, string | undefined> = { jobs: job.id, clients: job.clientId };
  for (const collection of collections) {
    const table = getTable(collection);
    const jobIdColumn = findColumn(collection, 'jobId');
    const ownId = ownIds[collection];
    const condition = ownId ? eq(table.id, ownId) : jobIdColumn && eq(jobIdColumn, job.id);
    if (!condition) continue;
    await transaction.executor
      .update(table)
      .set({ syncRevision })
      .where(and(eq(table.companyId, transaction.companyId), isNull(table.deletedAt), condition));
  }
}

/** Recomputes who is booked on `jobId`: the gangs of its uncancelled bookings, and its inspector. */
export async function refreshJobAccess(transaction: RecordTransaction, jobId: string): Promise<void> {
  const { companyId, executor } = transaction;
  const liveJob = await transaction.find('jobs', jobId);
  const bookings = await transaction.list('bookings', { jobId });
  const gangUserIds = bookings
    .filter((booking) => booking.status !== 'cancelled')
    .flatMap((booking) => booking.gangUserIds);
  const userIds = liveJob ? uniq(compact([...gangUserIds, liveJob.inspectorId])) : [];

  const ofJob = and(eq(jobAccess.companyId, companyId), eq(jobAccess.jobId, jobId));
  const currentRows = await executor
    .select()
    .from(jobAccess)
    .where(and(ofJob, eq(jobAccess.isCurrent, true)));
  if (
    xor(
      userIds,
      currentRows.map((row) => row.userId),
    ).length === 0
  ) {
    return;
  }

  await executor.update(jobAccess).set({ isCurrent: false }).where(ofJob);
  if (userIds.length > 0) {
    await executor
      .insert(jobAccess)
      .values(userIds.map((userId) => ({ companyId, jobId, userId, isCurrent: true })))
      .onConflictDoUpdate({
        target: [jobAccess.companyId, jobAccess.userId, jobAccess.jobId],
        set: { isCurrent: true },
      });
  }
  await republishJob(transaction, liveJob ?? (await transaction.get('jobs', jobId, { isDeleted: true })));
}
