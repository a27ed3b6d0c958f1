import type { Effect, QueueItem } from '@/stores/queueStore';
import { useRecordStore } from '@/stores/recordStore';
import { getAcceptedAt, type AcceptanceRequest } from '@soleboard/core/quotes/acceptance';
import { findAcceptedHire, pickHire } from '@soleboard/core/quotes/agreedHire';
import type { Decline } from '@soleboard/core/quotes/decline';
import { calculateWeeklyHireRate, pickOffer, type OfferContext } from '@soleboard/core/quotes/offer';
import { findReusableUrl, getRevisionFields } from '@soleboard/core/quotes/quoteState';
import { formatQuoteNumber } from '@soleboard/core/quotes/wording';
import type { Offer } from '@soleboard/core/records/quotes/quote';
import type { RecordOf } from '@soleboard/core/records/registry';
import { calculateTotals } from '@soleboard/core/rules/totals';
import type { ShownParties } from '@soleboard/core/signing/shownParties';
import { findRecord, queueAction, saveRecord, signRecord, waitForDelivery } from './recordService';

type Quote = RecordOf<'quotes'>;

/** Saves a new or existing quote. One that has been sent returns to draft as its next revision. */
export function saveQuote(id: string, offer: Offer): Promise<QueueItem | null> {
  const existing = findRecord('quotes', id);
  const preview = existing && existing.status !== 'draft' ? getRevisionFields(existing) : {};
  return saveRecord('quotes', id, { ...pickOffer(offer), weeklyHireRate: calculateWeeklyHireRate(offer) }, preview);
}

/** Returns the `shown` field of a send request. The server refuses to send a quote that no longer matches it. */
function buildShownFields(quote: Quote): object {
  return { ...pickHire(quote), totalPence: calculateTotals(quote).totalPence, isDeclined: quote.status === 'declined' };
}

export function emailQuoteLink(
  quote: Quote,
  context: OfferContext,
  mail: { to: string; message: string },
): Promise<QueueItem> {
  return queueAction('quotes', quote.id, {
    action: 'send',
    label: `${formatQuoteNumber(quote)} e-mailed to ${mail.to}`,
    body: { ...mail, shown: buildShownFields(quote) },
    preview: { status: 'sent', acceptUrl: findReusableUrl(quote, context) },
  });
}

/** Records the sharing and resolves with the client's URL, or with null if the server has not made it yet. */
export async function shareQuoteLink(
  quote: Quote,
  context: OfferContext,
  channel: 'whatsApp' | 'copy',
): Promise<string | null> {
  const label = `Link to ${formatQuoteNumber(quote)} shared`;
  const sharedUrl = findReusableUrl(quote, context);
  const body = sharedUrl ? { channel, sharedUrl } : { channel, shown: buildShownFields(quote) };
  const item = await queueAction('quotes', quote.id, { action: 'send', label, body });
  if (sharedUrl) return sharedUrl;
  return (await waitForDelivery(item)) ? (findRecord('quotes', quote.id)?.acceptUrl ?? null) : null;
}

/** The change that accepting `quote` makes to its job, which hire terms signed before the next sync must carry. */
function buildHireEffects(quote: Quote): Effect[] {
  const job = findRecord('jobs', quote.jobId);
  const jobQuotes = [...useRecordStore.getState().quotes.values()].filter(({ jobId }) => jobId === quote.jobId);
  const hire = job && findAcceptedHire(job, quote, jobQuotes);
  return hire ? [{ collection: 'jobs', id: quote.jobId, patch: hire }] : [];
}

/** Accepts `shown`, the version that was on screen, whatever has been stored since. */
export async function acceptQuote(
  shown: Quote,
  request: AcceptanceRequest,
  shownParties?: ShownParties,
): Promise<void> {
  const acceptedAt = getAcceptedAt(request, new Date().toISOString());
  const values = { ...pickOffer(shown), ...request, revision: shown.revision, shownParties };
  const preview = { status: 'accepted' as const, acceptedAt, orderNumber: request.orderNumber };
  await signRecord('quotes', shown.id, values, preview, buildHireEffects(shown));
}

export function declineQuote(quote: Quote, decline: Decline): Promise<QueueItem> {
  const label = `${formatQuoteNumber(quote)} marked as declined`;
  const body = { ...decline, revision: quote.revision };
  return queueAction('quotes', quote.id, { action: 'decline', label, body, preview: { status: 'declined' } });
}
