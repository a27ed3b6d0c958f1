import { and, sql, type SQL } from 'drizzle-orm';
import { difference, uniq, without } from 'lodash-es';
import { createInvalidError } from '../../http/errors';
import type { Patch, RecordBehaviour, Write } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { buildJobScope } from '../../records/visibility';
import { advanceJobStatus } from '../jobs/jobStatus';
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
    return { gangUserIds, ...getProgressFields(transaction, write) };
  },

  async handleChange(transaction, { previous, current }) {
    const wasBooked = previous !== null && previous.status !== 'cancelled' && previous.jobId === current?.jobId;
    if (current && current.status !== 'cancelled' && !wasBooked)
      await advanceJobStatus(transaction, current.jobId, 'booked');
  },
};

/** Takes a deactivated person out of the gangs still to work, and a deleted one out of all. */
export const gangMemberBehaviour: RecordBehaviour<'users'> = {
  async handleChange(transaction, { previous, current }) {
    if (!previous || (current && (current.active || !previous.active))) return;
    for (const booking of await transaction.select('bookings', { where: buildGangFilter(previous.id) })) {
      const isUpcoming = booking.status === 'planned' && booking.date >= transaction.today;
      if (!current || isUpcoming)
        await transaction.update('bookings', booking.id, { gangUserIds: without(booking.gangUserIds, previous.id) });
    }
  },
};
