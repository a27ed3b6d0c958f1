import { getDefaultVatRate } from '../../records/company/company';
import type { InputOf, RecordOf } from '../../records/registry';
import { addDays, type CalendarDate } from '../calendar';
import { formatDateRange, type HirePeriod } from './hireWeeks';

export interface InvoiceContext {
  company: RecordOf<'companies'>;
  job: RecordOf<'jobs'>;
  /** Supplies the reverse charge and CIS: the job's latest invoice or accepted quote, or else its client. */
  taxSource: { reverseCharge: boolean; cisRate: number | null; orderNumber?: string };
  today: CalendarDate;
}

export function buildBlankInvoice({ company, job, taxSource, today }: InvoiceContext): InputOf<'invoices'> {
  return {
    jobId: job.id,
    lines: [],
    vatRate: getDefaultVatRate(company),
    reverseCharge: company.vatRegistered && taxSource.reverseCharge,
    cisRate: taxSource.cisRate,
    issueDate: today,
    dueDate: addDays(today, company.paymentDays),
    supplyDate: null,
    orderNumber: taxSource.orderNumber ?? '',
    notes: '',
    hireWeeksFrom: null,
    hireWeeksTo: null,
  };
}

export function buildHireInvoice(context: InvoiceContext, { from, to, weekCount }: HirePeriod): InputOf<'invoices'> {
  const line = {
    desc: `Extra scaffold hire, ${formatDateRange(from, to)}`,
    qty: weekCount,
    unit: weekCount === 1 ? 'week' : 'weeks',
    unitPence: context.job.weeklyHireRate,
  };
  return { ...buildBlankInvoice(context), lines: [line], hireWeeksFrom: from, hireWeeksTo: to };
}
