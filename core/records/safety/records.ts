export const safetyRecords = {};
