import * as z from 'zod';
import { jobReference, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES } from '../roles';

export const scaffoldDefinition = {
  label: 'scaffold',
  input: z.object({
    jobId: fields.id,
    tagCode: fields.requireText('Enter the tag code.'),
    description: fields.requireText('Say which scaffold this is.'),
    loadClass: fields.createInteger(1, 6).default(3),
  }),
  managed: z.object({
    handedOverAt: fields.allowBlank(fields.instant),
    status: z.enum(['building', 'handedOver', 'unsafe', 'struck']).default('building'),
  }),
  readers: ALL_ROLES,
  writers: ALL_ROLES,
  references: { jobId: jobReference },
} satisfies RecordDefinition;
