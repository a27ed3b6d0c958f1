export const siteDocuments = {};
