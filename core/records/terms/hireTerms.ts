import * as z from 'zod';
import { jobReference, signedShape, type RecordDefinition } from '../definition';
import { evidenceSchema } from '../evidence';
import * as fields from '../fields';
import { OFFICE_ROLES } from '../roles';

export const TERMS_METHODS = ['online', 'device', 'paper'] as const;
export type TermsMethod = (typeof TERMS_METHODS)[number];

/** The label of the signing button, recorded in the evidence. */
export const TERMS_DECLARATION = 'Sign and agree to pay';

const MAX_CANCELLED_BOOKING_COUNT = 500;

const hireChargesSchema = z.object({
  includedWeeks: fields.createInteger(0, 520),
  /** Pence per week, before VAT. */
  weeklyHireRate: fields.pence,
  vatRate: fields.percent,
});
export type HireCharges = z.output<typeof hireChargesSchema>;

export const hireTermsDefinition = {
  label: 'hire agreement',
  input: z.object({
    jobId: fields.id,
    method: z.enum(TERMS_METHODS, 'Choose how the client will sign.').default('online'),
    templateName: fields.shortText.default(''),
    /** A copy of the template's wording. Left blank, the server fills in the template that suits the client. */
    termsText: fields.longText.default(''),
    /** A copy of the job's hire charges. Left blank, the server fills it in. */
    charges: fields.allowBlank(hireChargesSchema),
    /** Photos of the signed paper. */
    scanKeys: fields.photoKeys.default([]),
    scanPdfKey: fields.allowBlank(fields.mediaKey),
  }),
  managed: z.object({
    /** `parties` is set when the link is sent, so later changes to settings do not alter what the client sees. */
    ...signedShape,
    signUrl: fields.allowBlank(z.string()),
    sentAt: fields.allowBlank(fields.instant),
    sentTo: fields.allowBlank(fields.email),
    evidence: fields.allowBlank(evidenceSchema),
    /** The last day on which a private client may cancel. Null for a business client. */
    cancelUntil: fields.allowBlank(fields.date),
    cancelled: z.boolean().default(false),
    cancelledOn: fields.allowBlank(fields.date),
    cancelledBy: fields.allowBlank(fields.id),
    cancellationNote: z.string().default(''),
  }),
  readers: OFFICE_ROLES,
  writers: OFFICE_ROLES,
  references: { jobId: jobReference },
  signing: { signers: OFFICE_ROLES, isSignedBody: (body) => Boolean(body.signedAt) },
  archivesWithJob: true,
} satisfies RecordDefinition;

/** Fields of a sign request beside the record's own. */
export const termsSignerSchema = z.object({
  signerName: fields.shortText.default(''),
  signatureKey: fields.allowBlank(fields.mediaKey),
  earlyStart: z.boolean().default(false),
  /** The date written on the paper. It takes the place of `signedAt`. */
  signedOn: fields.allowBlank(fields.date),
});

/** Body of `POST /hire-terms/:id/send`. With `to`, the link is also e-mailed. */
export const sendTermsSchema = z.object({ to: fields.allowBlank(fields.email), message: fields.longText.default('') });

/** Body of `POST /hire-terms/:id/cancel`. */
export const cancelTermsSchema = z.object({
  /** The day on which the client gave notice. Defaults to today. */
  cancelledOn: fields.allowBlank(fields.date),
  note: fields.longText.default(''),
  /** Planned bookings of the job to cancel with it. */
  bookingIds: z.array(fields.id).max(MAX_CANCELLED_BOOKING_COUNT).default([]),
});
