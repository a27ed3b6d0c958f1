import { buildInvoiceDocument } from './invoice';

export const moneyDocuments = { invoice: buildInvoiceDocument };
