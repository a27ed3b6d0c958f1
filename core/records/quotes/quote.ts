import * as z from 'zod';
import { jobReference, signedShape, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { pricedShape } from '../lines';
import { OFFICE_ROLES } from '../roles';

export const quoteDefinition = {
  label: 'quote',
  input: z.object({ jobId: fields.id, ...pricedShape, photoKeys: fields.photoKeys.default([]) }),
  managed: z.object({
    ...signedShape,
    number: fields.allowBlank(z.int()),
    status: z.enum(['draft', 'sent', 'accepted', 'declined']).default('draft'),
    acceptedAt: fields.allowBlank(fields.instant),
    invoiceId: fields.allowBlank(fields.id),
  }),
  readers: OFFICE_ROLES,
  writers: OFFICE_ROLES,
  references: { jobId: jobReference },
  signing: { signers: OFFICE_ROLES },
} satisfies RecordDefinition;
