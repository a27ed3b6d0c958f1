import { and, sql, type SQL } from 'drizzle-orm';
import { difference, uniq, without } from 'lodash-es';
import { createInvalidError } from '../../http/errors';
import type { Patch, RecordBehaviour, Write } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { buildJobScope } from '../../records/visibility';
import { advanceJobStatus } from '../jobs/jobStatus';
import { prepareEarlyStart } from './earlyStart';
import { bookings } from './tables';

function buildGangFilter(userId: string): SQL {
  return sql`${bookings.gangUserIds} @> ${JSON.stringify([userId])}::jsonb`;
}

async function assertGangIsActive(transaction: RecordTransaction, userIds: readonly string[]): Promise<void> {
  for (const userId of userIds) {
    const user = await transaction.find('users', userId);
    if (!user?.active) {
      throw createInvalidError({ gangUserIds: `${user?.name ?? 'Someone in this gang'} is no longer on your staff.` });
    }
  }
}

function getProgressFields(transaction: RecordTransaction, { input, previous }: Write<'bookings'>): Patch<'bookings'> {
  if (input.status !== 'done') return { doneAt: null, doneBy: null };
  return previous?.status === 'done' ? {} : { doneAt: transaction.now, doneBy: transaction.user?.id ?? null };
}

/** Moves a booked job back once its last booking is cancelled or deleted. */
async function revertUnbookedJob(transaction: RecordTransaction, jobId: string): Promise<void> {
  const job = await transaction.get('jobs', jobId);
  const jobBookings = await transaction.list('bookings', { jobId });
  if (job.status !== 'booked' || jobBookings.some((booking) => booking.status !== 'cancelled')) return;
  const quotes = await transaction.list('quotes', { jobId });
  await transaction.update('jobs', jobId, {
    status: quotes.some((quote) => quote.status !== 'draft') ? 'quoted' : 'enquiry',
  });
}

export const bookingBehaviour: RecordBehaviour<'bookings'> = {
  /** A lead sees only their own bookings. An inspector sees all of a job's, because alterations make inspections due. */
  buildSiteFilter: (viewer) =>
    and(
      buildJobScope(viewer, bookings.jobId),
      viewer.user.role === 'lead' ? buildGangFilter(viewer.user.id) : undefined,
    ),

  async prepareWrite(transaction, write) {
    const gangUserIds = uniq(write.input.gangUserIds);
    await assertGangIsActive(transaction, difference(gangUserIds, write.previous?.gangUserIds ?? []));
    return { gangUserIds, ...getProgressFields(transaction, write), ...(await prepareEarlyStart(transaction, write)) };
  },

  async handleChange(transaction, { previous, current }) {
    const [previousJobId, currentJobId] = [previous, current].map((booking) =>
      booking && booking.status !== 'cancelled' ? booking.jobId : null,
    );
    if (previousJobId === currentJobId) return;
    if (previousJobId) await revertUnbookedJob(transaction, previousJobId);
    if (currentJobId) await advanceJobStatus(transaction, currentJobId, 'booked');
  },
};

/** Takes a deactivated person out of the gangs still to work, and a deleted one out of all. */
export const gangMemberBehaviour: RecordBehaviour<'users'> = {
  async handleChange(transaction, { previous, current }) {
    if (!previous || (current && (current.active || !previous.active))) return;
    for (const booking of await transaction.select('bookings', { where: buildGangFilter(previous.id) })) {
      const isUpcoming = booking.status === 'planned' && booking.date >= transaction.today;
      if (!current || isUpcoming) {
        await transaction.update('bookings', booking.id, { gangUserIds: without(booking.gangUserIds, previous.id) });
      }
    }
  },
};
