import { quoteDefinition } from './quote';

export const quoteRecords = { quotes: quoteDefinition };
