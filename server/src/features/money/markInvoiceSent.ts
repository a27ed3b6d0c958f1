import type { RecordOf } from '@soleboard/core/records/registry';
import type { RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';

export async function markInvoiceSent(transaction: RecordTransaction, invoice: RecordOf<'invoices'>): Promise<void> {
  if (!invoice.sentAt) await transaction.update('invoices', invoice.id, { sentAt: transaction.now });
}

/** An e-mail marks its invoice as sent on delivery, unless the invoice was edited after the e-mail was queued. */
export const invoiceMailBehaviour: RecordBehaviour<'messages'> = {
  async handleChange(transaction, { current: message }) {
    if (message?.status !== 'sent' || !message.recordId) return;
    const invoice = await transaction.find('invoices', message.recordId);
    const isReplaced = invoice?.earlierVersions.some((version) => version.replacedAt > message.createdAt);
    if (invoice && !isReplaced) await markInvoiceSent(transaction, invoice);
  },
};
