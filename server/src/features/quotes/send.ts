import { isSameHire } from '@soleboard/core/quotes/agreedHire';
import { getQuoteContent, isTaxOutdated } from '@soleboard/core/quotes/offer';
import { findReusableUrl, getRevisionFields, hasOutdatedParties, isExpired } from '@soleboard/core/quotes/quoteState';
import { describeHire, describeTotal } from '@soleboard/core/quotes/wording';
import * as fields from '@soleboard/core/records/fields';
import { joinParts } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import * as z from 'zod';
import { createLockedError, createRuleError } from '../../http/errors';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { advanceJobStatus } from '../jobs/jobStatus';
import { queueLinkMail } from './mail';
import { appendEvent, assertHasLines, getOfferContext, getQuoteParties, quoteLinks, type Quote } from './quoteRecord';

const shownSchema = z.object({
  totalPence: z.int(),
  includedWeeks: z.int(),
  weeklyHireRate: z.int(),
  isDeclined: z.boolean(),
});

export const sendSchema = z.object({
  /** Also e-mails the link to this address. */
  to: fields.email.optional(),
  message: fields.longText.default(''),
  /** How the caller passes the link on, for the history. */
  channel: z.enum(['whatsApp', 'copy']).optional(),
  /** The quote as the sender saw it. A request queued offline may arrive after it has changed. */
  shown: shownSchema.optional(),
  /** The link that the caller has already passed on. The request then only adds to the history. */
  sharedUrl: z.string().optional(),
});
type SendRequest = z.output<typeof sendSchema>;

function assertAsShown(quote: Quote, shown: z.output<typeof shownSchema>): void {
  const advice = 'Open the quote to check it and send it from there.';
  if (quote.status === 'declined' && !shown.isDeclined) {
    throw createRuleError('declined', `This quote has since been declined, so it was not sent. ${advice}`);
  }
  if (calculateTotals(quote).totalPence !== shown.totalPence || !isSameHire(quote, shown)) {
    const price = joinParts([describeTotal(quote), describeHire(quote)], '. ');
    throw createRuleError(
      'priceChanged',
      `This quote was not sent, because it has changed. It is now ${price}. ${advice}`,
    );
  }
}

async function startRevision(transaction: RecordTransaction, quote: Quote): Promise<void> {
  await quoteLinks.close(transaction, quote.id, 'replaced');
  const revised = getRevisionFields(quote);
  const history = appendEvent(quote, 'revised', transaction.now, `Revision ${revised.revision}`);
  await transaction.update('quotes', quote.id, { ...revised, history });
}

/** Freezes the names and makes the link, unless the quote has an open one for the current client and site. */
async function issueQuote(transaction: RecordTransaction, quote: Quote): Promise<{ issued: Quote; url: string }> {
  if (quote.signedAt) throw createLockedError('quote');
  assertHasLines(quote);
  if (isExpired(quote, transaction.today)) {
    throw createRuleError('expired', 'This quote is past its “valid until” date. Change the date, then send it.');
  }
  const parties = await transaction.getParties(quote.jobId);
  const reusableUrl = findReusableUrl(quote, parties);
  if (reusableUrl) return { issued: quote, url: reusableUrl };
  if (isTaxOutdated(quote, await getOfferContext(transaction, quote.jobId))) {
    throw createRuleError('taxOutdated', 'The tax on this quote is out of date. Update it, then send the quote.');
  }

  if (hasOutdatedParties(quote, parties)) await startRevision(transaction, quote);
  const { token, url } = await quoteLinks.create(transaction, quote.id);
  await advanceJobStatus(transaction, quote.jobId, 'quoted');
  const issued = await transaction.update('quotes', quote.id, {
    status: 'sent',
    acceptToken: token,
    acceptUrl: url,
    sentAt: transaction.now,
    openedAt: null,
    parties,
  });
  return { issued, url };
}

export async function sendQuote(
  transaction: RecordTransaction,
  quote: Quote,
  { to, message, channel, shown, sharedUrl }: SendRequest,
): Promise<{ url: string }> {
  const sharedKind = channel === 'whatsApp' ? 'whatsApp' : 'shared';
  if (sharedUrl) {
    if (sharedUrl !== quote.acceptUrl && !quote.signedAt) {
      throw createRuleError(
        'revised',
        'The link you shared has since been replaced. Open the quote to send the new one.',
      );
    }
    await transaction.update('quotes', quote.id, { history: appendEvent(quote, sharedKind, transaction.now) });
    return { url: sharedUrl };
  }

  if (shown) assertAsShown(quote, shown);
  const { issued, url } = await issueQuote(transaction, quote);
  if (to) {
    const content = getQuoteContent(issued, await getQuoteParties(transaction, issued));
    await queueLinkMail(transaction, issued, { content, url, to, message });
  }
  await transaction.update('quotes', quote.id, {
    sentTo: to ?? issued.sentTo,
    history: appendEvent(issued, to ? 'emailed' : sharedKind, transaction.now, to),
  });
  return { url };
}
