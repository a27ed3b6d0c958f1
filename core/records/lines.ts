import * as z from 'zod';
import { limits } from '../rules/limits';
import { groupThousands } from '../rules/money';
import * as fields from './fields';

export const lineSchema = z.object({
  desc: fields.longText.trim().min(1, 'Say what this line is for.'),
  qty: z
    .number('Enter a quantity.')
    .positive('The quantity must be more than 0.')
    .max(limits.quantity, `The largest quantity is ${groupThousands(limits.quantity)}.`)
    .refine((value) => fields.hasMaxDecimals(value, 3), 'Use three decimal places at most.'),
  /** Negative for a discount. */
  unitPence: fields.signedPence,
  /** Shown after the quantity, for example `m²`. */
  unit: fields.shortText.optional(),
  vatRate: fields.percent.nullish(),
  isMaterials: z.boolean().optional(),
  /** The drawing this line was priced from. */
  drawingId: fields.id.nullish(),
});

export type Line = z.output<typeof lineSchema>;

/** Returns the fields in which a line's VAT and CIS treatment differs from its document's. */
export function pickLineTax({ vatRate, isMaterials }: Line): Pick<Line, 'vatRate' | 'isMaterials'> {
  return { ...(typeof vatRate === 'number' && { vatRate }), ...(isMaterials && { isMaterials }) };
}

/** Null outside the Construction Industry Scheme; 0 for gross payment status. */
export const cisRateSchema = fields.allowBlank(
  z.int().refine((rate) => [0, 20, 30].includes(rate), 'CIS is 20%, 30% or gross.'),
);

/** The fields that a quote passes to its invoice. They satisfy `PricedDocument`. */
export const pricedShape = {
  lines: z.array(lineSchema).max(limits.linesPerDocument, `Use ${limits.linesPerDocument} lines at most.`).default([]),
  vatRate: fields.percent.default(20),
  reverseCharge: z.boolean().default(false),
  cisRate: cisRateSchema,
};
