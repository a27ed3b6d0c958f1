import * as z from 'zod';
import { jobReference, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES } from '../roles';

export const photoDefinition = {
  label: 'photo',
  input: z.object({
    jobId: fields.id,
    fileKey: fields.mediaKey,
    caption: fields.shortText.default(''),
    /** When the device added it, which can be long before it syncs. */
    addedAt: fields.allowBlank(fields.instant),
  }),
  managed: z.object({}),
  readers: ALL_ROLES,
  writers: ALL_ROLES,
  references: { jobId: jobReference },
  acceptsLateCreation: true,
  archivesWithJob: true,
} satisfies RecordDefinition;
