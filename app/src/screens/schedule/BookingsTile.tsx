import { FigureTile } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { formatDate } from '@soleboard/core/rules/calendar';
import type { Booking } from '@soleboard/core/schedule/bookings';
import type { ReactElement } from 'react';
import { useDayBookings, useUpcomingBookings } from './useBookings';

function describeDay(bookings: readonly Booking[], nextBooking: Booking | undefined): string {
  if (bookings.length === 0) {
    return nextBooking ? `Next on ${formatDate(nextBooking.date, 'ddd D MMM')}` : 'Nothing booked';
  }
  const firstPlanned = bookings.find((booking) => booking.status === 'planned');
  if (!firstPlanned) return 'All done';
  return `${firstPlanned === bookings[0] ? 'First' : 'Next'} at ${firstPlanned.arrivalTime}`;
}

export function BookingsTile(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const bookings = useDayBookings(today);
  return (
    <FigureTile
      figure={String(bookings.length)}
      label={bookings.length === 1 ? 'Booking today' : 'Bookings today'}
      detail={describeDay(bookings, useUpcomingBookings()[0])}
      icon="truck-outline"
      tone="info"
      onPress={() => openSection(navigation, 'Schedule', { view: 'day' })}
    />
  );
}
