import type { OfferContext } from '@soleboard/core/quotes/offer';
import type { Parties } from '@soleboard/core/records/parties';
import type { QuoteEvent } from '@soleboard/core/records/quotes/quote';
import type { RecordOf } from '@soleboard/core/records/registry';
import { createRuleError } from '../../http/errors';
import { ClientLinks } from '../../links/ClientLinks';
import type { CompanyRecords } from '../../records/CompanyRecords';

export type Quote = RecordOf<'quotes'>;

export const quoteLinks = new ClientLinks('q');

export function appendEvent(quote: Quote, kind: QuoteEvent['kind'], at: string, detail: string = ''): QuoteEvent[] {
  return [...quote.history, { kind, at, detail }];
}

/** Returns the names frozen when the quote was sent or signed, or the current ones for a draft. */
export async function getQuoteParties(records: CompanyRecords, quote: Quote): Promise<Parties> {
  return quote.parties ?? records.getParties(quote.jobId);
}

export async function getOfferContext(records: CompanyRecords, jobId: string): Promise<OfferContext> {
  const job = await records.get('jobs', jobId);
  const client = await records.get('clients', job.clientId);
  return { company: await records.getCompany(), client, job, today: records.today };
}

export async function findClientEmail(records: CompanyRecords, quote: Quote): Promise<string | null> {
  if (quote.sentTo) return quote.sentTo;
  const { clientId } = await records.get('jobs', quote.jobId);
  return (await records.get('clients', clientId)).email;
}

export function assertHasLines(quote: Quote): void {
  if (quote.lines.length === 0) throw createRuleError('noLines', 'Add at least one line to this quote first.');
}
