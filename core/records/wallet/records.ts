export const walletRecords = {};
