import { sumBy } from 'lodash-es';
import { divideAndRound, formatPence } from '../rules/money';
import { calculateTotals, type PricedDocument } from '../rules/totals';

export interface PaymentAmounts {
  amountPence: number;
  cisPence: number;
}

export interface InvoiceBalance {
  totalPence: number;
  receivedPence: number;
  cisWithheldPence: number;
  /** `receivedPence` plus `cisWithheldPence`. */
  paidPence: number;
  /** `totalPence` less `paidPence`. */
  balancePence: number;
  /** The part of `balancePence` that the client is still expected to withhold. */
  cisDuePence: number;
  /** The amount to ask the client for: `balancePence` less `cisDuePence`. */
  cashDuePence: number;
  status: 'unpaid' | 'part' | 'paid';
}

export const paymentStatusLabels: Record<InvoiceBalance['status'], string> = {
  unpaid: 'Unpaid',
  part: 'Part-paid',
  paid: 'Paid',
};

function getPaymentStatus(totalPence: number, paidPence: number): InvoiceBalance['status'] {
  if (paidPence >= totalPence) return 'paid';
  return paidPence > 0 ? 'part' : 'unpaid';
}

export function calculateBalance(invoice: PricedDocument, payments: readonly PaymentAmounts[]): InvoiceBalance {
  const { totalPence, cisPence } = calculateTotals(invoice);
  const receivedPence = sumBy(payments, 'amountPence');
  const cisWithheldPence = sumBy(payments, 'cisPence');
  const paidPence = receivedPence + cisWithheldPence;
  // A queued payment can exceed the total until the server refuses it.
  const balancePence = Math.max(0, totalPence - paidPence);
  const cisDuePence = Math.min(balancePence, Math.max(0, cisPence - cisWithheldPence));
  return {
    totalPence,
    receivedPence,
    cisWithheldPence,
    paidPence,
    balancePence,
    cisDuePence,
    cashDuePence: balancePence - cisDuePence,
    status: getPaymentStatus(totalPence, paidPence),
  };
}

/** Returns the CIS deduction that is proportional to a cash payment of `amountPence`, capped at the rest of the balance. */
export function calculateProportionalCis(
  { balancePence, cashDuePence, cisDuePence }: InvoiceBalance,
  amountPence: number,
): number {
  if (amountPence >= cashDuePence) return Math.max(0, balancePence - amountPence);
  return amountPence > 0 ? divideAndRound(BigInt(cisDuePence) * BigInt(amountPence), BigInt(cashDuePence)) : 0;
}

/** Returns the user-facing reason to refuse `payment`, or null. `balancePence` excludes `payment` itself. */
export function findPaymentError(payment: PaymentAmounts, balancePence: number): string | null {
  const paidPence = payment.amountPence + payment.cisPence;
  if (paidPence === 0) return 'Enter the amount that was paid.';
  if (paidPence <= balancePence) return null;
  const subject = payment.cisPence > 0 ? 'With the CIS withheld, that' : 'That';
  return `${subject} is more than the balance of ${formatPence(balancePence)}.`;
}

/** Returns the user-facing reason to refuse an invoice with this balance, or null. */
export function findTotalError({ totalPence, paidPence }: InvoiceBalance): string | null {
  if (totalPence < 0) return 'The total cannot be less than £0.00.';
  return totalPence < paidPence ? `The total cannot be less than the ${formatPence(paidPence)} already paid.` : null;
}
