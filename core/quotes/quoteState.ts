import { isEqual } from 'lodash-es';
import type { Parties } from '../records/parties';
import type { RecordOf } from '../records/registry';
import type { CalendarDate } from '../rules/calendar';
import { pickShownParties } from '../signing/shownParties';

type Quote = RecordOf<'quotes'>;
type ClientAndSite = Pick<Parties, 'client' | 'job'>;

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

/** True if the client or site that was frozen when `quote` was sent differs from `current`. */
export function hasOutdatedParties({ parties }: Quote, current: ClientAndSite): boolean {
  return parties !== null && !isEqual(pickShownParties(parties), pickShownParties(current));
}

/** Returns the link that sending `quote` again reuses, or null if sending makes a new one. */
export function findReusableUrl(quote: Quote, current: ClientAndSite): string | null {
  return quote.status === 'sent' && !hasOutdatedParties(quote, current) ? quote.acceptUrl : null;
}

/** Returns the order number of the acceptance, or else of the first late signature that has one. */
export function getOrderNumber({ orderNumber, lateSignatures }: Quote): string {
  return orderNumber || (lateSignatures.find((signature) => signature.orderNumber)?.orderNumber ?? '');
}

export function canConvertQuote(quote: Quote): boolean {
  return quote.status === 'accepted' && !quote.voidedAt && !quote.invoiceId;
}
