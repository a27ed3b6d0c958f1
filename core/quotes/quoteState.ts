import type { RecordOf } from '../records/registry';
import type { CalendarDate } from '../rules/calendar';

type Quote = RecordOf<'quotes'>;

export type QuoteState = Quote['status'] | 'expired' | 'invoiced' | 'void';

export function isExpired({ validUntil }: Pick<Quote, 'validUntil'>, today: CalendarDate): boolean {
  return validUntil !== null && validUntil < today;
}

/** Refines the stored `status` with what follows from dates and links. */
export function getQuoteState(quote: Quote, today: CalendarDate): QuoteState {
  if (quote.voidedAt) return 'void';
  if (quote.invoiceId) return 'invoiced';
  return quote.status === 'sent' && isExpired(quote, today) ? 'expired' : quote.status;
}

/** The fields that change when a sent or declined quote is edited. */
export function getRevisionFields(quote: Quote): Partial<Quote> {
  return {
    revision: quote.revision + 1,
    status: 'draft',
    parties: null,
    acceptToken: null,
    acceptUrl: null,
    sentAt: null,
    sentTo: null,
    openedAt: null,
  };
}

export function canConvertQuote(quote: Quote): boolean {
  return quote.status === 'accepted' && !quote.voidedAt && !quote.invoiceId;
}
