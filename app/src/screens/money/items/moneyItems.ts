import type { Status } from '@/components/common';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate, formatInstant } from '@soleboard/core/rules/calendar';
import { paymentStatusLabels } from '@soleboard/core/money/balance';
import { formatDateRange } from '@soleboard/core/money/hireWeeks';
import type { LedgerEntry } from '@soleboard/core/money/ledger';
import type { HireDue } from '@soleboard/core/money/newInvoice';
import { formatPence } from '@soleboard/core/rules/money';
import { formatCount, formatInvoiceReference, formatQuoteReference } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';

type MoneySource =
  | { kind: 'invoice'; entry: LedgerEntry }
  | { kind: 'quote'; quote: RecordOf<'quotes'> }
  | { kind: 'hire'; hire: HireDue }
  | { kind: 'cancelled'; invoice: RecordOf<'cancelledInvoices'> };

export interface SiteNames {
  siteAddress: string;
  clientName: string;
}

/** One row of a money list. */
export type MoneyItem = MoneySource &
  SiteNames & {
    /** The id of the source record; for hire, of the job. */
    id: string;
    reference: string;
    /** Replaces the site and client in the list of one job. */
    description: string;
    statuses: Status[];
    amountPence: number;
    amountNote?: string;
  };

export const paymentStatuses: Record<LedgerEntry['status'], Status> = {
  unpaid: { label: paymentStatusLabels.unpaid, tone: 'neutral', icon: 'clock-outline' },
  part: { label: paymentStatusLabels.part, tone: 'warning', icon: 'circle-half-full' },
  paid: { label: paymentStatusLabels.paid, tone: 'good', icon: 'check' },
};

export function getOverdueStatus(overdueDayCount: number): Status {
  return { label: `${formatCount(overdueDayCount, 'day')} overdue`, tone: 'danger', icon: 'alert' };
}

function listInvoiceStatuses({ status, overdueDayCount, invoice }: LedgerEntry): Status[] {
  if (status === 'paid') return [paymentStatuses.paid];
  const dueStatus =
    overdueDayCount > 0
      ? getOverdueStatus(overdueDayCount)
      : { ...paymentStatuses.unpaid, label: `Due ${formatDate(invoice.dueDate, 'D MMM')}` };
  const statuses = status === 'part' ? [paymentStatuses.part, dueStatus] : [dueStatus];
  const lastReminder = invoice.reminders.at(-1);
  if (lastReminder) {
    statuses.push({
      label: `Reminded ${formatInstant(lastReminder.sentAt, 'D MMM')}`,
      tone: 'info',
      icon: 'bell-outline',
    });
  }
  return statuses;
}

export function buildInvoiceItem(entry: LedgerEntry, names: SiteNames): MoneyItem {
  const { invoice, status, totalPence, balancePence } = entry;
  return {
    ...names,
    kind: 'invoice',
    entry,
    id: invoice.id,
    reference: formatInvoiceReference(invoice.number),
    description: invoice.lines.at(0)?.desc ?? '',
    statuses: listInvoiceStatuses(entry),
    amountPence: status === 'paid' ? totalPence : balancePence,
    amountNote: status === 'part' ? `of ${formatPence(totalPence)}` : undefined,
  };
}

export function buildQuoteItem(quote: RecordOf<'quotes'>, names: SiteNames): MoneyItem {
  return {
    ...names,
    kind: 'quote',
    quote,
    id: quote.id,
    reference: formatQuoteReference(quote.number),
    description: quote.lines.at(0)?.desc ?? '',
    statuses: [{ label: 'Not invoiced', tone: 'good', icon: 'check' }],
    amountPence: calculateTotals(quote).totalPence,
  };
}

export function buildHireItem(hire: HireDue, names: SiteNames): MoneyItem {
  return {
    ...names,
    kind: 'hire',
    hire,
    id: hire.job.id,
    reference: 'Extra hire',
    description: hire.periods.map(({ from, to }) => formatDateRange(from, to)).join(', '),
    statuses: [{ label: `${formatCount(hire.weekCount, 'week')} to invoice`, tone: 'hire', icon: 'calendar-clock' }],
    amountPence: hire.netPence,
    amountNote: calculateTotals(hire.invoices[0]).vatPence > 0 ? 'plus VAT' : undefined,
  };
}

export function buildCancelledItem(invoice: RecordOf<'cancelledInvoices'>): MoneyItem {
  const { content } = invoice;
  return {
    kind: 'cancelled',
    invoice,
    id: invoice.id,
    siteAddress: content.parties.job?.siteAddress ?? '',
    clientName: content.parties.client?.name ?? '',
    reference: formatInvoiceReference(invoice.number),
    description: content.lines.at(0)?.desc ?? '',
    statuses: [{ label: 'Cancelled', tone: 'neutral', icon: 'cancel' }],
    amountPence: 0,
    amountNote: `was ${formatPence(calculateTotals(content).totalPence)}`,
  };
}
