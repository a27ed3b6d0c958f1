import { addDays, formatDate, getLondonDate, type CalendarDate } from '../rules/calendar';

const REFUND_DAYS = 14;

/** Returns why `cancelledOn` cannot be the day on which the client gave notice, or null. */
export function findCancellationDateError(
  cancelledOn: CalendarDate,
  signedAt: string,
  today: CalendarDate,
): string | null {
  if (cancelledOn > today) return 'This cannot be in the future.';
  return cancelledOn < getLondonDate(signedAt) ? 'This cannot be before the terms were signed.' : null;
}

/** Tells the contractor what a cancellation on `cancelledOn` means. `cancelUntil` is null for a business client. */
export function describeCancellation(cancelledOn: CalendarDate, cancelUntil: CalendarDate | null): string {
  if (!cancelUntil) return 'A business has no 14-day right to cancel, so your own terms decide what is owed.';
  if (cancelledOn > cancelUntil) {
    return `Their right to cancel ended on ${formatDate(cancelUntil)}, so your own terms decide what is owed.`;
  }
  const refundDate = formatDate(addDays(cancelledOn, REFUND_DAYS));
  return `This is within their 14 days. Refund what they have paid by ${refundDate}. You can charge for work done only if they asked to start early.`;
}
