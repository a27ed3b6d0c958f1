export const timesheetRecords = {};
