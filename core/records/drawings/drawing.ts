import * as z from 'zod';
import { jobReference, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OFFICE_ROLES } from '../roles';

export const drawingDefinition = {
  label: 'drawing',
  input: z.object({
    jobId: fields.id,
    name: fields.shortText.default(''),
    type: z.enum(['independent', 'birdcage', 'liftShaft', 'tower', 'platformOnPlant']),
    system: z.enum(['tube', 'layher']).default('tube'),
    params: z.record(z.string(), z.unknown()).default({}),
  }),
  managed: z.object({
    checkResults: z.array(z.object({ rule: z.string(), pass: z.boolean(), message: z.string() })).default([]),
    loadList: z.array(z.object({ code: z.string(), name: z.string(), qty: z.int() })).default([]),
    pdfKey: fields.allowBlank(fields.mediaKey),
  }),
  readers: ALL_ROLES,
  writers: OFFICE_ROLES,
  references: { jobId: jobReference },
} satisfies RecordDefinition;
