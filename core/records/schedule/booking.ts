import * as z from 'zod';
import { jobReference, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OFFICE_ROLES } from '../roles';

export const bookingDefinition = {
  label: 'booking',
  input: z.object({
    jobId: fields.id,
    date: fields.date,
    arrivalTime: fields.time,
    gangUserIds: z.array(fields.id).max(50).default([]),
    type: z.enum(['erect', 'alter', 'dismantle'], 'Choose erect, alter or dismantle.'),
    status: z.enum(['planned', 'done', 'cancelled']).default('planned'),
    note: fields.longText.default(''),
  }),
  managed: z.object({ doneAt: fields.allowBlank(fields.instant) }),
  readers: ALL_ROLES,
  writers: OFFICE_ROLES,
  references: { jobId: jobReference },
} satisfies RecordDefinition;
