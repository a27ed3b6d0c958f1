import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { pricedShape } from '../lines';
import { OFFICE_ROLES } from '../roles';

export const invoiceDefinition = {
  label: 'invoice',
  input: z.object({ jobId: fields.id, ...pricedShape, dueDate: fields.date }),
  managed: z.object({
    quoteId: fields.allowBlank(fields.id),
    number: fields.allowBlank(z.int()),
    totalPence: z.int().default(0),
    status: z.enum(['unpaid', 'part', 'paid']).default('unpaid'),
  }),
  readers: OFFICE_ROLES,
  writers: OFFICE_ROLES,
  references: { jobId: { collection: 'jobs', onDelete: 'restrict' } },
} satisfies RecordDefinition;
