import { invoiceDefinition } from '@soleboard/core/records/money/invoice';
import type { InputOf } from '@soleboard/core/records/registry';
import { calculateBalance, findTotalError, type PaymentAmounts } from '@soleboard/core/money/balance';
import type * as z from 'zod';

export function createInvoiceFormSchema(payments: readonly PaymentAmounts[]): z.ZodType<InputOf<'invoices'>> {
  return invoiceDefinition.input.superRefine((invoice, context) => {
    const linesError =
      invoice.lines.length === 0 ? 'Add at least one line.' : findTotalError(calculateBalance(invoice, payments));
    if (linesError) context.addIssue({ code: 'custom', path: ['lines'], message: linesError });
    if (invoice.issueDate && invoice.dueDate < invoice.issueDate) {
      context.addIssue({
        code: 'custom',
        path: ['dueDate'],
        message: 'Choose a due date on or after the invoice date.',
      });
    }
  });
}
