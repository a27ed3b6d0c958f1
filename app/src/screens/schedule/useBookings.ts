import { useUser } from '@/hooks/useAccount';
import { useRecords, useRecordsWhere } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import {
  findClashes,
  sortBookings,
  type Booking,
  type BookingSlot,
  type Clash,
} from '@soleboard/core/schedule/bookings';
import { findCancellationPeriod, type CancellationPeriod } from '@soleboard/core/schedule/cancellationPeriod';
import { useMemo } from 'react';

/** Drops cancelled bookings and puts the rest in arrival order. */
export function listScheduled(bookings: readonly Booking[] = []): Booking[] {
  return sortBookings(bookings.filter((booking) => booking.status !== 'cancelled'));
}

export function useDayBookings(date: CalendarDate): Booking[] {
  return listScheduled(useRecordsWhere('bookings', 'date', date));
}

/** Returns the bookings still to do from today on, soonest first. */
export function useUpcomingBookings(): Booking[] {
  const bookings = useRecordsWhere('bookings', 'status', 'planned');
  const today = useToday();
  return useMemo(() => sortBookings(bookings.filter((booking) => booking.date >= today)), [bookings, today]);
}

/** An inspector receives the gangs' bookings too, but their next booking is one that they are on. */
export function useNextBooking(): Booking | undefined {
  const user = useUser();
  return useUpcomingBookings().find((booking) => user.role !== 'inspector' || booking.gangUserIds.includes(user.id));
}

export function useHasOpenJobs(): boolean {
  return useRecords('jobs').some((job) => job.status !== 'closed');
}

export function useClashes(booking: BookingSlot): Clash<Booking>[] {
  return findClashes(booking, useRecordsWhere('bookings', 'date', booking.date));
}

/** Always null for a site role, whose device holds no quotes or hire terms. */
export function useCancellationPeriod({ jobId, date }: Pick<Booking, 'jobId' | 'date'>): CancellationPeriod | null {
  const hireTerms = useRecordsWhere('hireTerms', 'jobId', jobId);
  const quotes = useRecordsWhere('quotes', 'jobId', jobId);
  return findCancellationPeriod({ hireTerms, quotes }, date);
}

/** True if the job's latest signed hire terms were cancelled by the client. */
export function useHasClientCancelled(jobId: string): boolean {
  const latestSigned = useRecordsWhere('hireTerms', 'jobId', jobId).find((terms) => terms.signedAt && !terms.voidedAt);
  return latestSigned?.cancelled ?? false;
}

/** Returns a short label for the most serious problem with a planned booking, or null. */
export function useBookingWarning(booking: Booking): string | null {
  const hasClientCancelled = useHasClientCancelled(booking.jobId);
  const period = useCancellationPeriod(booking);
  const clashes = useClashes(booking);
  if (booking.status !== 'planned') return null;
  if (hasClientCancelled && booking.type !== 'dismantle') return 'Client cancelled';
  if (period?.needsConsent && !booking.earlyStartConsent) return 'Needs consent';
  return clashes.length > 0 ? 'Gang clash' : null;
}
