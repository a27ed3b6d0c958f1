import { groupBy, round, uniq, uniqBy } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import { sumHours, type TimeEntry } from '../records/timesheets/timesheet';
import { listWeekDates, type CalendarDate } from '../rules/calendar';
import { formatCount, formatJobReference, joinParts } from '../rules/text';

export type Timesheet = RecordOf<'timesheets'>;

export const NO_JOB_LABEL = 'Yard, travel or other';
export const STANDARD_DAY_HOURS = 8;
const QUARTERS_PER_HOUR = 4;

/** Parses `7.5`, `7,5`, `7:30`, `7h30` and `8 hrs`. Returns null for any other `text`. */
export function parseHours(text: string): number | null {
  const trimmed = text.trim().toLowerCase();
  const clockMatch = /^(\d{1,2}) ?[:h] ?([0-5]\d) ?m?$/.exec(trimmed);
  if (clockMatch) return round(Number(clockMatch[1]) + Number(clockMatch[2]) / 60, 2);
  const decimalMatch = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2}) ?(h|hrs?|hours?)?$/.exec(trimmed);
  return decimalMatch ? Number(decimalMatch[1].replace(',', '.')) : null;
}

/** Returns seven totals, Monday first. */
export function listDailyHours(entries: readonly TimeEntry[], weekStart: CalendarDate): number[] {
  return listWeekDates(weekStart).map((date) => sumHours(entries.filter((entry) => entry.date === date)));
}

export function countDaysWorked(entries: readonly TimeEntry[]): number {
  return uniqBy(
    entries.filter(({ hours }) => hours > 0),
    'date',
  ).length;
}

export function formatDaysWorked(entries: readonly TimeEntry[]): string {
  return `${formatCount(countDaysWorked(entries), 'day')} worked`;
}

/** Returns `38.5 hours, 5 days`. */
export function formatWeekTotals(entries: readonly TimeEntry[]): string {
  return `${formatCount(sumHours(entries), 'hour')}, ${formatCount(countDaysWorked(entries), 'day')}`;
}

export function listJobIds(entries: readonly Pick<TimeEntry, 'jobId'>[]): (string | null)[] {
  return uniq(entries.map(({ jobId }) => jobId));
}

export function formatJobName(job: Pick<RecordOf<'jobs'>, 'number' | 'siteAddress'>): string {
  return joinParts([job.number !== null && formatJobReference(job.number), job.siteAddress]);
}

export function getJobName(jobNames: Timesheet['jobNames'], jobId: string | null): string {
  return jobId === null ? NO_JOB_LABEL : (jobNames[jobId] ?? 'Another job');
}

/**
 * Suggests a standard day, shared between its jobs in quarter hours, for each date of one person's `bookings` that has
 * no hours in `entries` and is not after `today`.
 */
export function suggestEntries(
  bookings: readonly { date: CalendarDate; jobId: string }[],
  entries: readonly TimeEntry[],
  today: CalendarDate,
): TimeEntry[] {
  const enteredDates = new Set(entries.map(({ date }) => date));
  const unfilledBookings = bookings.filter(({ date }) => date <= today && !enteredDates.has(date));
  const quarterCount = STANDARD_DAY_HOURS * QUARTERS_PER_HOUR;
  return Object.entries(groupBy(unfilledBookings, 'date')).flatMap(([date, dayBookings]) => {
    const jobIds = listJobIds(dayBookings);
    const share = Math.floor(quarterCount / jobIds.length);
    const remainder = quarterCount % jobIds.length;
    return jobIds.map((jobId, index) => ({
      date,
      jobId,
      hours: (index < remainder ? share + 1 : share) / QUARTERS_PER_HOUR,
    }));
  });
}
