import { invoiceDefinition } from './invoice';

export const moneyRecords = { invoices: invoiceDefinition };
