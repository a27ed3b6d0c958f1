import * as z from 'zod';
import { jobReference, signedShape, type RecordDefinition } from '../definition';
import { drawingDefinition } from '../drawings/drawing';
import { evidenceSchema } from '../evidence';
import * as fields from '../fields';
import { pricedShape } from '../lines';
import { partiesSchema } from '../parties';
import { OFFICE_ROLES } from '../roles';

export const MAX_INCLUDED_WEEKS = 520;
const MAX_DRAWING_COUNT = 12;
const { name, type, system, params } = drawingDefinition.input.shape;

/** A drawing as it stood when it was priced. The client's page and the PDF show this copy. */
export const quotedDrawingSchema = z.object({ id: fields.id, name, type, system, params });
export type QuotedDrawing = z.output<typeof quotedDrawingSchema>;

/** Everything that the contractor offers. Changing any of it on a sent quote makes a revision. */
export const offerSchema = z.object({
  jobId: fields.id,
  summary: fields.longText.default(''),
  ...pricedShape,
  includedWeeks: fields.createInteger(0, MAX_INCLUDED_WEEKS).default(0),
  /** Pence per week, before VAT. Derived from `extraHirePercent` when that is set. */
  weeklyHireRate: fields.pence.default(0),
  extraHirePercent: fields.allowBlank(fields.percent),
  validUntil: fields.allowBlank(fields.date),
  termsText: fields.longText.default(''),
  photoKeys: fields.photoKeys.default([]),
  /** Captions by media key. */
  photoCaptions: z.record(fields.mediaKey, fields.shortText).default({}),
  drawings: z
    .array(quotedDrawingSchema)
    .max(MAX_DRAWING_COUNT, `Put ${MAX_DRAWING_COUNT} drawings at most on one quote.`)
    .default([]),
});
export type Offer = z.output<typeof offerSchema>;

const eventSchema = z.object({
  kind: z.enum([
    'priced',
    'emailed',
    'whatsApp',
    'shared',
    'opened',
    'revised',
    'restored',
    'accepted',
    'signedLate',
    'declined',
    'invoiced',
    'invoiceDeleted',
  ]),
  at: fields.instant,
  detail: z.string(),
});
export type QuoteEvent = z.output<typeof eventSchema>;

/** Everything that the client is shown. Its hash is in the evidence of acceptance. */
const contentSchema = z.object({
  number: z.int().nullable(),
  revision: z.int(),
  issuedOn: fields.date,
  parties: partiesSchema,
  offer: offerSchema,
});
export type QuoteContent = z.output<typeof contentSchema>;

/** A device signature that arrived after the quote was accepted another way, with the version that was signed. */
const lateSignatureSchema = z.object({
  evidence: evidenceSchema,
  content: contentSchema,
  orderNumber: fields.shortText.optional(),
  pdfKey: fields.mediaKey.nullable(),
});
export type LateSignature = z.output<typeof lateSignatureSchema>;

export const quoteDefinition = {
  label: 'quote',
  input: offerSchema,
  managed: z.object({
    /** `parties` is set when the quote is sent, so later changes to settings do not alter it. */
    ...signedShape,
    number: fields.allowBlank(z.int()),
    revision: z.int().default(1),
    status: z.enum(['draft', 'sent', 'accepted', 'declined']).default('draft'),
    totalPence: z.int().default(0),
    acceptToken: fields.allowBlank(z.string()),
    acceptUrl: fields.allowBlank(z.string()),
    sentAt: fields.allowBlank(fields.instant),
    /** The address that the link was last e-mailed to. */
    sentTo: fields.allowBlank(fields.email),
    openedAt: fields.allowBlank(fields.instant),
    acceptedAt: fields.allowBlank(fields.instant),
    acceptance: fields.allowBlank(evidenceSchema),
    /** The last day on which a private client may cancel. Null for a business client. */
    cancelUntil: fields.allowBlank(fields.date),
    /** The client's purchase order number, given on acceptance and copied to the invoice. */
    orderNumber: fields.shortText.default(''),
    /** Equal to `pdfKey`. */
    signedPdfKey: fields.allowBlank(fields.mediaKey),
    lateSignatures: z.array(lateSignatureSchema).default([]),
    invoiceId: fields.allowBlank(fields.id),
    /** Oldest first. */
    history: z.array(eventSchema).default([]),
  }),
  readers: OFFICE_ROLES,
  writers: OFFICE_ROLES,
  references: { jobId: jobReference },
  signing: { signers: OFFICE_ROLES },
} satisfies RecordDefinition;
