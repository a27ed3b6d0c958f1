import type { IconName } from '@/components/common';
import { isReminderDue, type LedgerEntry } from '@soleboard/core/money/ledger';

export type InvoiceActionName = 'send' | 'remind' | 'pay';

export const invoiceActions: Record<InvoiceActionName, { label: string; icon: IconName }> = {
  send: { label: 'Send invoice', icon: 'send-outline' },
  remind: { label: 'Send reminder', icon: 'bell-outline' },
  pay: { label: 'Record payment', icon: 'cash-plus' },
};

/** A reminder quotes the invoice number and asks for cash, so it needs both. */
export function canRemind({ invoice, cashDuePence }: LedgerEntry): boolean {
  return invoice.number !== null && cashDuePence > 0;
}

/** Returns null for a paid invoice. */
export function getNextInvoiceAction(entry: LedgerEntry): InvoiceActionName | null {
  if (entry.status === 'paid') return null;
  if (isReminderDue(entry) && canRemind(entry)) return 'remind';
  return entry.status === 'unpaid' && !entry.invoice.sentAt && entry.daysSinceReminder === null ? 'send' : 'pay';
}
