/** Separates a company's current work from its history. Home shows nothing of a job that is history. */
import { groupBy } from 'lodash-es';
import { listUninvoicedHire } from '../money/hireWeeks';
import { canConvertQuote } from '../quotes/quoteState';
import { getJobId, type BaseFields } from '../records/definition';
import type { Collection, RecordOf } from '../records/registry';
import type { CalendarDate } from '../rules/calendar';

export type RecordLister = <Name extends Collection>(collection: Name) => readonly RecordOf<Name>[];
export type RecordFilter = (collection: Collection, record: BaseFields) => boolean;

function canHaveHireDue(
  job: RecordOf<'jobs'>,
  invoices: readonly RecordOf<'invoices'>[],
  today: CalendarDate,
): boolean {
  if (!job.hireStart || !job.weeklyHireRate) return false;
  return !job.offHireDate || job.offHireDate > today || listUninvoicedHire(job, invoices, today).length > 0;
}

/** A job is history once it is closed, with nothing standing, booked, unbilled or unpaid from `today` onwards. */
function findCurrentJobIds(listRecords: RecordLister, today: CalendarDate): Set<string> {
  const invoices = listRecords('invoices');
  const hireInvoicesByJob = groupBy(
    invoices.filter((invoice) => invoice.hireWeeksFrom),
    'jobId',
  );
  const jobs = listRecords('jobs').filter(
    (job) => job.status !== 'closed' || canHaveHireDue(job, hireInvoicesByJob[job.id] ?? [], today),
  );
  const outstandingRecords = [
    ...listRecords('scaffolds').filter((scaffold) => !scaffold.struckAt),
    ...listRecords('bookings').filter((booking) => booking.status === 'planned' || booking.date >= today),
    ...listRecords('quotes').filter(canConvertQuote),
    ...invoices.filter((invoice) => invoice.status !== 'paid'),
  ];
  return new Set([...jobs.map((job) => job.id), ...outstandingRecords.map((record) => record.jobId)]);
}

/** Returns a filter that keeps every record of each current job, and every record that belongs to no job. */
export function createCurrentWorkFilter(listRecords: RecordLister, today: CalendarDate): RecordFilter {
  const jobIds = findCurrentJobIds(listRecords, today);
  const invoices = listRecords('invoices').filter((invoice) => jobIds.has(invoice.jobId));
  const invoiceIds = new Set<unknown>(invoices.map((invoice) => invoice.id));
  return (collection, record) => {
    if (collection === 'payments') return 'invoiceId' in record && invoiceIds.has(record.invoiceId);
    const jobId = collection === 'jobs' ? record.id : getJobId(record);
    return jobId === null || jobIds.has(jobId);
  };
}
