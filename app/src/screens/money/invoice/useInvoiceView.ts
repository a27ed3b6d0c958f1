import { useCompany } from '@/hooks/useAccount';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { payeeSchema, type Payee } from '@soleboard/core/records/money/invoice';
import { copyParties, type Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { buildLedgerEntry, type LedgerEntry } from '@soleboard/core/money/ledger';
import { refreshParties } from '@soleboard/core/money/particulars';

export interface InvoiceView {
  entry: LedgerEntry;
  client: RecordOf<'clients'> | undefined;
  /** As the invoice prints them. */
  parties: Parties;
  payee: Payee;
  /** What the invoice would print after its details were refreshed. */
  current: { parties: Parties; payee: Payee };
}

export function useInvoiceView(invoiceId: string | undefined): InvoiceView | undefined {
  const company = useCompany();
  const today = useToday();
  const invoice = useRecord('invoices', invoiceId);
  const payments = useRecordsWhere('payments', 'invoiceId', invoiceId);
  const job = useRecord('jobs', invoice?.jobId);
  const client = useRecord('clients', job?.clientId);
  if (!invoice) return undefined;
  const current = {
    parties: refreshParties(invoice.parties, copyParties(company, client, job)),
    payee: payeeSchema.parse(company),
  };
  return {
    entry: buildLedgerEntry(invoice, payments, today),
    client,
    parties: invoice.parties ?? current.parties,
    payee: invoice.payee ?? current.payee,
    current,
  };
}
