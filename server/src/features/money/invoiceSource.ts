import { invoiceContentSchema } from '@soleboard/core/records/money/invoice';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { createNotFoundError } from '../../http/errors';
import type { DocumentSource } from '../../records/behaviour';
import type { CompanyRecords } from '../../records/CompanyRecords';

/** `version` is the 1-based index into `earlierVersions`, from the query string. */
function buildEarlierVersionSource(
  { number, earlierVersions }: RecordOf<'invoices' | 'cancelledInvoices'>,
  version: string,
): DocumentSource {
  const versionNumber = Number(version);
  const content = earlierVersions[versionNumber - 1];
  if (!content) throw createNotFoundError('version');
  const withdrawal = {
    title: `Version ${versionNumber}, since replaced`,
    detail: `This invoice was changed on ${formatInstant(content.replacedAt)}.`,
  };
  return {
    kind: 'invoice',
    filename: `Invoice-${number}-version-${versionNumber}.pdf`,
    watermark: 'REPLACED',
    data: { number, content, quoteNumber: null, payments: [], withdrawal },
  };
}

export async function buildInvoiceSource(
  records: CompanyRecords,
  invoice: RecordOf<'invoices'>,
  query: Record<string, string> = {},
): Promise<DocumentSource> {
  if (query.version) return buildEarlierVersionSource(invoice, query.version);
  const quote = invoice.quoteId ? await records.find('quotes', invoice.quoteId) : null;
  return {
    kind: 'invoice',
    filename: `Invoice-${invoice.number}.pdf`,
    data: {
      number: invoice.number,
      content: invoiceContentSchema.parse(invoice),
      quoteNumber: quote?.number ?? null,
      payments: await records.list('payments', { invoiceId: invoice.id }),
    },
  };
}

export async function buildCancelledInvoiceSource(
  _records: CompanyRecords,
  invoice: RecordOf<'cancelledInvoices'>,
  query: Record<string, string>,
): Promise<DocumentSource> {
  if (query.version) return buildEarlierVersionSource(invoice, query.version);
  const { number, content, createdAt } = invoice;
  const withdrawal = {
    title: 'Cancelled',
    detail: `This invoice was cancelled on ${formatInstant(createdAt)}. There is nothing to pay.`,
  };
  return {
    kind: 'invoice',
    filename: `Invoice-${number}-cancelled.pdf`,
    watermark: 'CANCELLED',
    data: { number, content, quoteNumber: null, payments: [], withdrawal },
  };
}
