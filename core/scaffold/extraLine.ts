import * as z from 'zod';
import * as fields from '../records/fields';
import { createNumber } from './numberFields';
import { RANGES } from './options';

/** A line that is added to the load list by hand. */
export const extraLineSchema = z.object({
  code: fields.shortText.max(30, 'Keep this to 30 characters.').default(''),
  name: fields.requireText('Say what to load.'),
  qty: createNumber(RANGES.extraQuantity).default(1),
  unitWeightKg: createNumber(RANGES.extraWeight).default(0),
});
export type ExtraLine = z.output<typeof extraLineSchema>;
