/** Wire types shared by the server and the app. */
import type * as z from 'zod';
import type { BaseFields } from './definition';
import type { Collection, RecordOf } from './registry';

/** Response header holding the company's change counter after a write. */
export const REVISION_HEADER = 'x-sync-revision';
/** Response header holding the id of the commit that reached that revision. */
export const COMMIT_HEADER = 'x-sync-commit';
/** Request header holding the latest commit ids that the device has seen, separated by commas. */
export const KNOWN_COMMITS_HEADER = 'x-sync-known-commits';
export const IDEMPOTENCY_HEADER = 'idempotency-key';
/** Request header that changes only when the user sends a refused write again. */
export const ATTEMPT_HEADER = 'x-sync-attempt';
/** The error code of a request that names a commit which the database has lost. */
export const RESTORED_ERROR_CODE = 'databaseRestored';

export interface ErrorBody {
  code: string;
  message: string;
  /** Messages by dotted field path. */
  fields?: Record<string, string>;
  [detail: string]: unknown;
}

export interface SessionBody {
  token: string;
  /** Null until the person creates or joins a company. */
  user: RecordOf<'users'> | null;
}

export interface Change {
  collection: Collection;
  id: string;
  /** Null if the record was deleted or is no longer visible to the caller. */
  record: BaseFields | null;
}

export interface SyncPage {
  changes: Change[];
  /** The `since` value for the next request. */
  cursor: number;
  /** The company's latest commit. */
  commitId: string | null;
  hasMore: boolean;
  user: RecordOf<'users'>;
}

export interface ListPage<Item> {
  items: Item[];
  /** The `after` value for the next page, or null on the last. */
  next: string | null;
}

/** Returns the first message for each field path in `error`. */
export function getFieldMessages(error: z.ZodError): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const issue of error.issues) messages[issue.path.join('.')] ??= issue.message;
  return messages;
}
