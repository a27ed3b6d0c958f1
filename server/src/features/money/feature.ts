import { calculateTotals } from '@soleboard/core/rules/totals';
import type { ServerFeature } from '../feature';
import './tables';

export const moneyFeature: ServerFeature = {
  behaviours: {
    invoices: {
      async prepareWrite(transaction, { input, previous }) {
        const { firstInvoiceNumber } = await transaction.getCompany();
        const number = previous?.number ?? (await transaction.takeNumber('invoices', firstInvoiceNumber));
        return { number, totalPence: calculateTotals(input).totalPence };
      },
      async buildDocument(records, invoice) {
        return {
          kind: 'invoice',
          filename: `Invoice-${invoice.number}.pdf`,
          data: { invoice, parties: await records.getParties(invoice.jobId) },
        };
      },
    },
  },
};
