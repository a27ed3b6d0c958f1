import { useRecordMap } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { getQuoteState, type QuoteState } from '@soleboard/core/quotes/quoteState';
import { formatQuoteNumber } from '@soleboard/core/quotes/wording';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant, type CalendarDate } from '@soleboard/core/rules/calendar';
import { memoizePerRecord } from '@soleboard/core/rules/memoize';
import { buildSearchText } from '@soleboard/core/rules/search';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { useMemo } from 'react';

type Quote = RecordOf<'quotes'>;

export interface QuoteRow {
  quote: Quote;
  state: QuoteState;
  totalPence: number;
  siteAddress: string;
  clientName: string;
  searchText: string;
}

const getQuoteRow = memoizePerRecord(
  (quote: Quote, job: RecordOf<'jobs'> | undefined, clientName: string, today: CalendarDate): QuoteRow => ({
    quote,
    state: getQuoteState(quote, today),
    totalPence: calculateTotals(quote).totalPence,
    siteAddress: job?.siteAddress ?? '',
    clientName,
    searchText: buildSearchText([formatQuoteNumber(quote), job?.siteAddress, job?.postcode, clientName]),
  }),
);

export function useQuoteRows(quotes: readonly Quote[]): QuoteRow[] {
  const jobs = useRecordMap('jobs');
  const clients = useRecordMap('clients');
  const today = useToday();
  return useMemo(
    () =>
      quotes.map((quote) => {
        const job = jobs.get(quote.jobId);
        return getQuoteRow(quote, job, (job && clients.get(job.clientId)?.name) ?? '', today);
      }),
    [quotes, jobs, clients, today],
  );
}

/** Returns the latest milestone, such as `Opened 4 Mar 2027`. */
export function describeProgress({ acceptedAt, openedAt, sentAt, updatedAt }: Quote): string {
  const formatDay = (instant: string): string => formatInstant(instant, 'D MMM YYYY');
  if (acceptedAt) return `Accepted ${formatDay(acceptedAt)}`;
  if (openedAt) return `Opened ${formatDay(openedAt)}`;
  return sentAt ? `Sent ${formatDay(sentAt)}` : `Changed ${formatDay(updatedAt)}`;
}
