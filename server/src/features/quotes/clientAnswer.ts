/** What a client's link shows and does. */
import { getQuoteContent } from '@soleboard/core/quotes/offer';
import { isExpired } from '@soleboard/core/quotes/quoteState';
import { ACCEPT_LABEL } from '@soleboard/core/quotes/wording';
import * as fields from '@soleboard/core/records/fields';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import * as z from 'zod';
import type { ClientLink } from '../../links/ClientLinks';
import { createOnlineEvidence, signerFormSchema } from '../../links/evidence';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { lockRecord } from '../../records/signRecord';
import { reopenUnstartedJob } from '../jobs/jobStatus';
import { applyAcceptance } from './acceptance';
import { appendEvent, findClientEmail, getQuoteParties, type Quote } from './quoteRecord';

export const acceptFormSchema = signerFormSchema.extend({
  /** Asked for only when the company holds no address for the client. */
  email: fields.allowBlank(fields.email),
  orderNumber: fields.shortText.default(''),
});

export type ClosedReason = 'accepted' | 'declined' | 'expired' | 'replaced' | 'withdrawn';

export interface OpenQuote {
  quote: Quote;
  content: QuoteContent;
}

/** Returns the quote if `link` can still be answered, or else why it cannot. */
export async function readLink(records: CompanyRecords, link: ClientLink): Promise<OpenQuote | ClosedReason> {
  const quote = await records.find('quotes', link.recordId);
  if (!quote || quote.voidedAt || link.state === 'revoked') return 'withdrawn';
  if (link.state === 'spent' && (quote.status === 'accepted' || quote.status === 'declined')) return quote.status;
  if (link.state !== 'open') return 'replaced';
  if (isExpired(quote, records.today)) return 'expired';
  return { quote, content: getQuoteContent(quote, await getQuoteParties(records, quote)) };
}

export async function recordOpening(transaction: RecordTransaction, link: ClientLink): Promise<void> {
  const quote = link.state === 'open' && (await transaction.get('quotes', link.recordId));
  if (!quote || quote.openedAt) return;
  const history = appendEvent(quote, 'opened', transaction.now);
  await transaction.update('quotes', quote.id, { openedAt: transaction.now, history });
}

export async function acceptOnline(
  transaction: RecordTransaction,
  { quote, content }: OpenQuote,
  form: z.output<typeof acceptFormSchema>,
  ipAddress: string,
): Promise<Quote> {
  const signing = { form, client: content.parties.client, ipAddress, declaration: ACCEPT_LABEL };
  const evidence = await createOnlineEvidence(transaction, content, signing);
  const sentTo = (await findClientEmail(transaction, quote)) ?? form.email;
  const acceptance = { evidence, content, orderNumber: form.orderNumber };
  await reopenUnstartedJob(transaction, quote.jobId);
  const patch = await applyAcceptance(transaction, { ...quote, sentTo }, acceptance);
  return lockRecord(transaction, 'quotes', quote, { ...patch, sentTo });
}
