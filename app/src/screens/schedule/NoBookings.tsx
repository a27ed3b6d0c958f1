import { EmptyState } from '@/components/common';
import { useIsOffice } from '@/hooks/useAccount';
import { useAppNavigation } from '@/navigation/hooks';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { useHasOpenJobs } from './useBookings';

/** The empty state of a list of bookings. A company without an open job is led to add one first. */
export function NoBookings({ title, date }: { title: string; date?: CalendarDate }): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const hasOpenJobs = useHasOpenJobs();
  const common = { icon: 'calendar-outline', title } as const;
  if (!isOffice) return <EmptyState {...common} message="When the office books you on a job, it shows here." />;
  return hasOpenJobs ? (
    <EmptyState
      {...common}
      message="Book a gang to erect, alter or dismantle a scaffold."
      action={{ label: 'Book a gang', onPress: () => navigation.navigate('BookingForm', date ? { date } : {}) }}
    />
  ) : (
    <EmptyState
      {...common}
      message="Add a job, then book a gang on it."
      action={{ label: 'Add a job', onPress: () => navigation.navigate('JobForm') }}
    />
  );
}
