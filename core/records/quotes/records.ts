import { priceDefinition } from './price';
import { quoteDefinition } from './quote';

export const quoteRecords = { prices: priceDefinition, quotes: quoteDefinition };
