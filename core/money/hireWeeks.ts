import { sumBy, times } from 'lodash-es';
import { addDays, countDaysBetween, formatDate, type CalendarDate } from '../rules/calendar';

export interface JobHire {
  hireStart: CalendarDate | null;
  offHireDate: CalendarDate | null;
  includedWeeks: number;
}

export interface InvoicedHire {
  hireWeeksFrom: CalendarDate | null;
  hireWeeksTo: CalendarDate | null;
}

/** Consecutive whole weeks. `to` is the last day of the last week. */
export interface HirePeriod {
  from: CalendarDate;
  to: CalendarDate;
  weekCount: number;
}

/** Inclusive day offsets from a common origin. */
interface DayRange {
  first: number;
  last: number;
}

const DAYS_PER_WEEK = 7;
/**
 * A week belongs to the invoice that covers most of its days. An invoice for n weeks therefore still covers n weeks
 * after `hireStart` is corrected to another weekday.
 */
const MIN_COVERED_DAYS = 4;

export function countWholeWeeks(from: CalendarDate, to: CalendarDate): number {
  return Math.max(0, Math.floor(countDaysBetween(from, to) / DAYS_PER_WEEK));
}

/** Returns the first day after the included weeks. */
function getExtraHireStart(hireStart: CalendarDate, includedWeeks: number): CalendarDate {
  return addDays(hireStart, includedWeeks * DAYS_PER_WEEK);
}

/** Returns the days that `invoice` covers as offsets from `origin`, or null if it is not for hire. */
function getCoveredDays({ hireWeeksFrom, hireWeeksTo }: InvoicedHire, origin: CalendarDate): DayRange | null {
  if (!hireWeeksFrom || !hireWeeksTo) return null;
  return { first: countDaysBetween(origin, hireWeeksFrom), last: countDaysBetween(origin, hireWeeksTo) };
}

function sharesWeek(range: DayRange, otherRange: DayRange): boolean {
  return Math.min(range.last, otherRange.last) - Math.max(range.first, otherRange.first) + 1 >= MIN_COVERED_DAYS;
}

/** True if `invoice` covers at least one week of the inclusive range `from` to `to`. */
export function coversHireWeek(invoice: InvoicedHire, from: CalendarDate, to: CalendarDate): boolean {
  const coveredDays = getCoveredDays(invoice, from);
  return coveredDays !== null && sharesWeek(coveredDays, { first: 0, last: countDaysBetween(from, to) });
}

/** After repeated edits of `hireStart`, two invoices can cover one week. Each duplicate offsets an uncovered week. */
function listUninvoicedWeeks(weekCount: number, invoicedRanges: readonly DayRange[]): DayRange[] {
  const weeks = times(weekCount, (index) => {
    const days = { first: index * DAYS_PER_WEEK, last: (index + 1) * DAYS_PER_WEEK - 1 };
    return { days, invoiceCount: invoicedRanges.filter((range) => sharesWeek(range, days)).length };
  });
  const duplicateCount = sumBy(weeks, (week) => Math.max(0, week.invoiceCount - 1));
  const uncoveredWeeks = weeks.filter((week) => week.invoiceCount === 0);
  return uncoveredWeeks.slice(duplicateCount).map((week) => week.days);
}

/** Lists the completed weeks of extra hire that none of `invoices` covers, including gaps between invoices. */
export function listUninvoicedHire(job: JobHire, invoices: readonly InvoicedHire[], today: CalendarDate): HirePeriod[] {
  if (!job.hireStart) return [];
  const end = job.offHireDate && job.offHireDate < today ? job.offHireDate : today;
  const weekCount = countWholeWeeks(job.hireStart, end) - job.includedWeeks;
  if (weekCount <= 0) return [];
  const start = getExtraHireStart(job.hireStart, job.includedWeeks);
  const invoicedRanges = invoices.flatMap((invoice) => getCoveredDays(invoice, start) ?? []);
  const uninvoicedRanges: DayRange[] = [];
  for (const week of listUninvoicedWeeks(weekCount, invoicedRanges)) {
    const previousRange = uninvoicedRanges.at(-1);
    if (previousRange?.last === week.first - 1) previousRange.last = week.last;
    else uninvoicedRanges.push(week);
  }
  return uninvoicedRanges.map(({ first, last }) => ({
    from: addDays(start, first),
    to: addDays(start, last),
    weekCount: (last - first + 1) / DAYS_PER_WEEK,
  }));
}

/** Returns the first date after `today` on which another whole week is complete, or null if the hire ends before it. */
export function getNextHireDueDate(job: JobHire, today: CalendarDate): CalendarDate | null {
  if (!job.hireStart) return null;
  const start = getExtraHireStart(job.hireStart, job.includedWeeks);
  const dueDate = addDays(start, (countWholeWeeks(start, today) + 1) * DAYS_PER_WEEK);
  return job.offHireDate && job.offHireDate < dueDate ? null : dueDate;
}

/** True if the job's hire was edited so that `invoice` now covers an included week, or one not completed by off-hire. */
export function coversUnchargeableWeek(invoice: InvoicedHire, job: JobHire): boolean {
  if (!job.hireStart || !invoice.hireWeeksFrom || !invoice.hireWeeksTo) return false;
  const start = getExtraHireStart(job.hireStart, job.includedWeeks);
  if (coversHireWeek(invoice, invoice.hireWeeksFrom, addDays(start, -1))) return true;
  if (!job.offHireDate) return false;
  const end = addDays(start, countWholeWeeks(start, job.offHireDate) * DAYS_PER_WEEK);
  return coversHireWeek(invoice, end, invoice.hireWeeksTo);
}

export function formatDateRange(from: CalendarDate, to: CalendarDate): string {
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? 'D MMM' : undefined)} to ${formatDate(to)}`;
}
