import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { pricedShape } from '../lines';
import { partiesSchema } from '../parties';
import { OFFICE_ROLES } from '../roles';

/** The company's office-only fields that an invoice prints. */
export const payeeSchema = z.object({
  bankAccountName: z.string(),
  bankSortCode: z.string().nullable(),
  bankAccountNumber: z.string().nullable(),
  taxReference: z.string(),
});
export type Payee = z.output<typeof payeeSchema>;

const contentShape = {
  ...pricedShape,
  /** The server replaces null with today's date. */
  issueDate: fields.allowBlank(fields.date),
  dueDate: fields.date,
  /** The VAT time of supply, if it differs from `issueDate`. */
  supplyDate: fields.allowBlank(fields.date),
  orderNumber: fields.shortText.default(''),
  notes: fields.longText.default(''),
  /** The first and last day of the extra hire that this invoice covers. */
  hireWeeksFrom: fields.allowBlank(fields.date),
  hireWeeksTo: fields.allowBlank(fields.date),
};

/** Everything that one version of an invoice prints, apart from its number and payments. */
export const invoiceContentSchema = z.object({
  ...contentShape,
  issueDate: fields.date,
  parties: partiesSchema,
  payee: payeeSchema,
});
export type InvoiceContent = z.output<typeof invoiceContentSchema>;

/** Oldest first. Every edit adds one, because the server cannot know whether a downloaded PDF was sent. */
const earlierVersionsSchema = z.array(invoiceContentSchema.extend({ replacedAt: fields.instant })).default([]);

export const reminderTextSchema = fields.longText.trim().min(1, 'Write the reminder.');

/** Body of `POST /invoices/:id/remind`. */
export const reminderRequestSchema = z.discriminatedUnion(
  'channel',
  [
    z.object({
      channel: z.literal('email'),
      to: fields.email,
      message: reminderTextSchema,
      /** The amount to pay when `message` was written. The server refuses the request if it has changed. */
      cashDuePence: z.int().optional(),
    }),
    z.object({ channel: z.literal('whatsApp'), message: reminderTextSchema }),
  ],
  'Choose WhatsApp or e-mail.',
);
export type ReminderRequest = z.output<typeof reminderRequestSchema>;

const reminderSchema = z.object({
  channel: z.enum(['email', 'whatsApp']),
  sentAt: fields.instant,
  message: z.string(),
  /** The e-mail's entry in the delivery log. */
  messageId: fields.id.nullable(),
});

export const invoiceDefinition = {
  label: 'invoice',
  input: z.object({ jobId: fields.id, ...contentShape }),
  managed: z.object({
    quoteId: fields.allowBlank(fields.id),
    number: fields.allowBlank(z.int()),
    totalPence: z.int().default(0),
    /** Cash received plus CIS withheld. */
    paidPence: z.int().default(0),
    status: z.enum(['unpaid', 'part', 'paid']).default('unpaid'),
    /** Copied when the invoice is raised. `parties` and `payee` are null only until a new invoice has synced. */
    parties: fields.allowBlank(partiesSchema),
    payee: fields.allowBlank(payeeSchema),
    /** When the current version was first e-mailed or shared. */
    sentAt: fields.allowBlank(fields.instant),
    earlierVersions: earlierVersionsSchema,
    reminders: z.array(reminderSchema).default([]),
  }),
  readers: OFFICE_ROLES,
  writers: OFFICE_ROLES,
  references: { jobId: { collection: 'jobs', onDelete: 'restrict' } },
} satisfies RecordDefinition;

/** The copy of a deleted invoice that explains the gap in the number sequence. */
export const cancelledInvoiceDefinition = {
  label: 'cancelled invoice',
  input: z.object({ number: z.int(), content: invoiceContentSchema, earlierVersions: earlierVersionsSchema }),
  managed: z.object({}),
  readers: OFFICE_ROLES,
  writers: [],
} satisfies RecordDefinition;
