import * as z from 'zod';
import * as fields from '../fields';

const MAX_OVERRIDE_COUNT = 500;
const MAX_CODE_LENGTH = 16;
const WEIGHT_MESSAGE = 'Enter a weight above 0 and up to 200 kg.';

/** A company's own number or weight for a Layher part. Null keeps the catalogue's. */
export const partOverrideSchema = z.object({
  catalogueCode: z.string().regex(/^\d{4}\.\d{3}$/, 'Choose a Layher part from the list.'),
  code: fields.allowBlank(fields.shortText.max(MAX_CODE_LENGTH, `Keep this to ${MAX_CODE_LENGTH} characters.`)),
  weightKg: fields.allowBlank(z.number(WEIGHT_MESSAGE).positive(WEIGHT_MESSAGE).max(200, WEIGHT_MESSAGE)),
});
export type PartOverride = z.output<typeof partOverrideSchema>;

export const partOverridesSchema = z
  .array(partOverrideSchema)
  .max(MAX_OVERRIDE_COUNT)
  .refine(
    (overrides) => new Set(overrides.map((override) => override.catalogueCode)).size === overrides.length,
    'List each part once.',
  )
  .default([]);
