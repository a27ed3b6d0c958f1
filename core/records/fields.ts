/** Field schemas shared by forms and the server. Their messages are shown to users. */
import * as z from 'zod';
import { parsePostcode, parseTime } from '../rules/identifiers';
import { limits } from '../rules/limits';
import { formatPence, groupThousands } from '../rules/money';
import { MEDIA_KEY_PATTERN } from './mediaKeys';

/** PostgreSQL stores neither NUL nor an unpaired surrogate in `text` or `jsonb`. */
function isStorableText(value: string): boolean {
  return !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);
}

function createText(maxLength: number): z.ZodString {
  return z
    .string('Fill this in.')
    .max(maxLength, `Keep this to ${groupThousands(maxLength)} characters.`)
    .refine(isStorableText, 'This has a character that cannot be saved. Type it again.');
}

/** A string that `parse` converts to its canonical form; `message` is reported when `parse` returns null. */
export function createParsedText(parse: (text: string) => string | null, message: string): z.ZodString {
  return z
    .string(message)
    .overwrite((value) => parse(value) ?? value)
    .refine((value) => parse(value) !== null, message);
}

/** Makes `schema` optional: a missing value, null and blank text all become null. */
export function allowBlank<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema> | null, unknown> {
  const convertBlank = (value: unknown): unknown => (typeof value === 'string' && value.trim() === '' ? null : value);
  return z.preprocess(convertBlank, schema.nullable()).prefault(null);
}

export function hasMaxDecimals(value: number, decimalCount: number): boolean {
  return Number(value.toFixed(decimalCount)) === value;
}

export const id = z.guid('Choose one from the list.').toLowerCase();
export const shortText = createText(limits.shortTextLength).trim();
/** Not trimmed: terms and rescue plans are kept exactly as typed. */
export const longText = createText(limits.textLength);

export function requireText(message: string): z.ZodString {
  return shortText.min(1, message);
}

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
export const email = z.string(EMAIL_MESSAGE).trim().toLowerCase().max(254, EMAIL_MESSAGE).check(z.email(EMAIL_MESSAGE));
export const phone = shortText.regex(/^[+(]{0,2}(\d[\s().-]*){7,16}$/, 'Enter a phone number like 07700 900123.');
export const postcode = createParsedText(parsePostcode, 'Enter a full postcode, like LS6 2QF.');
export const time = createParsedText(parseTime, 'Enter a time like 07:30.');

const isInSupportedYears = (value: string): boolean => value >= '1900' && value < '2200';
export const date = z.iso.date('Choose a date.').refine(isInSupportedYears, 'Check the year.');
/** Normalised to UTC with milliseconds, so instants compare as strings. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: 'Choose a date and time.' })
  .refine(isInSupportedYears, 'Check the year.')
  .overwrite((value) => new Date(value).toISOString());

const AMOUNT_LIMIT_MESSAGE = `The most that can be entered is ${formatPence(limits.pence)}.`;
export const signedPence = z
  .int('Enter an amount in pounds and pence, like 1,200.50.')
  .min(-limits.pence, AMOUNT_LIMIT_MESSAGE)
  .max(limits.pence, AMOUNT_LIMIT_MESSAGE);
export const pence = signedPence.min(0, 'The amount cannot be negative.');

const PERCENT_MESSAGE = 'Enter a percentage from 0 to 100.';
export const percent = z
  .number(PERCENT_MESSAGE)
  .min(0, PERCENT_MESSAGE)
  .max(100, PERCENT_MESSAGE)
  .refine((value) => hasMaxDecimals(value, 2), 'Use two decimal places at most.');

export function createInteger(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${groupThousands(max)}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const mediaKey = z.string('Add the file.').regex(MEDIA_KEY_PATTERN, 'Add the file again.');
export const photoKeys = z.array(mediaKey).max(limits.photosPerRecord, `Add ${limits.photosPerRecord} photos at most.`);
