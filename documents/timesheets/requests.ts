import type { Letterhead } from '@soleboard/core/records/parties';
import { formatDate } from '@soleboard/core/rules/calendar';
import type { NamedTimesheet } from '@soleboard/core/timesheets/payroll';
import { deburr } from 'lodash-es';
import type { DocumentRequest } from '../registry';

/** `company` is used until signing gives the timesheet its own copy. */
export function createTimesheetRequest(timesheet: NamedTimesheet, company: Letterhead): DocumentRequest {
  const title = `Timesheet ${deburr(timesheet.workerName)} ${formatDate(timesheet.weekStart)}`;
  return {
    kind: 'timesheet',
    data: { timesheet, company: timesheet.parties?.company ?? company },
    filename: `${title.replace(/\W+/g, '-')}.pdf`,
  };
}
