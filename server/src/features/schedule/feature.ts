import type { ServerFeature } from '../feature';
import { bookingBehaviour, gangMemberBehaviour } from './bookings';
import { registerBookingRoutes } from './routes';

export const scheduleFeature: ServerFeature = {
  registerRoutes: registerBookingRoutes,
  behaviours: { bookings: bookingBehaviour, users: gangMemberBehaviour },
};
