import * as z from 'zod';
import { jobReference, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OFFICE_ROLES } from '../roles';

export const BOOKING_TYPES = ['erect', 'alter', 'dismantle'] as const;
export type BookingType = (typeof BOOKING_TYPES)[number];

export const CONSENT_METHODS = ['message', 'email', 'paper', 'spoken'] as const;
export type ConsentMethod = (typeof CONSENT_METHODS)[number];

const MAX_GANG_SIZE = 50;

export const bookingDefinition = {
  label: 'booking',
  input: z.object({
    jobId: fields.id,
    date: fields.date,
    arrivalTime: fields.time,
    gangUserIds: z.array(fields.id).max(MAX_GANG_SIZE, `A gang is ${MAX_GANG_SIZE} people at most.`).default([]),
    type: z.enum(BOOKING_TYPES, 'Choose erect, alter or dismantle.'),
    status: z.enum(['planned', 'done', 'cancelled']).default('planned'),
    note: fields.longText.default(''),
    /** The private client asked for work to start inside their cancellation period. */
    earlyStartConsent: z.boolean().default(false),
    earlyStartMethod: fields.allowBlank(z.enum(CONSENT_METHODS, 'Choose how the client asked.')),
  }),
  managed: z.object({
    doneAt: fields.allowBlank(fields.instant),
    doneBy: fields.allowBlank(fields.id),
    earlyStartRecordedAt: fields.allowBlank(fields.instant),
    earlyStartRecordedBy: fields.allowBlank(fields.id),
  }),
  readers: ALL_ROLES,
  writers: OFFICE_ROLES,
  references: { jobId: jobReference },
} satisfies RecordDefinition;

/** Body of `POST /bookings/:id/done`. `doneAt` is the device's time and is capped at the server's clock. */
export const bookingDoneSchema = z.object({ doneAt: fields.instant.optional() });
