import { bookingDefinition } from './booking';

export const scheduleRecords = { bookings: bookingDefinition };
