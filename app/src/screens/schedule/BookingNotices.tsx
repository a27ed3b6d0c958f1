import { Notice } from '@/components/common';
import type { Booking, BookingSlot } from '@soleboard/core/schedule/bookings';
import type { ReactElement } from 'react';
import { describeClash } from './bookingActions';
import { useClashes, useHasClientCancelled } from './useBookings';

/** Warnings that do not stop a booking from being saved. */
export function BookingNotices({ booking }: { booking: BookingSlot & Pick<Booking, 'type'> }): ReactElement {
  const clashes = useClashes(booking);
  const isCancelledByClient =
    useHasClientCancelled(booking.jobId) && booking.status === 'planned' && booking.type !== 'dismantle';
  return (
    <>
      {isCancelledByClient && (
        <Notice tone="warning" title="The client has cancelled" message="Check with them before sending a gang." />
      )}
      {clashes.length > 0 && (
        <Notice tone="warning" title="Gang clash" message={clashes.map(describeClash).join('\n')} />
      )}
    </>
  );
}
