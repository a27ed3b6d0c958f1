import { useCompany } from '@/hooks/useAccount';
import { useRecordIndex, useRecordMap } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import type { InvoiceContext } from '@soleboard/core/money/newInvoice';
import { memoizeLast } from '@soleboard/core/rules/memoize';

export type InvoiceContextLookup = (job: RecordOf<'jobs'>) => InvoiceContext;

const getLookup = memoizeLast(
  (
    company: RecordOf<'companies'>,
    clients: ReadonlyMap<string, RecordOf<'clients'>>,
    quotesByJob: ReadonlyMap<unknown, readonly RecordOf<'quotes'>[]>,
    invoicesByJob: ReadonlyMap<unknown, readonly RecordOf<'invoices'>[]>,
    today: CalendarDate,
  ): InvoiceContextLookup =>
    (job) => ({
      company,
      job,
      client: clients.get(job.clientId),
      quotes: quotesByJob.get(job.id) ?? [],
      invoices: invoicesByJob.get(job.id) ?? [],
      today,
    }),
);

/** Returns a lookup of the records that a job's next invoice is built from. Its identity changes only with those records. */
export function useInvoiceContexts(): InvoiceContextLookup {
  return getLookup(
    useCompany(),
    useRecordMap('clients'),
    useRecordIndex('quotes', 'jobId'),
    useRecordIndex('invoices', 'jobId'),
    useToday(),
  );
}
