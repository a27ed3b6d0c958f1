import { buildQuoteDocument } from './quote';

export const quotesDocuments = { quote: buildQuoteDocument };
