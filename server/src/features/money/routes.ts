import { calculateBalance } from '@soleboard/core/money/balance';
import { reminderRequestSchema, type ReminderRequest } from '@soleboard/core/records/money/invoice';
import type { RecordOf } from '@soleboard/core/records/registry';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';
import { formatPence } from '@soleboard/core/rules/money';
import { formatInvoiceReference } from '@soleboard/core/rules/text';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { createRuleError } from '../../http/errors';
import { queueRequestedMail } from '../../mail/requestedMail';
import { registerRecordAction } from '../../records/actions';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { buildInvoiceSource } from './invoiceSource';
import { markInvoiceSent } from './markInvoiceSent';
import { prepareInvoice } from './prepareInvoice';

const emptyBodySchema = z.object({}).nullish();

async function queueReminderMail(
  transaction: RecordTransaction,
  invoice: RecordOf<'invoices'>,
  { to, message, cashDuePence }: Extract<ReminderRequest, { channel: 'email' }>,
): Promise<RecordOf<'messages'>> {
  const reference = formatInvoiceReference(invoice.number);
  if (invoice.status === 'paid') {
    throw createRuleError('alreadyPaid', `${reference} has been paid, so the reminder was not sent.`);
  }
  const balance = calculateBalance(invoice, await transaction.list('payments', { invoiceId: invoice.id }));
  if (cashDuePence !== undefined && cashDuePence !== balance.cashDuePence) {
    throw createRuleError(
      'balanceChanged',
      `The balance of ${reference} changed from ${formatPence(cashDuePence)} to ${formatPence(balance.cashDuePence)}, so the reminder was not sent. Start a new reminder.`,
    );
  }
  const company = await transaction.getCompany();
  return queueRequestedMail(transaction, {
    to,
    recordId: invoice.id,
    jobId: invoice.jobId,
    subject: `Payment reminder: invoice ${reference} from ${company.name}`,
    paragraphs: [message],
    attachment: await buildInvoiceSource(transaction, invoice),
  });
}

/** The device has already sent a WhatsApp reminder, so that kind is only logged. */
async function sendReminder(
  transaction: RecordTransaction,
  invoice: RecordOf<'invoices'>,
  request: ReminderRequest,
): Promise<void> {
  const mail = request.channel === 'email' ? await queueReminderMail(transaction, invoice, request) : null;
  const reminder = {
    channel: request.channel,
    message: request.message,
    sentAt: transaction.now,
    messageId: mail?.id ?? null,
  };
  await transaction.update('invoices', invoice.id, { reminders: [...invoice.reminders, reminder] });
}

export function registerMoneyRoutes(api: Api): void {
  registerRecordAction(api, {
    collection: 'invoices',
    action: 'remind',
    summary: 'E-mail a payment reminder, or log one sent by WhatsApp',
    roles: OFFICE_ROLES,
    body: reminderRequestSchema,
    run: sendReminder,
  });

  registerRecordAction(api, {
    collection: 'invoices',
    action: 'mark-sent',
    summary: 'Record that the invoice was shared from a device',
    roles: OFFICE_ROLES,
    body: emptyBodySchema,
    run: markInvoiceSent,
  });

  registerRecordAction(api, {
    collection: 'invoices',
    action: 'refresh-details',
    summary: 'Copy the current names, addresses and bank details into a new version of the invoice',
    roles: OFFICE_ROLES,
    body: emptyBodySchema,
    async run(transaction, invoice) {
      const patch = await prepareInvoice(transaction, { input: invoice, previous: invoice, refreshesDetails: true });
      await transaction.update('invoices', invoice.id, patch);
    },
  });
}
