import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { OFFICE_ROLES } from '../roles';

export const paymentDefinition = {
  label: 'payment',
  input: z.object({
    invoiceId: fields.id,
    /** Cash received. */
    amountPence: fields.pence,
    /** Withheld by the client under the Construction Industry Scheme. It counts towards settling the invoice. */
    cisPence: fields.pence.default(0),
    date: fields.date,
    method: fields.shortText.default(''),
    reference: fields.shortText.default(''),
  }),
  managed: z.object({}),
  readers: OFFICE_ROLES,
  writers: OFFICE_ROLES,
  references: { invoiceId: { collection: 'invoices', onDelete: 'restrict' } },
} satisfies RecordDefinition;
