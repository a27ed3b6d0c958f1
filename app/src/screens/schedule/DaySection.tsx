import { Section } from '@/components/common';
import { useIsOffice } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { findRelativeDayName, type CalendarDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { BookingList } from './BookingList';
import { formatDay } from './bookingText';
import { useDayBookings } from './useBookings';

export function DaySection({ date }: { date: CalendarDate }): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const today = useToday();
  const bookings = useDayBookings(date);
  const dayText = formatDay(date, today);
  return (
    <Section
      title={joinParts([findRelativeDayName(date, today), dayText])}
      hint={bookings.length === 0 ? 'Nothing booked' : undefined}
      link={
        isOffice && {
          label: 'Add',
          accessibilityLabel: `Add a booking on ${dayText}`,
          onPress: () => navigation.navigate('BookingForm', { date }),
        }
      }
    >
      {bookings.length > 0 && <BookingList bookings={bookings} listedBy="day" />}
    </Section>
  );
}
