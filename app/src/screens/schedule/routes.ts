import type { BookingType } from '@soleboard/core/records/schedule/booking';

export type ScheduleRoutes = {
  Booking: { bookingId: string };
  /** With `bookingId`, edits that booking. The other params replace the form's starting values. */
  BookingForm: { bookingId?: string; jobId?: string; type?: BookingType; date?: string } | undefined;
};
