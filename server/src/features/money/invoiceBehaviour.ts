import * as fields from '@soleboard/core/records/fields';
import { invoiceContentSchema } from '@soleboard/core/records/money/invoice';
import * as z from 'zod';
import { createRuleError, parseOrRefuse } from '../../http/errors';
import type { RecordBehaviour, Write } from '../../records/behaviour';
import type { CompanyRecords } from '../../records/CompanyRecords';
import { assertConvertible } from './convertQuote';
import { buildInvoiceSource } from './invoiceSource';
import { prepareInvoice } from './prepareInvoice';

const quoteLinkSchema = z.object({ quoteId: fields.allowBlank(fields.id) });

/** A new invoice may name a quote, under the same rules as converting it. The link never changes afterwards. */
async function resolveQuoteId(
  records: CompanyRecords,
  { input, previous, body }: Write<'invoices'>,
): Promise<string | null> {
  const { quoteId } = previous ?? parseOrRefuse(quoteLinkSchema, body);
  if (!quoteId) return null;
  const quote = await records.get('quotes', quoteId);
  if (quote.jobId !== input.jobId) {
    throw createRuleError('wrongJob', 'An invoice must be on the same job as its quote.');
  }
  if (!previous) await assertConvertible(records, quote);
  return quoteId;
}

export const invoiceBehaviour: RecordBehaviour<'invoices'> = {
  async prepareWrite(transaction, write) {
    const quoteId = await resolveQuoteId(transaction, write);
    return { ...(await prepareInvoice(transaction, write)), quoteId };
  },

  async prepareDelete(transaction, invoice) {
    const { id, number, earlierVersions } = invoice;
    const content = invoiceContentSchema.parse(invoice);
    await transaction.insert('cancelledInvoices', { id, number: number ?? undefined, content, earlierVersions });
  },

  async handleChange(transaction, { previous, current }) {
    if (!previous && current?.quoteId) await transaction.update('quotes', current.quoteId, { invoiceId: current.id });
    if (!current && previous?.quoteId) await transaction.update('quotes', previous.quoteId, { invoiceId: null });
  },

  buildDocument: buildInvoiceSource,
};
