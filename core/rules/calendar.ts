import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar date as `YYYY-MM-DD`. Sorts and compares as a string. */
export type CalendarDate = string;
/** An instant as a `Date` or an ISO 8601 string with an offset. */
export type Instant = Date | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;
const RELATIVE_DAY_NAMES: Record<number, string | undefined> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** UK clocks change at 01:00 UTC on the last Sunday of the month (Summer Time Order 2002). */
function getClockChangeTime(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

/** Computed from the statutory rule because the dayjs timezone plugin depends on the system zone. */
function getLondonOffsetMs(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getClockChangeTime(year, MARCH_INDEX) && epochMs < getClockChangeTime(year, OCTOBER_INDEX);
  return isSummerTime ? HOUR_MS : 0;
}

function toLondonIsoString(instant: Instant): string {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs + getLondonOffsetMs(epochMs)).toISOString();
}

export function getLondonDate(instant: Instant): CalendarDate {
  return toLondonIsoString(instant).slice(0, 10);
}

/** Returns London wall-clock time as `HH:mm`. */
export function getLondonTime(instant: Instant): string {
  return toLondonIsoString(instant).slice(11, 16);
}

/** Returns the instant at which London clocks read `time` (`HH:mm`) on `date`. */
export function getLondonInstant(date: CalendarDate, time: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return new Date(wallClockMs - getLondonOffsetMs(wallClockMs - HOUR_MS));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs.utc(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -((dayjs.utc(date).day() + 6) % 7));
}

/** Returns Monday to Sunday of the week that holds `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

/** Returns `Today`, `Tomorrow`, `Yesterday` or null. */
export function findRelativeDayName(date: CalendarDate, today: CalendarDate): string | null {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? null;
}

/** `pattern` is a dayjs format string. */
export function formatDate(date: CalendarDate, pattern: string = 'D MMM YYYY'): string {
  return dayjs.utc(date).format(pattern);
}

/** Formats `instant` in London time. `pattern` is a dayjs format string. */
export function formatInstant(instant: Instant, pattern: string = 'D MMM YYYY, HH:mm'): string {
  return dayjs.utc(toLondonIsoString(instant)).format(pattern);
}
