import * as z from 'zod';
import { signedShape, type RecordDefinition } from '../definition';
import { evidenceSchema } from '../evidence';
import * as fields from '../fields';
import { ALL_ROLES, type Role } from '../roles';
import { checklistSchema } from './checklistItem';
import { loadClassSchema, scaffoldReference, scaffoldSnapshotSchema } from './scaffold';

export const MAX_LOADED_LIFT_COUNT = 50;
export const HANDOVER_ROLES: readonly Role[] = ['owner', 'manager', 'lead'];

/** Every stored handover is signed by the contractor. The client signs with it, or later through a link. */
export const handoverDefinition = {
  label: 'handover certificate',
  input: z.object({
    scaffoldId: fields.id,
    items: checklistSchema
      .refine((items) => items.every((item) => item.ok), 'Tick every check. Put right anything that fails first.')
      .default([]),
    loadClass: loadClassSchema,
    /** How many lifts may carry the class's full load at once. */
    loadedLiftCount: fields.createInteger(1, MAX_LOADED_LIFT_COUNT).default(1),
    designBasis: fields.shortText.default(''),
    ties: fields.shortText.default(''),
    allowsSheeting: z.boolean().default(false),
    restrictions: fields.longText.trim().default(''),
    /** Who inspects every seven days. Null if the client arranges it. */
    inspectorId: fields.allowBlank(fields.id),
    photoKeys: fields.photoKeys.default([]),
    signature: fields.mediaKey,
    clientName: fields.shortText.default(''),
    clientSignature: fields.allowBlank(fields.mediaKey),
    tagFitted: z.boolean().default(false),
  }),
  managed: z.object({
    ...signedShape,
    jobId: fields.allowBlank(fields.id),
    scaffold: fields.allowBlank(scaffoldSnapshotSchema),
    signerName: z.string().default(''),
    signerPosition: z.string().default(''),
    inspectorName: z.string().default(''),
    clientSignedAt: fields.allowBlank(fields.instant),
    /** Set when the client signs through a link. */
    clientEvidence: fields.allowBlank(evidenceSchema),
    /** The open link through which the client can countersign. */
    countersignUrl: fields.allowBlank(z.string()),
    /** The certificate as it was stored before the client countersigned. */
    originalPdfKey: fields.allowBlank(fields.mediaKey),
  }),
  readers: ALL_ROLES,
  writers: HANDOVER_ROLES,
  references: { scaffoldId: scaffoldReference },
  signing: { signers: HANDOVER_ROLES, isSignedBody: () => true },
  archivesWithJob: true,
} satisfies RecordDefinition;
