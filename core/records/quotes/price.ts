import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { OFFICE_ROLES, OWNER_ROLES } from '../roles';

export const PRICE_UNITS = ['squareMetre', 'cubicMetre', 'metreLift', 'item', 'hour', 'week'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export const SCAFFOLD_USES = ['independent', 'birdcage', 'tower', 'liftShaft', 'platformOnPlant'] as const;
export const EXTRA_USES = [
  'boards',
  'netting',
  'sheeting',
  'brickGuards',
  'pavementLift',
  'stairs',
  'brackets',
  'roofCatch',
  'ladders',
  'ties',
] as const;
export const PRICE_USES = [...SCAFFOLD_USES, ...EXTRA_USES] as const;
export type PriceUse = (typeof PRICE_USES)[number];

/** One of the company's rates, before VAT. */
export const priceDefinition = {
  label: 'rate',
  input: z.object({
    name: fields.requireText('Say what this rate is for.'),
    unit: z.enum(PRICE_UNITS, 'Choose how this is charged.').default('item'),
    unitPence: fields.pence,
    /** Replaces `unitPence` when the rate prices a Layher drawing. */
    layherUnitPence: fields.allowBlank(fields.pence),
    /** What this rate prices on a drawing. Each use belongs to one rate at most. */
    uses: z.array(z.enum(PRICE_USES)).max(PRICE_USES.length).default([]),
  }),
  managed: z.object({}),
  readers: OFFICE_ROLES,
  writers: OWNER_ROLES,
} satisfies RecordDefinition;
