import type { QueueItem } from '@/stores/queueStore';
import { getAcceptedAt, type AcceptanceRequest } from '@soleboard/core/quotes/acceptance';
import type { Decline } from '@soleboard/core/quotes/decline';
import { calculateWeeklyHireRate, pickOffer } from '@soleboard/core/quotes/offer';
import { getRevisionFields } from '@soleboard/core/quotes/quoteState';
import { formatQuoteNumber } from '@soleboard/core/quotes/wording';
import type { Offer } from '@soleboard/core/records/quotes/quote';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { ShownParties } from '@soleboard/core/signing/shownParties';
import { findRecord, queueAction, saveRecord, signRecord, waitForDelivery } from './recordService';

type Quote = RecordOf<'quotes'>;

/** Saves a new or existing quote. One that has been sent returns to draft as its next revision. */
export function saveQuote(id: string, offer: Offer): Promise<QueueItem | null> {
  const existing = findRecord('quotes', id);
  const preview = existing && existing.status !== 'draft' ? getRevisionFields(existing) : {};
  return saveRecord('quotes', id, { ...pickOffer(offer), weeklyHireRate: calculateWeeklyHireRate(offer) }, preview);
}

export function emailQuoteLink(quote: Quote, mail: { to: string; message: string }): Promise<QueueItem> {
  const label = `${formatQuoteNumber(quote)} e-mailed to ${mail.to}`;
  return queueAction('quotes', quote.id, { action: 'send', label, body: mail, preview: { status: 'sent' } });
}

/** Records the sharing and resolves with the client's URL, or with null if the server has not made it yet. */
export async function shareQuoteLink(quote: Quote, channel: 'whatsApp' | 'copy'): Promise<string | null> {
  const label = `Link to ${formatQuoteNumber(quote)} shared`;
  const item = await queueAction('quotes', quote.id, { action: 'send', label, body: { channel } });
  if (quote.status === 'sent' && quote.acceptUrl) return quote.acceptUrl;
  return (await waitForDelivery(item)) ? (findRecord('quotes', quote.id)?.acceptUrl ?? null) : null;
}

/** Accepts `shown`, the version that was on screen, whatever has been stored since. */
export function acceptQuote(shown: Quote, request: AcceptanceRequest, shownParties?: ShownParties): Promise<QueueItem> {
  const acceptedAt = getAcceptedAt(request, new Date().toISOString());
  const values = { ...pickOffer(shown), ...request, revision: shown.revision, shownParties };
  return signRecord('quotes', shown.id, values, { status: 'accepted', acceptedAt, orderNumber: request.orderNumber });
}

export function declineQuote(quote: Quote, decline: Decline): Promise<QueueItem> {
  const label = `${formatQuoteNumber(quote)} marked as declined`;
  const body = { ...decline, revision: quote.revision };
  return queueAction('quotes', quote.id, { action: 'decline', label, body, preview: { status: 'declined' } });
}
