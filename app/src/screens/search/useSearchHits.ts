import { useRecords } from '@/hooks/useRecords';
import type { RecordOf } from '@soleboard/core/records/registry';
import { buildSearchText, findMatches } from '@soleboard/core/rules/search';
import { formatInvoiceReference, formatQuoteReference } from '@soleboard/core/rules/text';
import { useMemo } from 'react';
import { useJobRows, type JobRow } from '../jobs/useJobRows';

export const MAX_HIT_COUNT = 5;

export interface SearchHit<Item> {
  record: Item;
  row: JobRow;
  searchText: string;
}

export interface SearchHits {
  jobs: JobRow[];
  quotes: SearchHit<RecordOf<'quotes'>>[];
  invoices: SearchHit<RecordOf<'invoices'>>[];
  scaffolds: SearchHit<RecordOf<'scaffolds'>>[];
}

/** Returns the newest matches of each kind. A record matches by its own reference or by its job's site and client. */
export function useSearchHits(query: string): SearchHits {
  const jobs = useJobRows();
  const quotes = useRecords('quotes');
  const invoices = useRecords('invoices');
  const scaffolds = useRecords('scaffolds');

  const index = useMemo((): SearchHits => {
    const rowsByJobId = new Map(jobs.map((row) => [row.job.id, row]));
    const indexRecords = <Item extends { jobId: string }>(
      records: readonly Item[],
      getTerms: (record: Item) => (string | null)[],
    ): SearchHit<Item>[] =>
      records.flatMap((record) => {
        const row = rowsByJobId.get(record.jobId);
        return row ? [{ record, row, searchText: `${buildSearchText(getTerms(record))}|${row.searchText}` }] : [];
      });
    return {
      jobs,
      quotes: indexRecords(quotes, (quote) => [formatQuoteReference(quote.number)]),
      invoices: indexRecords(invoices, (invoice) => [formatInvoiceReference(invoice.number), invoice.orderNumber]),
      scaffolds: indexRecords(scaffolds, (scaffold) => [scaffold.tagCode, scaffold.description]),
    };
  }, [jobs, quotes, invoices, scaffolds]);

  return useMemo(
    () => ({
      jobs: findMatches(index.jobs, query, MAX_HIT_COUNT),
      quotes: findMatches(index.quotes, query, MAX_HIT_COUNT),
      invoices: findMatches(index.invoices, query, MAX_HIT_COUNT),
      scaffolds: findMatches(index.scaffolds, query, MAX_HIT_COUNT),
    }),
    [index, query],
  );
}
