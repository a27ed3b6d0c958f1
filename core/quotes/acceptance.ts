import * as z from 'zod';
import * as fields from '../records/fields';
import { getLondonDate, getLondonInstant } from '../rules/calendar';

const signerShape = {
  signerName: fields.requireText('Enter the name of the person who is accepting.'),
  earlyStart: z.boolean().default(false),
  orderNumber: fields.shortText.default(''),
};

export const deviceAcceptanceSchema = z.object({
  ...signerShape,
  method: z.literal('device'),
  signatureKey: z.string('Ask the client to sign.').min(1, 'Ask the client to sign.').pipe(fields.mediaKey),
});

export const officeAcceptanceSchema = z.object({
  ...signerShape,
  method: z.literal('office'),
  agreedOn: fields.date,
  note: fields.requireText('Say how it was agreed.'),
});

/** The fields of `POST /quotes/:id/sign` beside the quote's own. */
export const acceptanceRequestSchema = z.discriminatedUnion(
  'method',
  [deviceAcceptanceSchema, officeAcceptanceSchema],
  'Say whether it was signed on a device or recorded by the office.',
);
export type AcceptanceRequest = z.output<typeof acceptanceRequestSchema>;

export const FUTURE_AGREEMENT_MESSAGE = 'The day it was agreed cannot be in the future.';

/** An agreement entered on a later day is timed at noon on the day it was reached. */
export function getAcceptedAt(request: AcceptanceRequest, enteredAt: string): string {
  return request.method === 'office' && request.agreedOn !== getLondonDate(enteredAt)
    ? getLondonInstant(request.agreedOn, '12:00').toISOString()
    : enteredAt;
}
