import { EmptyState, ListRow, RowCard } from '@/components/common';
import { useIsOffice } from '@/hooks/useAccount';
import { useAppNavigation } from '@/navigation/hooks';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { useHasOpenJobs } from './useBookings';

interface NextStep {
  message: string;
  action?: { label: string; onPress(): void };
}

/** A company without an open job is led to add one first. */
function useNextStep(date?: CalendarDate): NextStep {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const hasOpenJobs = useHasOpenJobs();
  if (!isOffice) return { message: 'When the office books you on a job, it shows here.' };
  if (!hasOpenJobs) {
    return {
      message: 'Add a job, then book a gang on it.',
      action: { label: 'Add a job', onPress: () => navigation.navigate('JobForm') },
    };
  }
  return {
    message: 'Book a gang to erect, alter or dismantle.',
    action: { label: 'Book a gang', onPress: () => navigation.navigate('BookingForm', date ? { date } : {}) },
  };
}

interface NoBookingsProps {
  title: string;
  date?: CalendarDate;
}

export function NoBookings({ title, date }: NoBookingsProps): ReactElement {
  return <EmptyState icon="calendar-outline" title={title} {...useNextStep(date)} />;
}

/** The same empty state as one row. */
export function NoBookingsRow({ title, date }: NoBookingsProps): ReactElement {
  const { message, action } = useNextStep(date);
  return (
    <RowCard>
      <ListRow icon="calendar-plus-outline" tone="info" title={title} subtitle={message} onPress={action?.onPress} />
    </RowCard>
  );
}
