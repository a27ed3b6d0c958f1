import type { RecordOf } from '@soleboard/core/records/registry';
import { findRelativeDayName, formatDate, getLondonDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { formatCount } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { sortBookings } from '@soleboard/core/schedule/bookings';
import { sumBy, upperFirst } from 'lodash-es';

type Quote = RecordOf<'quotes'>;

export interface JobRecords {
  job: RecordOf<'jobs'>;
  bookings: readonly RecordOf<'bookings'>[];
  /** Newest first, without void ones. */
  quotes: readonly Quote[];
  standingCount: number;
  drawingCount: number;
}

function formatDay(date: CalendarDate, today: CalendarDate): string {
  return findRelativeDayName(date, today)?.toLowerCase() ?? formatDate(date);
}

function describeQuote({ status, acceptedAt, openedAt, sentAt }: Quote, today: CalendarDate): string {
  if (status === 'declined') return 'Quote declined';
  if (acceptedAt) return `Accepted ${formatDay(getLondonDate(acceptedAt), today)}`;
  if (openedAt) return `Quote opened ${formatDay(getLondonDate(openedAt), today)}`;
  return sentAt ? `Quote sent ${formatDay(getLondonDate(sentAt), today)}` : 'Quote not sent yet';
}

/** Returns one line on what happens next on a job, or what happened last. */
export function describeJobActivity(
  { job, bookings, quotes, standingCount, drawingCount }: JobRecords,
  today: CalendarDate,
): string {
  const [next] = sortBookings(bookings.filter((booking) => booking.status === 'planned' && booking.date >= today));
  if (next) return `${upperFirst(next.type)} ${formatDay(next.date, today)}, ${next.arrivalTime}`;
  if (standingCount > 0) return `${formatCount(standingCount, 'scaffold')} standing`;
  if (job.offHireDate) return `Off hire ${formatDay(job.offHireDate, today)}`;
  if (job.status === 'struck' || job.status === 'closed') return 'Nothing standing';
  if (quotes.length > 0) return describeQuote(quotes[0], today);
  return drawingCount > 0 ? formatCount(drawingCount, 'drawing') : 'No drawing yet';
}

/** Returns the total of the accepted quotes, or else of the newest open one, or null if there is neither. */
export function getJobValuePence(quotes: readonly Quote[]): number | null {
  const accepted = quotes.filter((quote) => quote.status === 'accepted');
  const counted = accepted.length > 0 ? accepted : quotes.filter((quote) => quote.status !== 'declined').slice(0, 1);
  return counted.length > 0 ? sumBy(counted, (quote) => calculateTotals(quote).totalPence) : null;
}
