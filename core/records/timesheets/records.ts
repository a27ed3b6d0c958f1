import { timesheetDefinition } from './timesheet';

export const timesheetRecords = { timesheets: timesheetDefinition };
