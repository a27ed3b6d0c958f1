import type { Status } from '@/components/common';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { BookingType, ConsentMethod } from '@soleboard/core/records/schedule/booking';
import { findRelativeDayName, formatDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import type { Booking } from '@soleboard/core/schedule/bookings';
import { compact } from 'lodash-es';

export const bookingTypes: Record<BookingType, Status> = {
  erect: { label: 'Erect', tone: 'info', icon: 'arrow-up' },
  alter: { label: 'Alter', tone: 'hire', icon: 'wrench-outline' },
  dismantle: { label: 'Dismantle', tone: 'neutral', icon: 'arrow-down' },
};

export const consentMethodLabels: Record<ConsentMethod, string> = {
  message: 'By text or WhatsApp',
  email: 'By e-mail',
  paper: 'On paper',
  spoken: 'By word of mouth',
};

/** A planned booking shows its type. */
export function getBookingStatus({ status, type }: Booking): Status {
  if (status === 'done') return { label: 'Done', tone: 'good', icon: 'check' };
  return status === 'cancelled' ? { label: 'Cancelled', tone: 'danger', icon: 'close' } : bookingTypes[type];
}

/** Formats `date` with `pattern`, adding the year unless it is `today`'s. */
export function formatDay(date: CalendarDate, today: CalendarDate, pattern: string = 'dddd D MMMM'): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} YYYY`);
}

export function formatShortDay(date: CalendarDate, today: CalendarDate): string {
  return findRelativeDayName(date, today) ?? formatDay(date, today, 'ddd D MMM');
}

/** Lists first names, or the whole name of anyone who shares theirs with a colleague. */
export function formatGang(userIds: readonly string[], users: ReadonlyMap<string, RecordOf<'users'>>): string {
  const getFirstName = (user: RecordOf<'users'>): string => user.name.split(' ')[0];
  const colleagues = [...users.values()].filter((user) => user.active);
  const names = compact(userIds.map((id) => users.get(id))).map((user) =>
    colleagues.some((other) => other !== user && getFirstName(other) === getFirstName(user))
      ? user.name
      : getFirstName(user),
  );
  return names.join(', ') || 'No gang yet';
}
