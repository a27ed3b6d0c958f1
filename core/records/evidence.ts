import * as z from 'zod';
import * as fields from './fields';

/** `paper` and `office` are entered afterwards, so only the date of their `signedAt` is meaningful. */
const SIGNING_METHODS = ['online', 'device', 'paper', 'office'] as const;
export type SigningMethod = (typeof SIGNING_METHODS)[number];

/** Who agreed to a document, when, how, and to exactly what. Only the server writes it. */
export const evidenceSchema = z.object({
  method: z.enum(SIGNING_METHODS),
  signerName: z.string(),
  signatureKey: fields.mediaKey.nullable(),
  signedAt: fields.instant,
  /** The server's clock on receipt. */
  receivedAt: fields.instant,
  ipAddress: z.string(),
  /** See `hashContent`. */
  contentHash: z.string(),
  /** The button label or statement that the signer agreed to. */
  declaration: z.string(),
  /** True if a private client asked for work to start within the cancellation period. */
  earlyStart: z.boolean(),
  /** Name of the team member who held the device or entered the agreement. */
  recordedBy: z.string().nullable(),
  /** How an `office` agreement was reached, for example a purchase order number. */
  note: z.string(),
});

export type Evidence = z.output<typeof evidenceSchema>;
