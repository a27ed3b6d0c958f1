export const drawingsDocuments = {};
