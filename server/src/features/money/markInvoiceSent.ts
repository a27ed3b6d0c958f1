import type { RecordOf } from '@soleboard/core/records/registry';
import { sql } from 'drizzle-orm';
import { getTable } from '../../database/recordTable';
import type { RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';

export async function markInvoiceSent(transaction: RecordTransaction, invoice: RecordOf<'invoices'>): Promise<void> {
  if (!invoice.sentAt) await transaction.update('invoices', invoice.id, { sentAt: transaction.now });
}

export const invoiceMailBehaviour: RecordBehaviour<'messages'> = {
  /** An unpaid invoice's e-mails stay on devices, because money lists flag one that failed. */
  buildArchiveExemption() {
    const [invoices, messages] = [getTable('invoices'), getTable('messages')];
    return sql`(select ${invoices.status} <> 'paid' from ${invoices}
      where ${invoices.companyId} = ${messages.companyId} and ${invoices.id} = ${messages.recordId})`;
  },

  /** An e-mail marks its invoice as sent on delivery, unless the invoice was edited after the e-mail was queued. */
  async handleChange(transaction, { current: message }) {
    if (message?.status !== 'sent' || !message.recordId) return;
    const invoice = await transaction.find('invoices', message.recordId);
    const isReplaced = invoice?.earlierVersions.some((version) => version.replacedAt > message.createdAt);
    if (invoice && !isReplaced) await markInvoiceSent(transaction, invoice);
  },
};
