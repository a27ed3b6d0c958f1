import * as z from 'zod';
import * as fields from './fields';
import { partiesSchema } from './parties';
import type { Role } from './roles';

export interface Reference {
  /** Name of the referenced collection. */
  collection: string;
  /** What deleting the referenced record does to this one. */
  onDelete: 'cascade' | 'restrict' | 'setNull';
}

export interface SigningPolicy {
  signers: readonly Role[];
  /** True if a `PUT` with this body is already a signed record, and so locks like `POST /sign`. */
  isSignedBody?: (body: Record<string, unknown>) => boolean;
}

/** Declares one collection. Tables, routes, sync, permissions and the device store are derived from it. */
export interface RecordDefinition {
  /** Singular noun for user-facing messages. */
  label: string;
  /** Fields that a writer may set. */
  input: z.ZodObject;
  /** Fields that only the server sets. Each has a default. Includes `signedShape` if `signing` is set. */
  managed: z.ZodObject;
  /** Site roles are further limited to the jobs they are booked on, if the record has a `jobId`. */
  readers: readonly Role[];
  writers: readonly Role[];
  /** Fields omitted from responses to site roles and ignored in their writes. */
  officeFields?: readonly string[];
  /** The field that holds the id of the user whom the record is about. That user may read its `officeFields`. */
  subjectField?: string;
  /** Foreign keys, by field name. */
  references?: Record<string, Reference>;
  signing?: SigningPolicy;
  /**
   * Marks an unsigned safety warning, which has a `date` and `voidShape`. Like signed work, it is voided instead of
   * deleted, and is accepted from someone since taken off the job or deactivated.
   */
  isWarning?: boolean;
  /** A new record is accepted from someone since taken off the job, whose device may have queued it. */
  acceptsLateCreation?: boolean;
  /** True for a record whose PDF must not be addressed to the job's client by default. */
  isConfidential?: (record: Record<string, unknown>) => boolean;
  /** Left out of sync while the job is closed with no scaffold standing; fetched when the job is opened. */
  archivesWithJob?: boolean;
}

/** Server-set fields of every record. */
export const baseShape = {
  id: fields.id,
  companyId: fields.id,
  /** The company's change counter at this record's last write. */
  syncRevision: z.int(),
  createdAt: fields.instant,
  updatedAt: fields.instant,
  createdBy: fields.id.nullable(),
};

/** Server-set fields of a record that can be voided. */
export const voidShape = {
  voidedAt: fields.allowBlank(fields.instant),
  voidedBy: fields.allowBlank(fields.id),
  voidReason: fields.allowBlank(fields.longText),
};

/** Server-set fields of a record that can be signed. The record is locked once `signedAt` is set. */
export const signedShape = {
  signedAt: fields.allowBlank(fields.instant),
  parties: fields.allowBlank(partiesSchema),
  pdfKey: fields.allowBlank(fields.mediaKey),
  ...voidShape,
};

export type BaseFields = z.output<z.ZodObject<typeof baseShape>>;
export type VoidFields = z.output<z.ZodObject<typeof voidShape>>;
export type SignedFields = z.output<z.ZodObject<typeof signedShape>>;

export const jobReference: Reference = { collection: 'jobs', onDelete: 'cascade' };

export const voidSchema = z.object({ reason: fields.longText.trim().min(1, 'Say why this is being voided.') });

export function isSigned<Value extends object>(record: Value): record is Value & SignedFields & { signedAt: string } {
  return 'signedAt' in record && Boolean(record.signedAt);
}

export function isVoided(record: object): boolean {
  return 'voidedAt' in record && Boolean(record.voidedAt);
}

/** Returns `record.jobId`, or null for a record that belongs to no job. */
export function getJobId(record: object): string | null {
  return 'jobId' in record && typeof record.jobId === 'string' ? record.jobId : null;
}
