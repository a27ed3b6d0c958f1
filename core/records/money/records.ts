import { cancelledInvoiceDefinition, invoiceDefinition } from './invoice';
import { paymentDefinition } from './payment';

export const moneyRecords = {
  invoices: invoiceDefinition,
  cancelledInvoices: cancelledInvoiceDefinition,
  payments: paymentDefinition,
};
