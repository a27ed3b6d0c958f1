import type { Payee } from '../records/money/invoice';
import type { Parties } from '../records/parties';
import { formatDate } from '../rules/calendar';
import { formatPence } from '../rules/money';
import { formatCount, formatInvoiceReference, joinParts } from '../rules/text';
import type { LedgerEntry } from './ledger';
import { listBankDetails } from './particulars';

function formatAmountDue({ cashDuePence, cisDuePence }: LedgerEntry): string {
  return joinParts([formatPence(cashDuePence), cisDuePence > 0 && `(after ${formatPence(cisDuePence)} CIS)`], ' ');
}

function describeInvoice({ invoice }: LedgerEntry, { job }: Parties): string {
  return joinParts(
    [
      `invoice ${formatInvoiceReference(invoice.number)}`,
      job && `for ${job.siteAddress}`,
      invoice.orderNumber && `(your order ${invoice.orderNumber})`,
    ],
    ' ',
  );
}

function buildLetter({ client, company }: Parties, paragraphs: (string | false)[]): string {
  return joinParts([client && `Hello ${client.name},`, ...paragraphs, `Thank you,\n${company.name}`], '\n\n');
}

/** The default text of the e-mail that carries an invoice. */
export function buildCoverMessage(entry: LedgerEntry, parties: Parties): string {
  const request =
    entry.status === 'paid'
      ? 'It is paid in full.'
      : `Payment of ${formatAmountDue(entry)} is due by ${formatDate(entry.invoice.dueDate)}.`;
  return buildLetter(parties, [`Our ${describeInvoice(entry, parties)} is attached. ${request}`]);
}

/** The default text of a payment reminder. */
export function buildReminderMessage(entry: LedgerEntry, parties: Parties, payee: Payee): string {
  const { invoice, overdueDayCount, receivedPence } = entry;
  const dueDate = formatDate(invoice.dueDate);
  const timing =
    overdueDayCount > 0
      ? `was due on ${dueDate} and is ${formatCount(overdueDayCount, 'day')} overdue`
      : `is due on ${dueDate}`;
  const receipt = receivedPence > 0 && `We have received ${formatPence(receivedPence)}.`;
  const bankLines = listBankDetails(payee, parties, invoice.number).map(([label, value]) => `${label}: ${value}`);
  return buildLetter(parties, [
    joinParts(
      [
        `A reminder that ${describeInvoice(entry, parties)} ${timing}.`,
        receipt,
        `The balance to pay is ${formatAmountDue(entry)}.`,
      ],
      ' ',
    ),
    bankLines.length > 0 && ['Please pay by bank transfer.', ...bankLines].join('\n'),
    'If you have already paid, please let us know.',
  ]);
}
