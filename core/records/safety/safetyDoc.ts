import * as z from 'zod';
import { jobReference, signedShape, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES } from '../roles';

export const SAFETY_KINDS = [
  'rams',
  'powra',
  'toolbox',
  'safeStart',
  'accident',
  'nearMiss',
  'defect',
  'loler',
  'harness',
] as const;
export type SafetyKind = (typeof SAFETY_KINDS)[number];

export const MAX_SIGNATURE_COUNT = 100;
const MAX_DATA_DEPTH = 10;

function isStorableJson(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return fields.longText.safeParse(value).success;
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth < MAX_DATA_DEPTH &&
    Object.entries(value)
      .flat()
      .every((child) => isStorableJson(child, depth + 1))
  );
}

/** Answers by question key. `core/safety` checks them against the kind's questions at signing. */
const answersSchema = z
  .record(z.string(), z.unknown())
  .refine((value) => isStorableJson(value, 0), 'An answer is too long or has a character that cannot be saved.');

/** One entry of a sign request's `signatures`. `userId` is null for a visitor. */
export const drawnSignatureSchema = z.object({
  userId: fields.allowBlank(fields.id),
  name: fields.requireText('Enter the name of the person signing.'),
  imageKey: fields.mediaKey,
});
export type DrawnSignature = z.output<typeof drawnSignatureSchema>;

export const safetyDocDefinition = {
  label: 'safety document',
  input: z.object({
    kind: z.enum(SAFETY_KINDS, 'Choose a type of safety document.'),
    jobId: fields.allowBlank(fields.id),
    equipmentItemId: fields.allowBlank(fields.id),
    data: answersSchema.default({}),
    /** The signers' names. Names sent without drawn signatures record a document that was signed on paper. */
    signedBy: z.array(drawnSignatureSchema.shape.name).max(MAX_SIGNATURE_COUNT).default([]),
  }),
  managed: z.object({
    ...signedShape,
    /** Assigned at signing, in one series for each kind. */
    number: fields.allowBlank(z.int()),
    /** `imageKey` is null for a signature on paper. */
    signatures: z
      .array(drawnSignatureSchema.extend({ imageKey: fields.mediaKey.nullable(), signedAt: fields.instant }))
      .default([]),
    /** The review or close-out added after signing. */
    followUp: fields.allowBlank(z.object({ data: answersSchema, name: z.string(), recordedAt: fields.instant })),
    /** The PDFs stored before later signatures or the follow-up were added, oldest first. */
    earlierPdfKeys: z.array(fields.mediaKey).default([]),
    /** Set on a version that was signed offline after another device had signed the same draft with other text. */
    variantOfId: fields.allowBlank(fields.id),
  }),
  readers: ALL_ROLES,
  writers: ALL_ROLES,
  references: { jobId: jobReference, equipmentItemId: { collection: 'equipmentItems', onDelete: 'cascade' } },
  signing: { signers: ALL_ROLES, isSignedBody: (body) => Array.isArray(body.signedBy) && body.signedBy.length > 0 },
  isConfidential: (record) => record.kind === 'accident',
  archivesWithJob: true,
} satisfies RecordDefinition;
