export type MoneyRoutes = {
  Invoice: { invoiceId: string };
  /** Without `invoiceId`, it raises a new invoice on the job. */
  InvoiceForm: { jobId: string; invoiceId?: string };
};
