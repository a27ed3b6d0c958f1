import { intersection, orderBy, sortBy, uniqBy } from 'lodash-es';
import type { RecordOf } from '../records/registry';

export type Booking = RecordOf<'bookings'>;
export type BookingSlot = Pick<Booking, 'id' | 'jobId' | 'date' | 'arrivalTime' | 'gangUserIds' | 'status'>;

/** A booking has no end time, so one person's arrivals at two sites clash when they are closer than this. */
const CLASH_WINDOW_MINUTES = 120;

export function sortBookings<Slot extends BookingSlot>(bookings: readonly Slot[]): Slot[] {
  return sortBy(bookings, ['date', 'arrivalTime', 'id']);
}

function getMinuteOfDay(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export interface Clash<Slot> {
  other: Slot;
  userIds: string[];
}

/** Lists the planned bookings in `candidates` that need someone in `booking`'s gang on another job at about that time. */
export function findClashes<Slot extends BookingSlot>(
  booking: BookingSlot,
  candidates: readonly Slot[],
): Clash<Slot>[] {
  if (booking.status !== 'planned') return [];
  const arrivalMinute = getMinuteOfDay(booking.arrivalTime);
  return candidates
    .filter((other) => other.status === 'planned' && other.date === booking.date && other.jobId !== booking.jobId)
    .filter((other) => Math.abs(getMinuteOfDay(other.arrivalTime) - arrivalMinute) < CLASH_WINDOW_MINUTES)
    .map((other) => ({ other, userIds: intersection(booking.gangUserIds, other.gangUserIds) }))
    .filter(({ userIds }) => userIds.length > 0);
}

/** Returns up to `maxCount` distinct gangs of two or more of `activeUserIds`, most recently booked first. */
export function listRecentGangs(
  bookings: readonly Pick<Booking, 'gangUserIds' | 'createdAt'>[],
  activeUserIds: readonly string[],
  maxCount: number,
): string[][] {
  const gangs = orderBy(bookings, 'createdAt', 'desc')
    .map((booking) => intersection(booking.gangUserIds, activeUserIds))
    .filter((gang) => gang.length > 1);
  return uniqBy(gangs, (gang) => sortBy(gang).join()).slice(0, maxCount);
}
