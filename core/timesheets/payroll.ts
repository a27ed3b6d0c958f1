import { sortBy } from 'lodash-es';
import { sumHours } from '../records/timesheets/timesheet';
import { formatDate } from '../rules/calendar';
import { buildCsv } from '../rules/csv';
import { countDaysWorked, getJobName, listDailyHours, type Timesheet } from './hours';

/** A timesheet whose names are filled in even if it is not signed. */
export type NamedTimesheet = Timesheet & { workerName: string };

const DATE_PATTERN = 'DD/MM/YYYY';
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const statusLabels = { open: 'Not signed off', signed: 'Signed off' };

function listPayableTimesheets(timesheets: readonly NamedTimesheet[]): NamedTimesheet[] {
  return sortBy(
    timesheets.filter(({ voidedAt }) => !voidedAt),
    ['weekStart', ({ workerName }) => workerName.toLowerCase()],
  );
}

/** One row per person and week. Voided timesheets are left out. */
export function buildWeeklyTotalsCsv(timesheets: readonly NamedTimesheet[]): string {
  return buildCsv(
    ['Week starting', 'Name', ...WEEKDAYS, 'Hours', 'Days', 'Status', 'Signed off by', 'Note'],
    listPayableTimesheets(timesheets).map(({ weekStart, workerName, days, status, signerName, note }) => [
      formatDate(weekStart, DATE_PATTERN),
      workerName,
      ...listDailyHours(days, weekStart),
      sumHours(days),
      countDaysWorked(days),
      statusLabels[status],
      signerName,
      note,
    ]),
  );
}

/** One row per person, day and job. Voided timesheets are left out. */
export function buildJobHoursCsv(timesheets: readonly NamedTimesheet[]): string {
  return buildCsv(
    ['Date', 'Name', 'Job', 'Hours', 'Status'],
    listPayableTimesheets(timesheets).flatMap(({ workerName, days, jobNames, status }) =>
      sortBy(days, 'date').map(({ date, jobId, hours }) => [
        formatDate(date, DATE_PATTERN),
        workerName,
        getJobName(jobNames, jobId),
        hours,
        statusLabels[status],
      ]),
    ),
  );
}
