import * as z from 'zod';
import { signedShape, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, type Role } from '../roles';
import { checklistSchema } from './checklistItem';
import { scaffoldReference, scaffoldSnapshotSchema } from './scaffold';

export const INSPECTING_ROLES: readonly Role[] = ['owner', 'manager', 'inspector'];

export const INSPECTION_REASONS = ['weekly', 'firstUse', 'alteration', 'weather', 'incident', 'repair'] as const;
export type InspectionReason = (typeof INSPECTION_REASONS)[number];

/** Every stored inspection is signed. An unfinished one is a draft on the inspector's device. */
export const inspectionDefinition = {
  label: 'inspection',
  input: z.object({
    scaffoldId: fields.id,
    /** The signer, unless the office enters a report for someone else. */
    inspectorId: fields.allowBlank(fields.id),
    inspectorPosition: fields.shortText.default(''),
    /** When it was carried out. The server caps it at the time of receipt. */
    date: fields.instant,
    reason: z.enum(INSPECTION_REASONS, 'Choose why you are inspecting.').default('weekly'),
    items: checklistSchema.default([]),
    photoKeys: fields.photoKeys.default([]),
    actionTaken: fields.longText.trim().default(''),
    actionNeeded: fields.longText.trim().default(''),
    result: z.enum(['safe', 'unsafe'], 'Choose safe or unsafe.'),
    /** Required when `result` is safe and a defect is open. */
    safeExplanation: fields.longText.trim().default(''),
    signature: fields.mediaKey,
  }),
  managed: z.object({
    ...signedShape,
    jobId: fields.allowBlank(fields.id),
    scaffold: fields.allowBlank(scaffoldSnapshotSchema),
    inspectorName: z.string().default(''),
  }),
  readers: ALL_ROLES,
  writers: INSPECTING_ROLES,
  references: { scaffoldId: scaffoldReference },
  signing: { signers: INSPECTING_ROLES, isSignedBody: () => true },
  archivesWithJob: true,
} satisfies RecordDefinition;
