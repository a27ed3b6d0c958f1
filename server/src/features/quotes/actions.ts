import { declineSchema } from '@soleboard/core/quotes/decline';
import { getQuoteContent, isTaxOutdated } from '@soleboard/core/quotes/offer';
import { isExpired } from '@soleboard/core/quotes/quoteState';
import * as fields from '@soleboard/core/records/fields';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { createLockedError, createRuleError } from '../../http/errors';
import { registerRecordAction } from '../../records/actions';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { advanceJobStatus } from '../jobs/jobStatus';
import { createInvoiceFromQuote } from '../money/convertQuote';
import { recordOfficeDecline } from './decline';
import { queueLinkMail } from './mail';
import { appendEvent, assertHasLines, getOfferContext, getQuoteParties, quoteLinks, type Quote } from './quoteRecord';

const sendSchema = z.object({
  /** Also e-mails the link to this address. */
  to: fields.email.optional(),
  message: fields.longText.default(''),
  /** How the caller passes the link on, for the history. */
  channel: z.enum(['whatsApp', 'copy']).optional(),
});

/** Freezes the names and makes the link, unless the quote already has an open one. */
async function issueQuote(transaction: RecordTransaction, quote: Quote): Promise<{ issued: Quote; url: string }> {
  if (quote.signedAt) throw createLockedError('quote');
  assertHasLines(quote);
  if (isExpired(quote, transaction.today)) {
    throw createRuleError('expired', 'This quote is past its “valid until” date. Change the date, then send it.');
  }
  if (quote.status === 'sent' && quote.acceptUrl) return { issued: quote, url: quote.acceptUrl };
  if (isTaxOutdated(quote, await getOfferContext(transaction, quote.jobId))) {
    throw createRuleError('taxOutdated', 'The tax on this quote is out of date. Update it, then send the quote.');
  }

  const { token, url } = await quoteLinks.create(transaction, quote.id);
  await advanceJobStatus(transaction, quote.jobId, 'quoted');
  const issued = await transaction.update('quotes', quote.id, {
    status: 'sent',
    acceptToken: token,
    acceptUrl: url,
    sentAt: transaction.now,
    openedAt: null,
    parties: await transaction.getParties(quote.jobId),
  });
  return { issued, url };
}

export function registerQuoteActions(api: Api): void {
  registerRecordAction(api, {
    collection: 'quotes',
    action: 'send',
    summary: 'Make the client’s link to a quote, and optionally e-mail it',
    roles: OFFICE_ROLES,
    body: sendSchema,
    async run(transaction, quote, { to, message, channel }) {
      const { issued, url } = await issueQuote(transaction, quote);
      if (to) {
        const content = getQuoteContent(issued, await getQuoteParties(transaction, issued));
        await queueLinkMail(transaction, issued, { content, url, to, message });
      }
      const sharedKind = channel === 'whatsApp' ? 'whatsApp' : 'shared';
      await transaction.update('quotes', quote.id, {
        sentTo: to ?? issued.sentTo,
        history: appendEvent(issued, to ? 'emailed' : sharedKind, transaction.now, to),
      });
      return { url };
    },
  });

  registerRecordAction(api, {
    collection: 'quotes',
    action: 'decline',
    summary: 'Record that the client declined a quote',
    roles: OFFICE_ROLES,
    body: declineSchema.extend({ revision: z.int().optional() }),
    run: recordOfficeDecline,
  });

  registerRecordAction(api, {
    collection: 'quotes',
    action: 'convert',
    summary: 'Raise the invoice of an accepted quote, once',
    roles: OFFICE_ROLES,
    body: z.object({ invoiceId: fields.id.optional() }),
    run: (transaction, quote, { invoiceId }) => createInvoiceFromQuote(transaction, quote, invoiceId),
  });
}
