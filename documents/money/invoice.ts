import { colors } from '@soleboard/core/brand/tokens';
import type { InvoiceContent } from '@soleboard/core/records/money/invoice';
import type { InputOf } from '@soleboard/core/records/registry';
import { formatDate } from '@soleboard/core/rules/calendar';
import { calculateBalance, type InvoiceBalance } from '@soleboard/core/money/balance';
import { listBalanceRows } from '@soleboard/core/money/balanceRows';
import { formatPaymentMethod, listBankDetails, listInvoiceFacts } from '@soleboard/core/money/particulars';
import { getReverseChargeNote } from '@soleboard/core/rules/lineText';
import { formatPence } from '@soleboard/core/rules/money';
import { formatInvoiceReference, formatQuoteReference, joinParts } from '@soleboard/core/rules/text';
import { formatCisNote } from '@soleboard/core/rules/totalRows';
import { sortBy } from 'lodash-es';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildHeading, buildNotice, buildPartiesBlock, buildTypedText } from '../parts/blocks';
import { breakLongWords } from '../parts/longWords';
import { buildA4Document, pointSizes } from '../parts/page';
import { buildPricedLines, buildTotalRows } from '../parts/pricedLines';
import { buildTable, type TableColumn } from '../parts/tables';

export interface InvoiceData {
  number: number | null;
  content: InvoiceContent;
  quoteNumber: number | null;
  payments: InputOf<'payments'>[];
  /** Set on a cancelled invoice or a replaced version. It is printed instead of the request for payment. */
  withdrawal?: { title: string; detail: string };
}

function listDetails({ content, quoteNumber }: InvoiceData): [label: string, value: string][] {
  const { parties, payee, cisRate } = content;
  const details = listInvoiceFacts(content, parties);
  if (quoteNumber !== null) details.push(['Quote', formatQuoteReference(quoteNumber)]);
  if (parties.company.vatRegistered && parties.company.vatNumber) {
    details.push(['Our VAT no.', parties.company.vatNumber]);
  }
  if (cisRate !== null && payee.taxReference) details.push(['Our UTR', payee.taxReference]);
  return details;
}

function buildTaxNotes(content: InvoiceContent): Content[] {
  const cisNote = formatCisNote(content);
  const reverseChargeNote = getReverseChargeNote(content);
  const notes: Content[] = [];
  if (cisNote) notes.push({ text: cisNote, style: 'muted', alignment: 'right', margin: [0, 2, 6, 0] });
  if (reverseChargeNote) notes.push({ text: reverseChargeNote, bold: true, alignment: 'right', margin: [0, 4, 6, 0] });
  return notes;
}

function buildPayments(payments: InvoiceData['payments'], balance: InvoiceBalance): Content[] {
  if (payments.length === 0) return [];
  const hasCis = balance.cisWithheldPence > 0;
  const cisColumns: TableColumn[] = hasCis ? [{ title: 'CIS withheld', width: 76, alignment: 'right' }] : [];
  const table = buildTable(
    [
      { title: 'Date', width: 76 },
      { title: 'Paid by', width: '*' },
      ...cisColumns,
      { title: 'Received', width: 76, alignment: 'right' },
    ],
    sortBy(payments, 'date').map((payment) => [
      formatDate(payment.date),
      joinParts([formatPaymentMethod(payment.method), payment.reference]),
      ...(hasCis ? [formatPence(payment.cisPence)] : []),
      { text: formatPence(payment.amountPence), bold: true },
    ]),
  );
  return [buildHeading('Payments'), table, buildTotalRows(listBalanceRows(balance))];
}

function buildPaymentRequest({ number, content }: InvoiceData, balance: InvoiceBalance): Content {
  if (balance.status === 'paid') return buildNotice('good', 'Paid in full', 'There is nothing left to pay. Thank you.');
  const bankRows = listBankDetails(content.payee, content.parties, number).map(([label, value]): Content => ({
    columns: [
      { text: label, color: colors.secondary, width: 90 },
      { text: breakLongWords(value), bold: true },
    ],
  }));
  const instructions: Content[] = [
    { text: 'How to pay', bold: true, fontSize: pointSizes.heading, margin: [0, 0, 0, 4] },
    ...(bankRows.length > 0 ? bankRows : [`Please quote ${formatInvoiceReference(number)} with your payment.`]),
  ];
  const amount: Content[] = [
    { text: 'Amount to pay', style: 'label' },
    { text: formatPence(balance.cashDuePence), bold: true, fontSize: pointSizes.title },
    `by ${formatDate(content.dueDate)}`,
  ];
  return {
    unbreakable: true,
    table: {
      widths: ['*', 200],
      body: [
        [
          { stack: instructions, fillColor: colors.scene, margin: [12, 9, 0, 7] },
          { stack: amount, fillColor: colors.scene, alignment: 'right', margin: [0, 18, 12, 7] },
        ],
      ],
    },
    layout: 'noBorders',
    margin: [0, 0, 0, 14],
  };
}

export function buildInvoiceDocument(data: InvoiceData): TDocumentDefinitions {
  const { number, content, payments, withdrawal } = data;
  const { parties, notes } = content;
  const balance = calculateBalance(content, payments);
  return buildA4Document({
    company: parties.company,
    title: 'Invoice',
    reference: formatInvoiceReference(number),
    content: [
      buildPartiesBlock(parties, listDetails(data), 'Invoice to'),
      // Above the lines, so that the amount and bank details are always on the first page.
      withdrawal ? buildNotice('danger', withdrawal.title, withdrawal.detail) : buildPaymentRequest(data, balance),
      ...buildPricedLines(content, parties.company.vatRegistered),
      ...buildTaxNotes(content),
      ...buildPayments(payments, balance),
      ...(notes.trim() ? [buildHeading('Notes'), buildTypedText(notes)] : []),
    ],
  });
}
