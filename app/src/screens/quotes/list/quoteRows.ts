import { useRecordMap } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { getQuoteState, type QuoteState } from '@soleboard/core/quotes/quoteState';
import { formatQuoteNumber } from '@soleboard/core/quotes/wording';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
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

export function useQuoteRows(quotes: readonly Quote[]): QuoteRow[] {
  const jobs = useRecordMap('jobs');
  const clients = useRecordMap('clients');
  const today = useToday();
  return useMemo(
    () =>
      quotes.map((quote) => {
        const job = jobs.get(quote.jobId);
        const siteAddress = job?.siteAddress ?? '';
        const clientName = (job && clients.get(job.clientId)?.name) ?? '';
        return {
          quote,
          state: getQuoteState(quote, today),
          totalPence: calculateTotals(quote).totalPence,
          siteAddress,
          clientName,
          searchText: buildSearchText([formatQuoteNumber(quote), siteAddress, job?.postcode, clientName]),
        };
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
