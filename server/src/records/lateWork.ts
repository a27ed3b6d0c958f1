import * as fields from '@soleboard/core/records/fields';
import type { Collection, RecordOf } from '@soleboard/core/records/registry';
import { createDeactivatedError } from '../auth/authentication';
import type { User } from '../auth/sessions';
import type { Body } from './behaviour';
import type { RecordTransaction } from './RecordTransaction';
import type { RecordAddress } from './references';
import { saveRecord } from './saveRecord';

/** Throws 401 if `user` was deactivated at or before `instant`. */
export function assertActiveAt(user: User, instant: string): void {
  if (!user.active && !(user.deactivatedAt && instant < user.deactivatedAt)) throw createDeactivatedError();
}

/** Saves a record whose definition has `isWarning`. An edit of a stored one follows the usual rules. */
export async function saveWarning(
  transaction: RecordTransaction,
  user: User,
  request: RecordAddress & { body: Body },
): Promise<RecordOf<Collection>> {
  const isNew = !(await transaction.find(request.collection, request.id));
  const raisedAt = isNew ? fields.instant.safeParse(request.body.date).data : undefined;
  assertActiveAt(user, raisedAt ?? transaction.now);
  return saveRecord(transaction, { user, includesFormerJobs: isNew }, request);
}
