import { randomUUID } from 'node:crypto';

export const bankDetails = {
  bankAccountName: 'Example Scaffolding Ltd',
  bankSortCode: '12-34-56',
  bankAccountNumber: '12345678',
};

/** £1,000 plus VAT, unless `values` says otherwise. */
export function buildInvoiceBody(job, values = {}) {
  return {
    jobId: job.id,
    lines: [{ desc: 'Front scaffold', qty: 2, unitPence: 50_000 }],
    vatRate: 20,
    dueDate: '2099-01-31',
    ...values,
  };
}

export function createInvoice(owner, job, values) {
  return owner.createRecord('invoices', buildInvoiceBody(job, values));
}

/** Returns the response whatever its status. */
export function requestPayment(owner, invoice, amountPence, values = {}) {
  return owner.request('PUT', `/payments/${randomUUID()}`, {
    invoiceId: invoice.id,
    amountPence,
    date: '2020-03-09',
    method: 'BACS',
    ...values,
  });
}
