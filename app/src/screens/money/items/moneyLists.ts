import { canConvertQuote } from '@soleboard/core/quotes/quoteState';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { LedgerEntry } from '@soleboard/core/rules/invoices/ledger';
import type { HireDue } from '@soleboard/core/rules/invoices/newInvoice';
import { orderBy, partition, sortBy } from 'lodash-es';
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
  const invoiceRows = ledger.map((entry) => ({
    entry,
    number: entry.invoice.number ?? Infinity,
    item: buildInvoiceItem(entry, getNames(entry.invoice.jobId)),
  }));
  const cancelledRows = cancelledInvoices.map((invoice) => ({
    number: invoice.number,
    item: buildCancelledItem(invoice),
  }));
  const listItems = (rows: readonly { item: MoneyItem }[]): MoneyItem[] => rows.map((row) => row.item);

  const unpaidRows = sortBy(
    invoiceRows.filter(({ entry }) => entry.status !== 'paid'),
    ({ entry }) => entry.invoice.dueDate,
  );
  const [overdue, notYetDue] = partition(unpaidRows, ({ entry }) => entry.overdueDayCount > 0).map(listItems);
  const quotes = allQuotes.filter(canConvertQuote).map((quote) => buildQuoteItem(quote, getNames(quote.jobId)));
  const hire = hireDue.map((due) => buildHireItem(due, getNames(due.job.id)));
  return {
    todo: [...quotes, ...overdue, ...hire, ...notYetDue],
    unpaid: listItems(unpaidRows),
    overdue,
    part: listItems(unpaidRows.filter(({ entry }) => entry.status === 'part')),
    quotes,
    hire,
    paid: listItems(
      orderBy(
        invoiceRows.filter(({ entry }) => entry.status === 'paid'),
        'number',
        'desc',
      ),
    ),
    all: listItems(orderBy([...invoiceRows, ...cancelledRows], 'number', 'desc')),
  };
}
