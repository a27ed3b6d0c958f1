import { addDays, getWeekStart, type CalendarDate } from '@soleboard/core/rules/calendar';
import type { TimeEntry } from '@soleboard/core/records/timesheets/timesheet';
import type { Booking } from '@soleboard/core/schedule/bookings';
import { deriveTimesheetId } from '@soleboard/core/timesheets/ids';
import { orderBy, uniq } from 'lodash-es';
import type { SampleStep } from './context';
import { drawSignature } from './pictures';

/** Monday to Friday. */
const SITE_HOURS = [8, 8.5, 9, 8, 6.5];
const LOADING_HOURS = 1;

/** Puts each weekday before `today` on the worker's latest booked job, with loading in the yard on Monday. */
function buildEntries(bookings: readonly Booking[], weekStart: CalendarDate, today: CalendarDate): TimeEntry[] {
  const latestFirst = orderBy(bookings, 'date', 'desc');
  const siteEntries = SITE_HOURS.map((hours, dayIndex) => {
    const date = addDays(weekStart, dayIndex);
    return { date, hours, jobId: latestFirst.find((booking) => booking.date <= date)?.jobId ?? null };
  });
  return [...siteEntries.filter(({ date }) => date < today), { date: weekStart, hours: LOADING_HOURS, jobId: null }];
}

/** Last week is signed off. This week is open, with today's site hours still to enter. */
const addTimesheets: SampleStep = async ({ owner, today }) => {
  const bookings = await owner.listRecords('bookings');
  const signatureKey = await owner.uploadMedia(await drawSignature());
  const thisWeekStart = getWeekStart(today);
  for (const userId of uniq(bookings.flatMap(({ gangUserIds }) => gangUserIds))) {
    const workerBookings = bookings.filter(({ gangUserIds }) => gangUserIds.includes(userId));
    for (const weekStart of [addDays(thisWeekStart, -7), thisWeekStart]) {
      const id = deriveTimesheetId(userId, weekStart, 0);
      const days = buildEntries(workerBookings, weekStart, today);
      await owner.updateRecord('timesheets', id, { userId, weekStart, days });
      if (weekStart < thisWeekStart) await owner.runAction('timesheets', id, 'sign', { signatureKey });
    }
  }
};

export const timesheetsSteps: SampleStep[] = [addTimesheets];
