import type { ServerFeature } from '../feature';
import { gangChangeBehaviour } from './gangScope';
import { timesheetBehaviour } from './timesheetBehaviour';

export const timesheetsFeature: ServerFeature = {
  behaviours: { timesheets: timesheetBehaviour, bookings: gangChangeBehaviour },
};
