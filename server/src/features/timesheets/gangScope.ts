import type { RecordOf } from '@soleboard/core/records/registry';
import { getWeekStart } from '@soleboard/core/rules/calendar';
import { and, eq, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { compact, isEqual } from 'lodash-es';
import type { User } from '../../auth/sessions';
import type { RecordBehaviour } from '../../records/behaviour';
import type { Viewer } from '../../records/visibility';
import { bookings } from '../schedule/tables';
import { formerGangs, timesheets } from './tables';

/** Selects `(user id, week start)` for each member of the gangs that `user` is booked in. */
function selectCurrentGangWeeks({ id, companyId }: User): SQL {
  const isOwnBooking = and(
    eq(bookings.companyId, companyId),
    sql`${bookings.gangUserIds} ? ${id}`,
    isNull(bookings.deletedAt),
    ne(bookings.status, 'cancelled'),
  );
  return sql`select jsonb_array_elements_text(${bookings.gangUserIds})::uuid,
    date_trunc('week', ${bookings.date}::timestamp)::date from ${bookings} where ${isOwnBooking}`;
}

function selectFormerGangWeeks({ id, companyId }: User): SQL {
  return sql`select jsonb_array_elements_text(${formerGangs.userIds})::uuid, ${formerGangs.weekStart}
    from ${formerGangs} where ${formerGangs.companyId} = ${companyId} and ${formerGangs.userIds} ? ${id}`;
}

/**
 * A site role sees its own timesheets. A lead also sees those of everyone who shares a booking with them that week.
 * For work signed offline, a booking counts as it stood at any earlier time.
 */
export function buildGangScope({ user, includesFormerJobs }: Viewer): SQL | undefined {
  const isOwn = eq(timesheets.userId, user.id);
  if (user.role !== 'lead') return isOwn;
  const gangWeeks = includesFormerJobs
    ? sql`${selectCurrentGangWeeks(user)} union ${selectFormerGangWeeks(user)}`
    : selectCurrentGangWeeks(user);
  return or(isOwn, sql`(${timesheets.userId}, ${timesheets.weekStart}) in (${gangWeeks})`);
}

function getGangWeek(booking: RecordOf<'bookings'> | null): { weekStart: string; userIds: string[] } | null {
  if (!booking || booking.status === 'cancelled') return null;
  return { weekStart: getWeekStart(booking.date), userIds: booking.gangUserIds };
}

/** Records a booking's replaced gang, and republishes the affected timesheets so that leads' devices gain or drop them. */
export const gangChangeBehaviour: RecordBehaviour<'bookings'> = {
  async handleChange(transaction, { previous, current }) {
    const [previousGang, currentGang] = [previous, current].map(getGangWeek);
    if (isEqual(previousGang, currentGang)) return;
    if (previousGang) {
      await transaction.executor.insert(formerGangs).values({ ...previousGang, companyId: transaction.companyId });
    }
    const conditions = compact([previousGang, currentGang]).map(({ weekStart, userIds }) =>
      and(eq(timesheets.weekStart, weekStart), inArray(timesheets.userId, userIds)),
    );
    for (const { id } of await transaction.select('timesheets', { where: or(...conditions) })) {
      await transaction.update('timesheets', id, {});
    }
  },
};
