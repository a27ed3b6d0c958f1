import type { FieldError } from '@soleboard/core/site/reports';
import type { User } from '../../auth/sessions';
import { createRuleError } from '../../http/errors';
import type { RecordTransaction } from '../../records/RecordTransaction';

/** Throws a 422 that names the field, unless `error` is null. */
export function assertNoFieldError(code: string, error: FieldError | null): void {
  if (error) throw createRuleError(code, error.message, { fields: { [error.field]: error.message } });
}

export function getWriter(transaction: RecordTransaction): User {
  if (!transaction.user) throw new Error('transaction.user is null in a hook that only user requests reach');
  return transaction.user;
}
