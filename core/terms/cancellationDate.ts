import { getLondonDate, type CalendarDate } from '../rules/calendar';

/** Returns why `cancelledOn` cannot be the day on which the client gave notice, or null. */
export function findCancellationDateError(
  cancelledOn: CalendarDate,
  signedAt: string,
  today: CalendarDate,
): string | null {
  if (cancelledOn > today) return 'This cannot be in the future.';
  return cancelledOn < getLondonDate(signedAt) ? 'This cannot be before the terms were signed.' : null;
}
