import { sumBy } from 'lodash-es';
import { getHireCharges } from '../quotes/agreedHire';
import { getDefaultVatRate } from '../records/company/company';
import type { InputOf, RecordOf } from '../records/registry';
import { addDays, type CalendarDate } from '../rules/calendar';
import { formatDateRange, listUninvoicedHire, type HirePeriod } from './hireWeeks';

export interface InvoiceContext {
  company: RecordOf<'companies'>;
  job: RecordOf<'jobs'>;
  client: RecordOf<'clients'> | undefined;
  /** The job's quotes, newest first. */
  quotes: readonly RecordOf<'quotes'>[];
  /** The job's invoices, newest first. */
  invoices: readonly RecordOf<'invoices'>[];
  today: CalendarDate;
}

export interface HireDue {
  job: RecordOf<'jobs'>;
  periods: HirePeriod[];
  /** One for each of `periods`. */
  invoices: InputOf<'invoices'>[];
  weekCount: number;
  /** Before VAT. */
  netPence: number;
}

/** The reverse charge and CIS follow the job's accepted quote, or else its client. */
export function buildBlankInvoice({
  company,
  job,
  client,
  quotes,
  invoices,
  today,
}: InvoiceContext): InputOf<'invoices'> {
  const acceptedQuote = quotes.find((quote) => quote.status === 'accepted' && !quote.voidedAt);
  const taxSource = client?.isPrivate ? undefined : (acceptedQuote ?? client);
  return {
    jobId: job.id,
    lines: [],
    vatRate: getDefaultVatRate(company),
    reverseCharge: company.vatRegistered && Boolean(taxSource?.reverseCharge),
    cisRate: taxSource?.cisRate ?? null,
    issueDate: today,
    dueDate: addDays(today, company.paymentDays),
    supplyDate: null,
    orderNumber: invoices.at(0)?.orderNumber || acceptedQuote?.orderNumber || '',
    notes: '',
    hireWeeksFrom: null,
    hireWeeksTo: null,
  };
}

function buildHireInvoice(context: InvoiceContext, { from, to, weekCount }: HirePeriod): InputOf<'invoices'> {
  const { weeklyHireRate, vatRate } = getHireCharges(context.job, context.company, context.quotes);
  const line = {
    desc: `Extra scaffold hire, ${formatDateRange(from, to)}`,
    qty: weekCount,
    unit: weekCount === 1 ? 'week' : 'weeks',
    unitPence: weeklyHireRate,
  };
  return { ...buildBlankInvoice(context), lines: [line], vatRate, hireWeeksFrom: from, hireWeeksTo: to };
}

/** Returns null if the job has no weekly rate or no whole week left to invoice. */
export function findHireDue(context: InvoiceContext): HireDue | null {
  const { job, invoices, today } = context;
  const periods = job.weeklyHireRate > 0 ? listUninvoicedHire(job, invoices, today) : [];
  if (periods.length === 0) return null;
  const weekCount = sumBy(periods, 'weekCount');
  return {
    job,
    periods,
    invoices: periods.map((period) => buildHireInvoice(context, period)),
    weekCount,
    netPence: weekCount * job.weeklyHireRate,
  };
}
