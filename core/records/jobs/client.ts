import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { cisRateSchema } from '../lines';
import { ALL_ROLES, OFFICE_ROLES } from '../roles';

export const clientDefinition = {
  label: 'client',
  input: z.object({
    name: fields.requireText('Enter the client’s name.'),
    email: fields.allowBlank(fields.email),
    phone: fields.allowBlank(fields.phone),
    /** Defaults to true: omitting a consumer's cancellation notice is the costly mistake. */
    isPrivate: z.boolean().default(true),
    address: fields.shortText.default(''),
    postcode: fields.allowBlank(fields.postcode),
    reverseCharge: z.boolean().default(false),
    cisRate: cisRateSchema,
  }),
  managed: z.object({}),
  readers: ALL_ROLES,
  writers: OFFICE_ROLES,
  officeFields: ['reverseCharge', 'cisRate'],
} satisfies RecordDefinition;
