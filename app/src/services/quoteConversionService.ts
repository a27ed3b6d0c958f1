import { getOrderNumber } from '@soleboard/core/quotes/quoteState';
import { definitions, type RecordOf } from '@soleboard/core/records/registry';
import { addDays, getLondonDate } from '@soleboard/core/rules/calendar';
import { formatQuoteReference } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { pick } from 'lodash-es';
import { RequestError } from './errors';
import { createId } from './ids';
import { findRecord, queueAction, waitForDelivery } from './recordService';

/** The invoice as it shows, without a number, until the server has issued it. */
function buildPendingInvoice(quote: RecordOf<'quotes'>, id: string): RecordOf<'invoices'> {
  const now = new Date().toISOString();
  const { input, managed } = definitions.invoices;
  const dueDate = addDays(getLondonDate(now), findRecord('companies', quote.companyId)?.paymentDays ?? 0);
  const orderNumber = getOrderNumber(quote);
  return {
    ...input.parse({ ...pick(quote, 'jobId', 'lines', 'vatRate', 'reverseCharge', 'cisRate'), orderNumber, dueDate }),
    ...managed.parse({ quoteId: quote.id, totalPence: calculateTotals(quote).totalPence }),
    id,
    companyId: quote.companyId,
    syncRevision: 0,
    createdAt: now,
    updatedAt: now,
    createdBy: null,
  };
}

/** Queues the conversion and resolves with the invoice's id, which is another device's if that converted first. */
export async function convertQuoteToInvoice(quote: RecordOf<'quotes'>): Promise<string> {
  const invoiceId = createId();
  const item = await queueAction('quotes', quote.id, {
    action: 'convert',
    label: `${formatQuoteReference(quote.number)} converted to an invoice`,
    body: { invoiceId, totalPence: calculateTotals(quote).totalPence },
    preview: { invoiceId },
    effects: [{ collection: 'invoices', id: invoiceId, patch: {}, fallback: buildPendingInvoice(quote, invoiceId) }],
  });
  try {
    await waitForDelivery(item);
    return invoiceId;
  } catch (error) {
    if (error instanceof RequestError && typeof error.body.invoiceId === 'string') return error.body.invoiceId;
    throw error;
  }
}
