export type ScheduleRoutes = {
  Booking: { bookingId: string };
};
