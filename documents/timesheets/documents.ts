import { buildTimesheetDocument } from './timesheet';

export const timesheetsDocuments = { timesheet: buildTimesheetDocument };
