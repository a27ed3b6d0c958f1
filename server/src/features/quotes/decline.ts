import type { Decline } from '@soleboard/core/quotes/decline';
import { joinParts } from '@soleboard/core/rules/text';
import { createLockedError, createRuleError } from '../../http/errors';
import type { RecordTransaction } from '../../records/RecordTransaction';
import type { OpenQuote } from './clientAnswer';
import { queueDeclineNotice } from './mail';
import { appendEvent, quoteLinks, type Quote } from './quoteRecord';

async function markDeclined(transaction: RecordTransaction, quote: Quote, detail: string): Promise<void> {
  await quoteLinks.close(transaction, quote.id, 'spent');
  const history = appendEvent(quote, 'declined', transaction.now, detail);
  await transaction.update('quotes', quote.id, { status: 'declined', history });
}

export async function declineOnline(
  transaction: RecordTransaction,
  { quote, content }: OpenQuote,
  decline: Decline,
): Promise<void> {
  const reason = joinParts([decline.reason, decline.comment], '. ');
  await queueDeclineNotice(transaction, quote, { content, reason });
  await markDeclined(transaction, quote, reason);
}

/** `revision` is the one that the user saw, so that a request queued offline cannot decline a later one. */
export async function recordOfficeDecline(
  transaction: RecordTransaction,
  quote: Quote,
  { reason, comment, revision = quote.revision }: Decline & { revision?: number },
): Promise<void> {
  if (quote.signedAt) throw createLockedError('quote');
  if (revision !== quote.revision) {
    throw createRuleError('revised', 'This quote has been revised since. Check it before you mark it as declined.');
  }
  if (quote.status === 'declined') return;
  await markDeclined(transaction, quote, joinParts([reason, comment, `Recorded by ${transaction.user?.name}`]));
}
