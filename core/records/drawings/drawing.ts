import * as z from 'zod';
import type { CheckOutcome } from '../../scaffold/model';
import { RANGES } from '../../scaffold/options';
import { extraLineSchema } from '../../scaffold/extraLine';
import { jobReference, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OFFICE_ROLES, type Role } from '../roles';

const MAX_EXTRA_LINE_COUNT = 100;
export const MAX_NAME_LENGTH = 80;

/** Roles that may tick lines off a load list. */
export const LOADER_ROLES: readonly Role[] = [...OFFICE_ROLES, 'lead'];

/** What the A3 sheet draws. Changing any of it after a final is issued starts the next revision. */
export const drawingContentSchema = z.object({
  name: fields.shortText.max(MAX_NAME_LENGTH, `Keep this to ${MAX_NAME_LENGTH} characters.`).default(''),
  type: z.enum(['independent', 'birdcage', 'liftShaft', 'tower', 'platformOnPlant'], 'Choose a type of scaffold.'),
  system: z.enum(['tube', 'layher'], 'Choose a system.').default('tube'),
  /** Validated by `buildScaffold`, because the rules depend on `type` and `system`. */
  params: z.record(z.string(), z.unknown(), 'Check the drawing’s sizes.').default({}),
});
export type DrawingContent = z.output<typeof drawingContentSchema>;

const issuedFinalSchema = z.object({
  revision: z.string(),
  pdfKey: fields.mediaKey,
  issuedAt: fields.instant,
  issuedByName: z.string(),
  content: drawingContentSchema,
  /** Set if the current rules may give other parts or results for `content` than the PDF shows. */
  isOutdated: z.boolean().optional(),
});
export type IssuedFinal = z.output<typeof issuedFinalSchema>;

const checkResultSchema = z.object({
  rule: z.string(),
  pass: z.boolean(),
  message: z.string(),
  outcome: z.custom<CheckOutcome>(),
  /** The `RULES_VERSION` that gave the result. Version 1 did not store it. */
  rulesVersion: z.int().optional(),
});

/** A tick holds the quantity loaded, so a line whose quantity later grows no longer counts as loaded. 0 removes the tick. */
const loadTickSchema = z.object({ key: z.string(), qty: z.int().min(0) });
export type LoadTick = z.output<typeof loadTickSchema>;

export const loadTicksSchema = z.object({ ticks: z.array(loadTickSchema).max(1000) });

export const drawingDefinition = {
  label: 'drawing',
  input: z.object({
    jobId: fields.id,
    ...drawingContentSchema.shape,
    sparesPercent: fields.createInteger(RANGES.sparesPercent.min, RANGES.sparesPercent.max).default(0),
    extraLines: z
      .array(extraLineSchema)
      .max(MAX_EXTRA_LINE_COUNT, `Add ${MAX_EXTRA_LINE_COUNT} lines at most.`)
      .default([]),
  }),
  managed: z.object({
    /** Counts from 1 within the job. */
    number: fields.allowBlank(z.int()),
    revision: z.string().default('A'),
    checkResults: z.array(checkResultSchema).default([]),
    /** The parts drawn, without spares or extra lines. */
    loadList: z.array(z.object({ code: z.string(), name: z.string(), qty: z.int() })).default([]),
    loadTicks: z.array(loadTickSchema).default([]),
    /** The final PDF of the current revision, or null while it is a draft. */
    pdfKey: fields.allowBlank(fields.mediaKey),
    /** Oldest first. */
    finals: z.array(issuedFinalSchema).default([]),
  }),
  readers: ALL_ROLES,
  writers: OFFICE_ROLES,
  references: { jobId: jobReference },
  archivesWithJob: true,
} satisfies RecordDefinition;
