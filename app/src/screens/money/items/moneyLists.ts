import { canConvertQuote } from '@soleboard/core/quotes/quoteState';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { LedgerEntry } from '@soleboard/core/money/ledger';
import type { HireDue } from '@soleboard/core/money/newInvoice';
import { once, orderBy, sortBy } from 'lodash-es';
import { getNextInvoiceAction, type InvoiceActionName } from '../invoice/invoiceActions';
import {
  buildCancelledItem,
  buildHireItem,
  buildInvoiceItem,
  buildQuoteItem,
  type MoneyItem,
  type SiteNames,
} from './moneyItems';

export type MoneyListName = 'todo' | 'unpaid' | 'overdue' | 'part' | 'quotes' | 'hire' | 'paid' | 'all';
export type MoneyLists = Record<MoneyListName, readonly MoneyItem[]>;

/** An invoice that is waiting for its number sorts as the newest. */
function getSortNumber(item: MoneyItem): number {
  if (item.kind === 'cancelled') return item.invoice.number;
  return (item.kind === 'invoice' ? item.entry.invoice.number : null) ?? Infinity;
}

/** Unsettled invoices are ordered by due date, and the others by number, highest first. `unpaid` includes `part`. */
export function buildMoneyLists(
  ledger: readonly LedgerEntry[],
  hireDue: readonly HireDue[],
  allQuotes: readonly RecordOf<'quotes'>[],
  cancelledInvoices: readonly RecordOf<'cancelledInvoices'>[],
  jobs: ReadonlyMap<string, RecordOf<'jobs'>>,
  clients: ReadonlyMap<string, RecordOf<'clients'>>,
): MoneyLists {
  const getNames = (jobId: string): SiteNames => {
    const job = jobs.get(jobId);
    return { siteAddress: job?.siteAddress ?? '', clientName: (job && clients.get(job.clientId)?.name) ?? '' };
  };
  const listItems = (entries: readonly LedgerEntry[]): MoneyItem[] =>
    entries.map((entry) => buildInvoiceItem(entry, getNames(entry.invoice.jobId)));
  const unsettled = sortBy(
    ledger.filter((entry) => entry.status !== 'paid'),
    (entry) => entry.invoice.dueDate,
  );
  const listByNextAction = (action: InvoiceActionName): MoneyItem[] =>
    listItems(unsettled.filter((entry) => getNextInvoiceAction(entry) === action));
  const quotes = allQuotes.filter(canConvertQuote).map((quote) => buildQuoteItem(quote, getNames(quote.jobId)));
  const hire = hireDue.map((due) => buildHireItem(due, getNames(due.job.id)));
  // `all` and `paid` grow with the company's history, so they are built on first use and not for Home.
  const listAll = once(() =>
    orderBy([...listItems(ledger), ...cancelledInvoices.map(buildCancelledItem)], getSortNumber, 'desc'),
  );
  const listPaid = once(() => listAll().filter((item) => item.kind === 'invoice' && item.entry.status === 'paid'));
  return {
    todo: [...quotes, ...listByNextAction('remind'), ...hire, ...listByNextAction('send'), ...listByNextAction('pay')],
    unpaid: listItems(unsettled),
    overdue: listItems(unsettled.filter((entry) => entry.overdueDayCount > 0)),
    part: listItems(unsettled.filter((entry) => entry.status === 'part')),
    quotes,
    hire,
    get paid() {
      return listPaid();
    },
    get all() {
      return listAll();
    },
  };
}
