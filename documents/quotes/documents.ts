export const quotesDocuments = {};
