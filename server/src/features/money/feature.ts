import type { ServerFeature } from '../feature';
import { invoiceBehaviour } from './invoiceBehaviour';
import { paymentBehaviour } from './paymentBehaviour';
import './tables';

export const moneyFeature: ServerFeature = {
  behaviours: { invoices: invoiceBehaviour, payments: paymentBehaviour },
};
