import * as fields from '@soleboard/core/records/fields';
import { clientDefinition } from '@soleboard/core/records/jobs/client';
import { jobDefinition } from '@soleboard/core/records/jobs/job';
import * as z from 'zod';

/** A job, with either an existing client's id or the details of a new one. */
export const jobFormSchema = jobDefinition.input
  .pick({
    siteAddress: true,
    postcode: true,
    town: true,
    lat: true,
    lng: true,
    description: true,
    siteContactName: true,
    siteContactPhone: true,
  })
  .extend({
    client: clientDefinition.input
      .pick({ email: true, phone: true, isPrivate: true, address: true, postcode: true })
      .extend({ id: fields.id.nullable(), name: fields.shortText })
      .refine((client) => client.id !== null || client.name !== '', {
        path: ['name'],
        error: 'Enter the client’s name.',
      }),
  });

export type JobFormValues = z.output<typeof jobFormSchema>;

export function createClientValues(id: string | null): JobFormValues['client'] {
  return { id, name: '', email: null, phone: null, isPrivate: true, address: '', postcode: null };
}

export const emptyJobValues: Omit<JobFormValues, 'client'> = {
  siteAddress: '',
  postcode: '',
  town: '',
  lat: null,
  lng: null,
  description: '',
  siteContactName: '',
  siteContactPhone: null,
};
