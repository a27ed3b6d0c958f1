import { getQuoteContent } from '@soleboard/core/quotes/offer';
import { describeHireForClient, describeTotal, formatQuoteNumber } from '@soleboard/core/quotes/wording';
import type { Evidence } from '@soleboard/core/records/evidence';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import { formatDate, formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { compact } from 'lodash-es';
import { getCompanyEmail, queueCompanyMail, type CompanyMail } from '../../mail/companyMail';
import { queueRequestedMail } from '../../mail/requestedMail';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { findClientEmail, getQuoteParties, type Quote } from './quoteRecord';

function describeQuote(content: QuoteContent): string {
  return joinParts([`quote ${formatQuoteNumber(content)}`, content.parties.job?.siteAddress], ' for ');
}

async function queueOfficeMail(
  transaction: RecordTransaction,
  quote: Quote,
  mail: Omit<CompanyMail, 'to'>,
): Promise<void> {
  const to = await getCompanyEmail(transaction);
  const action = { label: 'Open the quote', url: `${transaction.services.settings.publicUrl}/app/quotes/${quote.id}` };
  if (to) await queueCompanyMail(transaction, { ...mail, to, action, recordId: quote.id, jobId: quote.jobId });
}

export async function queueLinkMail(
  transaction: RecordTransaction,
  quote: Quote,
  { content, url, to, message }: { content: QuoteContent; url: string; to: string; message: string },
): Promise<void> {
  await queueRequestedMail(transaction, {
    to,
    recordId: quote.id,
    jobId: quote.jobId,
    subject: `Your ${describeQuote(content)}`,
    paragraphs: compact([
      message || 'Thank you for asking us to quote. You can see the details and accept it online.',
      `${joinParts([`The price is ${describeTotal(content.offer)}`, describeHireForClient(content)], '. ')}.`,
      quote.validUntil && `This quote is valid until ${formatDate(quote.validUntil)}.`,
    ]),
    action: { label: 'See your quote', url },
  });
}

export async function queueSignedCopies(
  transaction: RecordTransaction,
  quote: Quote,
  evidence: Evidence,
): Promise<void> {
  const { cancelUntil } = quote;
  const content = getQuoteContent(quote, await getQuoteParties(transaction, quote));
  const attachment = { collection: 'quotes', id: quote.id } as const;
  const summary = `${evidence.signerName} accepted ${describeQuote(content)} on ${formatInstant(evidence.signedAt, 'D MMM YYYY')}, at ${describeTotal(content.offer)}.`;
  await queueOfficeMail(transaction, quote, {
    subject: `Accepted: ${describeQuote(content)}`,
    paragraphs: compact([summary, evidence.earlyStart && 'They asked you to start within their 14 days to cancel.']),
    attachment,
  });

  const to = await findClientEmail(transaction, quote);
  if (!to) return;
  await queueCompanyMail(transaction, {
    to,
    recordId: quote.id,
    jobId: quote.jobId,
    subject: `Your signed copy of ${describeQuote(content)}`,
    paragraphs: compact([
      `Thank you. ${summary} Your copy is attached; please keep it.`,
      evidence.method === 'office' && 'Our office recorded this for you. If it is not right, tell us straight away.',
      cancelUntil &&
        `You can cancel until the end of ${formatDate(cancelUntil)}. The notice and form are in your copy.`,
    ]),
    attachment,
  });
}

export function queueDeclineNotice(
  transaction: RecordTransaction,
  quote: Quote,
  { content, reason }: { content: QuoteContent; reason: string },
): Promise<void> {
  return queueOfficeMail(transaction, quote, {
    subject: `Declined: ${describeQuote(content)}`,
    paragraphs: [
      `${content.parties.client?.name} declined ${describeQuote(content)}.`,
      reason ? `Their reason: ${reason}` : 'They gave no reason.',
    ],
  });
}
