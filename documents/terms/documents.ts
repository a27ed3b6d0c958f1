export const termsDocuments = {};
