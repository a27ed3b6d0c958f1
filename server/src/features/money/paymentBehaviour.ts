import { calculateBalance, findPaymentError } from '@soleboard/core/money/balance';
import { compact, uniq } from 'lodash-es';
import { createRuleError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';

export const paymentBehaviour: RecordBehaviour<'payments'> = {
  async prepareWrite(transaction, { id, input }) {
    const invoice = await transaction.get('invoices', input.invoiceId);
    if (input.cisPence > 0 && invoice.parties?.client?.isPrivate) {
      const message = 'A private client cannot withhold CIS.';
      throw createRuleError('cisNotApplicable', message, { fields: { cisPence: message } });
    }
    const payments = await transaction.list('payments', { invoiceId: invoice.id });
    const { balancePence } = calculateBalance(
      invoice,
      payments.filter((payment) => payment.id !== id),
    );
    const message = findPaymentError(input, balancePence);
    if (message) {
      throw createRuleError('paymentOutOfRange', message, { balancePence, fields: { amountPence: message } });
    }
  },

  async handleChange(transaction, { previous, current }) {
    for (const invoiceId of uniq(compact([previous?.invoiceId, current?.invoiceId]))) {
      const invoice = await transaction.get('invoices', invoiceId);
      const { paidPence, status } = calculateBalance(invoice, await transaction.list('payments', { invoiceId }));
      await transaction.update('invoices', invoiceId, { paidPence, status });
    }
  },
};
