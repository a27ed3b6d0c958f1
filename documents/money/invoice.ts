import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate } from '@soleboard/core/rules/calendar';
import { formatInvoiceReference } from '@soleboard/core/rules/text';
import type { TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildPartiesBlock } from '../parts/blocks';
import { buildA4Document } from '../parts/page';
import { buildPricedLines } from '../parts/pricedLines';

export function buildInvoiceDocument({
  invoice,
  parties,
}: {
  invoice: RecordOf<'invoices'>;
  parties: Parties;
}): TDocumentDefinitions {
  return buildA4Document({
    company: parties.company,
    title: 'Invoice',
    reference: formatInvoiceReference(invoice.number),
    content: [
      buildPartiesBlock(parties, [['Due', formatDate(invoice.dueDate)]], 'Invoice to'),
      ...buildPricedLines(invoice, parties.company.vatRegistered),
    ],
  });
}
