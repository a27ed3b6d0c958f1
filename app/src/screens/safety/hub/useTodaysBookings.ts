import { useRecordsWhere } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { RecordOf } from '@soleboard/core/records/registry';
import { sortBy, uniqBy } from 'lodash-es';

/** Returns each job's first booking of today, by arrival time. */
export function useTodaysBookings(): RecordOf<'bookings'>[] {
  const bookings = useRecordsWhere('bookings', 'date', useToday()).filter((booking) => booking.status !== 'cancelled');
  return uniqBy(sortBy(bookings, 'arrivalTime'), 'jobId');
}
