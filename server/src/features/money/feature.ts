import type { ServerFeature } from '../feature';
import { invoiceBehaviour } from './invoiceBehaviour';
import { buildCancelledInvoiceSource } from './invoiceSource';
import { invoiceMailBehaviour } from './markInvoiceSent';
import { offHireBehaviour } from './offHireBehaviour';
import { paymentBehaviour } from './paymentBehaviour';
import { registerMoneyRoutes } from './routes';
import './tables';

export const moneyFeature: ServerFeature = {
  registerRoutes: registerMoneyRoutes,
  behaviours: {
    invoices: invoiceBehaviour,
    cancelledInvoices: { buildDocument: buildCancelledInvoiceSource },
    payments: paymentBehaviour,
    messages: invoiceMailBehaviour,
    jobs: offHireBehaviour,
  },
};
