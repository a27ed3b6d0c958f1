import { EmptyState, Section } from '@/components/common';
import { useIsOffice } from '@/hooks/useAccount';
import { useRecordsWhere } from '@/hooks/useRecords';
import type { JobTabProps } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { sortBookings } from '@soleboard/core/schedule/bookings';
import type { ReactElement } from 'react';
import { BookingList } from './BookingList';

export function JobBookingsTab({ job }: JobTabProps): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const bookings = sortBookings(useRecordsWhere('bookings', 'jobId', job.id));
  const addAction = isOffice && {
    label: 'Add booking',
    onPress: () => navigation.navigate('BookingForm', { jobId: job.id }),
  };
  if (bookings.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No bookings yet"
        message={
          isOffice ? 'Pick a day and a gang. The job then shows on their phones.' : 'The office books the gangs.'
        }
        action={addAction}
      />
    );
  }
  return (
    <Section title="Bookings" link={addAction}>
      <BookingList bookings={bookings} listedBy="job" />
    </Section>
  );
}
