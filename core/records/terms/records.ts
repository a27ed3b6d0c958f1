export const termsRecords = {};
