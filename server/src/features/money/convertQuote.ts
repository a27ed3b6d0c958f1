import { getOrderNumber } from '@soleboard/core/quotes/quoteState';
import { invoiceDefinition } from '@soleboard/core/records/money/invoice';
import type { RecordOf } from '@soleboard/core/records/registry';
import { addDays } from '@soleboard/core/rules/calendar';
import { formatPence } from '@soleboard/core/rules/money';
import { formatInvoiceReference } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { pick } from 'lodash-es';
import { ApiError, createRuleError, parseOrRefuse } from '../../http/errors';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { prepareInvoice } from './prepareInvoice';

const COPIED_FIELDS = ['jobId', 'lines', 'vatRate', 'reverseCharge', 'cisRate'];

/** Throws 422 unless `quote` is accepted, not void and not yet invoiced. */
export async function assertConvertible(records: CompanyRecords, quote: RecordOf<'quotes'>): Promise<void> {
  if (quote.invoiceId) {
    const { number } = await records.get('invoices', quote.invoiceId);
    const message = `This quote has already been invoiced as ${formatInvoiceReference(number)}.`;
    throw createRuleError('alreadyConverted', message, { invoiceId: quote.invoiceId });
  }
  if (quote.voidedAt) throw createRuleError('notAccepted', 'This quote is void, so it cannot be invoiced.');
  if (quote.status !== 'accepted') {
    throw createRuleError('notAccepted', 'A quote can be invoiced only once it is accepted.');
  }
}

function assertShownTotal(quote: RecordOf<'quotes'>, shownPence: number): void {
  const { totalPence } = calculateTotals(quote);
  if (totalPence === shownPence) return;
  throw createRuleError(
    'priceChanged',
    `No invoice was raised: this quote was already accepted at ${formatPence(totalPence)}, not the ${formatPence(shownPence)} you saw. Open the quote and check its signed copies, then convert it again.`,
  );
}

/**
 * Raises the invoice of an accepted quote and sets `quote.invoiceId`. `invoiceId` is the id chosen by the device, and
 * `totalPence` the total that it showed.
 */
export async function createInvoiceFromQuote(
  transaction: RecordTransaction,
  quote: RecordOf<'quotes'>,
  { invoiceId, totalPence }: { invoiceId?: string; totalPence?: number },
): Promise<RecordOf<'invoices'>> {
  await assertConvertible(transaction, quote);
  if (totalPence !== undefined) assertShownTotal(quote, totalPence);
  const isIdUsed =
    invoiceId &&
    ((await transaction.find('invoices', invoiceId)) ??
      (await transaction.find('invoices', invoiceId, { isDeleted: true })));
  if (isIdUsed) throw new ApiError(409, 'idInUse', 'This invoice has been raised before. Convert the quote again.');
  const { paymentDays } = await transaction.getCompany();
  const dueDate = addDays(transaction.today, paymentDays);
  const orderNumber = getOrderNumber(quote);
  const input = parseOrRefuse(invoiceDefinition.input, { ...pick(quote, COPIED_FIELDS), orderNumber, dueDate });
  const derived = await prepareInvoice(transaction, { input, previous: null });
  return transaction.insert('invoices', { ...input, ...derived, id: invoiceId, quoteId: quote.id });
}
