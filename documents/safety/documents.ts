export const safetyDocuments = {};
