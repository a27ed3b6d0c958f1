import type { RecordOf } from '@soleboard/core/records/registry';
import { HOUR_MS } from '@soleboard/core/rules/calendar';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { getTable } from '../database/recordTable';
import { createRuleError } from '../http/errors';
import type { RecordTransaction } from '../records/RecordTransaction';
import { queueCompanyMail, type CompanyMail } from './companyMail';

export const HOURLY_MAIL_LIMIT = 200;

/**
 * Queues an e-mail that a user asked to send, unless the company's users have sent `HOURLY_MAIL_LIMIT` in the last hour.
 * The refusal is 422, because a device retries 429 and would hold up the writes queued behind it. Mail that follows
 * from a signature uses `queueCompanyMail`, so that the limit never refuses signed work.
 */
export async function queueRequestedMail(
  transaction: RecordTransaction,
  mail: CompanyMail,
): Promise<RecordOf<'messages'>> {
  const messages = getTable('messages');
  const windowStart = new Date(Date.parse(transaction.now) - HOUR_MS).toISOString();
  const recentCount = await transaction.executor.$count(
    messages,
    and(
      eq(messages.companyId, transaction.companyId),
      gt(messages.createdAt, windowStart),
      isNotNull(messages.createdBy),
    ),
  );
  if (recentCount >= HOURLY_MAIL_LIMIT) {
    const message = `Your company has sent ${HOURLY_MAIL_LIMIT} e-mails in the last hour, which is the limit. Try again later.`;
    throw createRuleError('mailLimit', message);
  }
  return queueCompanyMail(transaction, mail);
}
