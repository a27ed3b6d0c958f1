import * as z from 'zod';
import { jobReference, type RecordDefinition, type Reference } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES } from '../roles';

export const scaffoldStatusSchema = z.enum(['building', 'handedOver', 'unsafe', 'struck'], 'Choose a status.');
export type ScaffoldStatus = z.output<typeof scaffoldStatusSchema>;

export const loadClassSchema = fields.createInteger(1, 6);
export const scaffoldReference: Reference = { collection: 'scaffolds', onDelete: 'cascade' };

/** A scaffold as a signed document prints it, unaffected by later edits. */
export const scaffoldSnapshotSchema = z.object({ description: z.string(), tagCode: z.string(), loadClass: z.int() });

export const scaffoldDefinition = {
  label: 'scaffold',
  input: z.object({
    jobId: fields.id,
    /** Unique across all companies, ignoring case and separators. The server generates one if it is empty. */
    tagCode: fields.shortText
      .regex(/^([a-z0-9][\w -]{0,63})?$/i, 'Use up to 64 letters, digits and hyphens for a tag code.')
      .default(''),
    description: fields.requireText('Say which scaffold this is.'),
    loadClass: loadClassSchema.default(3),
    drawingId: fields.allowBlank(fields.id),
    /** Set by the first handover certificate, or entered for a scaffold that was already standing. */
    handedOverAt: fields.allowBlank(fields.instant),
    /** The last inspection that the scaffold passed before this record was created. */
    priorInspectionDate: fields.allowBlank(fields.date),
    tagFitted: z.boolean().default(false),
    struckAt: fields.allowBlank(fields.instant),
  }),
  managed: z.object({
    /** Derived by `deriveTag`. A `status` in a request is translated into the fields that it is derived from. */
    status: scaffoldStatusSchema.default('building'),
    /** Stays true if the handover is later withdrawn. */
    wasHandedOver: z.boolean().default(false),
    /** When a request last set `status` to unsafe. Each change adds an alteration of that kind. */
    markedUnsafeAt: fields.allowBlank(fields.instant),
    /** The job's alter and dismantle bookings, copied here for readers who are not in their gangs. */
    plannedAlterations: z
      .array(z.object({ id: z.string(), date: z.string(), doneAt: z.string().optional() }))
      .default([]),
  }),
  readers: ALL_ROLES,
  writers: ALL_ROLES,
  references: { jobId: jobReference, drawingId: { collection: 'drawings', onDelete: 'setNull' } },
} satisfies RecordDefinition;
