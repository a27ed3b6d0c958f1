import type { RecordOf } from '@soleboard/core/records/registry';
import { getWeekStart } from '@soleboard/core/rules/calendar';
import { and, eq, inArray, isNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { compact, isEqual } from 'lodash-es';
import type { RecordBehaviour } from '../../records/behaviour';
import { buildJobScope, type Viewer } from '../../records/visibility';
import { bookings } from '../schedule/tables';
import { timesheets } from './tables';

/** Matches the viewer's bookings. For work signed offline, it adds those since cancelled, deleted or taken from them. */
function buildOwnBookingFilter(viewer: Viewer): SQL | undefined {
  const isInGang = sql`${bookings.gangUserIds} @> ${JSON.stringify([viewer.user.id])}::jsonb`;
  if (!viewer.includesFormerJobs) return and(isInGang, isNull(bookings.deletedAt), ne(bookings.status, 'cancelled'));
  const isFormerJob = and(
    buildJobScope(viewer, bookings.jobId),
    not(buildJobScope({ user: viewer.user }, bookings.jobId)),
  );
  return or(isInGang, isFormerJob);
}

/** A site role sees its own timesheets. A lead also sees those of everyone who shares a booking with them that week. */
export function buildGangScope(viewer: Viewer): SQL | undefined {
  const isOwn = eq(timesheets.userId, viewer.user.id);
  if (viewer.user.role !== 'lead') return isOwn;
  const isOwnBooking = and(eq(bookings.companyId, viewer.user.companyId), buildOwnBookingFilter(viewer));
  const gangWeeks = sql`select jsonb_array_elements_text(${bookings.gangUserIds})::uuid,
    date_trunc('week', ${bookings.date}::timestamp)::date from ${bookings} where ${isOwnBooking}`;
  return or(isOwn, sql`(${timesheets.userId}, ${timesheets.weekStart}) in (${gangWeeks})`);
}

function getGangWeek(booking: RecordOf<'bookings'> | null): { weekStart: string; userIds: string[] } | null {
  if (!booking || booking.status === 'cancelled') return null;
  return { weekStart: getWeekStart(booking.date), userIds: booking.gangUserIds };
}

/** Republishes the timesheets whose visibility a booking changes, so that leads' devices gain or drop them. */
export const gangChangeBehaviour: RecordBehaviour<'bookings'> = {
  async handleChange(transaction, { previous, current }) {
    const [previousGang, currentGang] = [previous, current].map(getGangWeek);
    if (isEqual(previousGang, currentGang)) return;
    const conditions = compact([previousGang, currentGang]).map(({ weekStart, userIds }) =>
      and(eq(timesheets.weekStart, weekStart), inArray(timesheets.userId, userIds)),
    );
    for (const { id } of await transaction.select('timesheets', { where: or(...conditions) })) {
      await transaction.update('timesheets', id, {});
    }
  },
};
