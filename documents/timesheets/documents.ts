export const timesheetsDocuments = {};
