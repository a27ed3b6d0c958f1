import * as z from 'zod';
import * as fields from '../records/fields';
import { formatMetres } from './format';
import type { Range } from './options';

/** A smaller non-zero length is taken to be metres sent as millimetres, and is refused. */
const MIN_NON_ZERO_LENGTH = 20;

function createLength({ min, max }: Range): z.ZodNumber {
  const message = `Enter a size from ${formatMetres(min)} to ${formatMetres(max)}.`;
  const schema = z.int(message).min(min, message).max(max, message);
  if (min > 0) return schema;
  return schema.refine(
    (length) => length === 0 || length < min || Math.abs(length) >= MIN_NON_ZERO_LENGTH,
    `Enter 0, or at least ${MIN_NON_ZERO_LENGTH} mm.`,
  );
}

export function createNumber(range: Range): z.ZodNumber {
  const { min, max, unit } = range;
  if (unit === 'count') return fields.createInteger(min, max);
  if (unit === 'mm') return createLength(range);
  const message = `Enter a number from ${min} to ${max}${unit === 'ratio' ? '' : ` ${unit}`}.`;
  return z.number(message).min(min, message).max(max, message);
}
