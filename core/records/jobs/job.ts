import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OFFICE_ROLES } from '../roles';

/** In lifecycle order. */
export const JOB_STATUSES = ['enquiry', 'quoted', 'booked', 'live', 'struck', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const jobDefinition = {
  label: 'job',
  input: z.object({
    clientId: fields.id,
    siteAddress: fields.requireText('Enter the site’s address.'),
    postcode: fields.postcode,
    town: fields.shortText.default(''),
    lat: fields.allowBlank(z.number().min(-90).max(90)),
    lng: fields.allowBlank(z.number().min(-180).max(180)),
    description: fields.longText.default(''),
    siteContactName: fields.shortText.default(''),
    siteContactPhone: fields.allowBlank(fields.phone),
    status: z.enum(JOB_STATUSES, 'Choose a status.').default('enquiry'),
    /** A standing booking: this person sees the job and its due inspections. */
    inspectorId: fields.allowBlank(fields.id),
    hireStart: fields.allowBlank(fields.date),
    offHireDate: fields.allowBlank(fields.date),
    includedWeeks: fields.createInteger(0, 520).default(0),
    /** Pence per week, before VAT. */
    weeklyHireRate: fields.pence.default(0),
  }),
  managed: z.object({ number: fields.allowBlank(z.int()) }),
  readers: ALL_ROLES,
  writers: OFFICE_ROLES,
  officeFields: ['includedWeeks', 'weeklyHireRate'],
  references: {
    clientId: { collection: 'clients', onDelete: 'restrict' },
    inspectorId: { collection: 'users', onDelete: 'setNull' },
  },
} satisfies RecordDefinition;
