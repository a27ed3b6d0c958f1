import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { OFFICE_ROLES } from '../roles';

/** The delivery log of one e-mail sent on the company's behalf. */
export const messageDefinition = {
  label: 'e-mail',
  input: z.object({}),
  managed: z.object({
    to: z.string().default(''),
    subject: z.string().default(''),
    /** The record that the e-mail is about. */
    recordId: fields.allowBlank(fields.id),
    /** The job of that record, if it has one. It is not a foreign key, because the log outlives a deleted job. */
    jobId: fields.allowBlank(fields.id),
    status: z.enum(['queued', 'sent', 'failed']).default('queued'),
  }),
  readers: OFFICE_ROLES,
  writers: [],
  archivesWithJob: true,
} satisfies RecordDefinition;

/** Body of `POST /<records>/:id/email`. */
export const emailDocumentSchema = z.object({ to: fields.email, message: fields.longText.default('') });
