import { groupBy, range, sumBy } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import { addMonths, countDaysBetween, getLondonDate, type CalendarDate } from '../rules/calendar';
import { memoizePerRecord } from '../rules/memoize';
import { calculateBalance, type InvoiceBalance } from './balance';
import { getIssueDate } from './particulars';

export interface LedgerEntry extends InvoiceBalance {
  invoice: RecordOf<'invoices'>;
  payments: readonly RecordOf<'payments'>[];
  /** 0 if the invoice is paid or not yet past its due date. */
  overdueDayCount: number;
  /** Null if no reminder has been sent. */
  daysSinceReminder: number | null;
}

export interface DebtTotal {
  invoiceCount: number;
  balancePence: number;
}

export interface AgeBand extends DebtTotal {
  label: string;
  isOverdue: boolean;
}

export interface MonthTotal {
  /** The first day of the month. */
  month: CalendarDate;
  invoicedPence: number;
  receivedPence: number;
}

const REMINDER_INTERVAL_DAYS = 7;
const AGE_BANDS = [
  { label: 'Not yet due', minDays: 0, maxDays: 0 },
  { label: '1–30 days late', minDays: 1, maxDays: 30 },
  { label: '31–60 days late', minDays: 31, maxDays: 60 },
  { label: '61–90 days late', minDays: 61, maxDays: 90 },
  { label: 'Over 90 days', minDays: 91, maxDays: Infinity },
];

export function buildLedgerEntry(
  invoice: RecordOf<'invoices'>,
  payments: readonly RecordOf<'payments'>[],
  today: CalendarDate,
): LedgerEntry {
  const balance = calculateBalance(invoice, payments);
  const overdueDayCount = balance.status === 'paid' ? 0 : Math.max(0, countDaysBetween(invoice.dueDate, today));
  const lastReminder = invoice.reminders.at(-1);
  const daysSinceReminder = lastReminder ? countDaysBetween(getLondonDate(lastReminder.sentAt), today) : null;
  return { invoice, payments, overdueDayCount, daysSinceReminder, ...balance };
}

const getLedgerEntry = memoizePerRecord(
  (invoice: RecordOf<'invoices'>, today: CalendarDate, ...payments: RecordOf<'payments'>[]) =>
    buildLedgerEntry(invoice, payments, today),
);

/** Balances come from lines and payments rather than stored totals, so they include writes that are still queued. */
export function buildLedger(
  invoices: readonly RecordOf<'invoices'>[],
  payments: readonly RecordOf<'payments'>[],
  today: CalendarDate,
): LedgerEntry[] {
  const paymentsByInvoice = groupBy(payments, 'invoiceId');
  return invoices.map((invoice) => getLedgerEntry(invoice, today, ...(paymentsByInvoice[invoice.id] ?? [])));
}

/** True for an overdue invoice with cash outstanding and no reminder in the last `REMINDER_INTERVAL_DAYS`. */
export function isReminderDue({ overdueDayCount, cashDuePence, daysSinceReminder }: LedgerEntry): boolean {
  return overdueDayCount > 0 && cashDuePence > 0 && (daysSinceReminder ?? Infinity) >= REMINDER_INTERVAL_DAYS;
}

export function calculateDebt(ledger: readonly LedgerEntry[]): DebtTotal {
  const unsettled = ledger.filter((entry) => entry.status !== 'paid');
  return { invoiceCount: unsettled.length, balancePence: sumBy(unsettled, 'balancePence') };
}

export function calculateOverdueDebt(ledger: readonly LedgerEntry[]): DebtTotal {
  return calculateDebt(ledger.filter((entry) => entry.overdueDayCount > 0));
}

export function listAgeBands(ledger: readonly LedgerEntry[]): AgeBand[] {
  return AGE_BANDS.map(({ label, minDays, maxDays }) => ({
    label,
    isOverdue: minDays > 0,
    ...calculateDebt(ledger.filter(({ overdueDayCount }) => overdueDayCount >= minDays && overdueDayCount <= maxDays)),
  }));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns `monthCount` months, oldest first, ending with the month of `today`. */
export function listMonthTotals(ledger: readonly LedgerEntry[], today: CalendarDate, monthCount: number): MonthTotal[] {
  const entriesByMonth = groupBy(ledger, (entry) => getMonthStart(getIssueDate(entry.invoice)));
  const paymentsByMonth = groupBy(
    ledger.flatMap((entry) => entry.payments),
    (payment) => getMonthStart(payment.date),
  );
  return range(1 - monthCount, 1).map((offset) => {
    const month = addMonths(getMonthStart(today), offset);
    return {
      month,
      invoicedPence: sumBy(entriesByMonth[month], 'totalPence'),
      receivedPence: sumBy(paymentsByMonth[month], 'amountPence'),
    };
  });
}
