import { addDays, countDaysBetween, formatDate, type CalendarDate } from '../calendar';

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

/** True if `invoice` covers at least one week of the inclusive range `from` to `to`. */
export function coversHireWeek(
  { hireWeeksFrom, hireWeeksTo }: InvoicedHire,
  from: CalendarDate,
  to: CalendarDate,
): boolean {
  if (!hireWeeksFrom || !hireWeeksTo) return false;
  const overlapStart = hireWeeksFrom > from ? hireWeeksFrom : from;
  const overlapEnd = hireWeeksTo < to ? hireWeeksTo : to;
  return overlapStart <= overlapEnd && countDaysBetween(overlapStart, overlapEnd) + 1 >= MIN_COVERED_DAYS;
}

/** Lists the completed weeks of extra hire that none of `invoices` covers, including gaps between invoices. */
export function listUninvoicedHire(job: JobHire, invoices: readonly InvoicedHire[], today: CalendarDate): HirePeriod[] {
  if (!job.hireStart) return [];
  const start = getExtraHireStart(job.hireStart, job.includedWeeks);
  const weekCount = countWholeWeeks(start, job.offHireDate && job.offHireDate < today ? job.offHireDate : today);
  const periods: HirePeriod[] = [];
  for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
    const from = addDays(start, weekIndex * DAYS_PER_WEEK);
    const to = addDays(from, DAYS_PER_WEEK - 1);
    if (invoices.some((invoice) => coversHireWeek(invoice, from, to))) continue;
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.to === addDays(from, -1)) {
      lastPeriod.to = to;
      lastPeriod.weekCount += 1;
    } else {
      periods.push({ from, to, weekCount: 1 });
    }
  }
  return periods;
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
