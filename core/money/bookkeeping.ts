import { sortBy } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import { formatDate, type CalendarDate } from '../rules/calendar';
import { buildCsv, type CsvCell } from '../rules/csv';
import { formatInvoiceReference, formatSiteAddress } from '../rules/text';
import { calculateTotals } from '../rules/totals';
import { paymentStatusLabels } from './balance';
import type { LedgerEntry } from './ledger';
import { getIssueDate } from './particulars';

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

type InvoiceHeading = Pick<RecordOf<'invoices'>, 'dueDate' | 'parties' | 'orderNumber'>;

const HEADING_COLUMNS = ['Invoice', 'Date', 'Due date', 'Client', 'Site', 'Order number'];
const AMOUNT_COLUMNS = [
  'Net',
  'VAT',
  'Total',
  'Reverse charge VAT',
  'CIS expected',
  'Received',
  'CIS withheld',
  'Balance',
];
const PAYMENT_COLUMNS = ['Date', 'Invoice', 'Client', 'Received', 'CIS withheld', 'Method', 'Reference'];

export function isInRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

function formatSpreadsheetDate(date: CalendarDate): string {
  return formatDate(date, 'DD/MM/YYYY');
}

function buildHeadingCells(
  number: number | null,
  issueDate: CalendarDate,
  { dueDate, parties, orderNumber }: InvoiceHeading,
): CsvCell[] {
  return [
    formatInvoiceReference(number),
    formatSpreadsheetDate(issueDate),
    formatSpreadsheetDate(dueDate),
    parties?.client?.name ?? null,
    parties?.job ? formatSiteAddress(parties.job) : null,
    orderNumber,
  ];
}

function buildAmountCells(entry: LedgerEntry): CsvCell[] {
  const { subtotalPence, vatPence, totalPence, reverseChargeVatPence, cisPence } = calculateTotals(entry.invoice);
  const { receivedPence, cisWithheldPence, balancePence } = entry;
  return [
    subtotalPence,
    vatPence,
    totalPence,
    reverseChargeVatPence,
    cisPence,
    receivedPence,
    cisWithheldPence,
    balancePence,
  ].map((pence) => ({ pence }));
}

/** One row for each number issued in `range`. A cancelled invoice has no amounts, so the columns still add up. */
export function buildInvoicesCsv(
  ledger: readonly LedgerEntry[],
  cancelledInvoices: readonly RecordOf<'cancelledInvoices'>[],
  range: DateRange,
): string {
  const liveRows = ledger
    .filter(({ invoice }) => isInRange(getIssueDate(invoice), range))
    .map((entry) => ({
      number: entry.invoice.number,
      cells: [
        ...buildHeadingCells(entry.invoice.number, getIssueDate(entry.invoice), entry.invoice),
        paymentStatusLabels[entry.status],
        ...buildAmountCells(entry),
      ],
    }));
  const cancelledRows = cancelledInvoices
    .filter(({ content }) => isInRange(content.issueDate, range))
    .map(({ number, content }) => ({
      number,
      cells: [...buildHeadingCells(number, content.issueDate, content), 'Cancelled', ...AMOUNT_COLUMNS.map(() => null)],
    }));
  const rows = sortBy([...liveRows, ...cancelledRows], 'number').map((row) => row.cells);
  return buildCsv([...HEADING_COLUMNS, 'Status', ...AMOUNT_COLUMNS], rows);
}

export function buildPaymentsCsv(ledger: readonly LedgerEntry[], range: DateRange): string {
  const payments = ledger.flatMap(({ invoice, payments }) => payments.map((payment) => ({ ...payment, invoice })));
  const rows = sortBy(payments, 'date', 'createdAt')
    .filter((payment) => isInRange(payment.date, range))
    .map(({ date, invoice, amountPence, cisPence, method, reference }) => [
      formatSpreadsheetDate(date),
      formatInvoiceReference(invoice.number),
      invoice.parties?.client?.name ?? null,
      { pence: amountPence },
      { pence: cisPence },
      method,
      reference,
    ]);
  return buildCsv(PAYMENT_COLUMNS, rows);
}
