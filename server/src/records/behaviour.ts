import type { Collection, InputOf, RecordOf } from '@soleboard/core/records/registry';
import type { DocumentRequest } from '@soleboard/documents/registry';
import type { SQL } from 'drizzle-orm';
import type { Services } from '../services';
import type { CompanyRecords } from './CompanyRecords';
import type { RecordTransaction } from './RecordTransaction';
import type { Viewer } from './visibility';

export type Body = Record<string, unknown>;
export type Patch<Name extends Collection> = Partial<RecordOf<Name>>;

export interface Write<Name extends Collection> {
  id: string;
  /** The stored input fields with the request's merged over them, validated. */
  input: InputOf<Name>;
  previous: RecordOf<Name> | null;
  /** The raw request body. Use it to tell a sent field from a default. */
  body: Body;
  /** True when the write is the first step of signing. */
  isSigning: boolean;
}

export interface SigningRequest {
  body: Body;
  /** The device's signing time, capped at the server's clock. */
  signedAt: string;
  ipAddress: string;
}

export interface RecordChange<Name extends Collection> {
  /** Null on insert and restore. */
  previous: RecordOf<Name> | null;
  /** Null on delete. */
  current: RecordOf<Name> | null;
}

/** A document to render, or one whose bytes are already stored under `mediaKey`. */
export type DocumentSource = DocumentRequest | { filename: string; mediaKey: string };

/** The server-side rules of one collection. Every member is optional; a hook refuses by throwing an `ApiError`. */
export interface RecordBehaviour<Name extends Collection> {
  /** Validates a `PUT` or sign request and returns derived fields to store with it. */
  prepareWrite?(transaction: RecordTransaction, write: Write<Name>): Promise<Patch<Name> | void>;
  /** Returns the body to use for a sign request. It runs before the body's references are restored or created. */
  resolveSigningBody?(transaction: RecordTransaction, body: Body): Promise<Body>;
  /** Checks that `record` is complete and returns fields to store as it locks. */
  prepareSigning?(
    transaction: RecordTransaction,
    record: RecordOf<Name>,
    request: SigningRequest,
  ): Promise<Patch<Name> | void>;
  /** Handles a sign request for a record that is already locked. Without it, the request gets 423. */
  handleRepeatSigning?(transaction: RecordTransaction, record: RecordOf<Name>, request: SigningRequest): Promise<void>;
  /** Runs before `record` is deleted, directly or by cascade. */
  prepareDelete?(transaction: RecordTransaction, record: RecordOf<Name>): Promise<void>;
  /** Runs in place of a delete that signed or restricting dependents prevent. Without it, the request gets 422. */
  handleBlockedDelete?(transaction: RecordTransaction, record: RecordOf<Name>): Promise<void>;
  /** Runs after every insert, update and delete, including the server's own. */
  handleChange?(transaction: RecordTransaction, change: RecordChange<Name>): Promise<void>;
  /** For ids derived from a natural key: true if `body` creates `deleted` anew. Any other write to it gets 409. */
  canRecreate?(transaction: RecordTransaction, deleted: RecordOf<Name>, body: Body): Promise<boolean>;
  /** Set on a deleted record when late signed work restores it. */
  restoredFields?: Patch<Name>;
  /** Replaces the default row filter for site roles, which is `buildJobScope` on `jobId`. */
  buildSiteFilter?(viewer: Viewer): SQL | undefined;
  /** With `archivesWithJob`, matches the rows that stay on devices while their job is archived. */
  buildArchiveExemption?(): SQL | undefined;
  /** Runs before `buildDocument` for `GET /pdf` only. It is outside any transaction, so it may render and store a PDF. */
  prepareDocument?(
    records: CompanyRecords,
    record: RecordOf<Name>,
    request: { viewer: Viewer; query: Record<string, string> },
  ): Promise<void>;
  /** Enables `GET /pdf` and `POST /email`. A signed record's document is rendered once and stored, without a `viewer`. */
  buildDocument?(
    records: CompanyRecords,
    record: RecordOf<Name>,
    query: Record<string, string>,
    viewer?: Viewer,
  ): Promise<DocumentSource>;
}

/** Returns every feature's behaviour for `collection`, in feature order. */
export function listBehaviours<Name extends Collection>(services: Services, collection: Name): RecordBehaviour<Name>[] {
  return services.features.flatMap((feature) => {
    const behaviour: RecordBehaviour<Name> | undefined = feature.behaviours?.[collection];
    return behaviour ? [behaviour] : [];
  });
}
