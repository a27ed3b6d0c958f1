import { canConvertQuote } from '@soleboard/core/quotes/quoteState';
import type { RecordOf } from '@soleboard/core/records/registry';
import { addDays } from '@soleboard/core/rules/calendar';
import { calculatePercentage } from '@soleboard/core/rules/money';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { pick } from 'lodash-es';
import type { SampleContext, SampleStep } from './context';
import type { SampleJobs } from './jobs';

interface FinishedJob {
  site: [siteAddress: string, town: string, postcode: string];
  description: string;
  netPence: number;
  orderNumber?: string;
}

interface SampleInvoice {
  /** The job whose accepted quote is invoiced. With `finishedJob`, it only supplies the client. */
  job: keyof SampleJobs;
  finishedJob?: FinishedJob;
  issuedDaysAgo: number;
  paidDaysAgo?: number;
  /** Defaults to 100. */
  paidPercent?: number;
}

type InvoiceValues = Partial<RecordOf<'invoices'>>;

const PAYMENT_DAYS = 30;

/** Oldest first, so that the numbers follow the dates. */
const sampleInvoices: SampleInvoice[] = [
  {
    job: 'oldBakery',
    finishedJob: { site: ['18 Bridge Street', 'Otley', 'LS21 1BQ'], description: 'Re-roof', netPence: 238_000 },
    issuedDaysAgo: 140,
    paidDaysAgo: 118,
  },
  {
    job: 'millLane',
    finishedJob: {
      site: ['Mill Lane, plot 1', 'Wakefield', 'WF1 4DR'],
      description: 'New build, all round',
      netPence: 332_000,
      orderNumber: 'CH-44207',
    },
    issuedDaysAgo: 112,
    paidDaysAgo: 80,
  },
  {
    job: 'millLane',
    finishedJob: {
      site: ['Mill Lane, plot 2', 'Wakefield', 'WF1 4DR'],
      description: 'New build, all round',
      netPence: 318_000,
      orderNumber: 'CH-44451',
    },
    issuedDaysAgo: 84,
    paidDaysAgo: 52,
  },
  {
    job: 'oldBakery',
    finishedJob: {
      site: ['6 Crossbeck Road', 'Ilkley', 'LS29 9JN'],
      description: 'Chimney scaffold',
      netPence: 78_000,
    },
    issuedDaysAgo: 74,
  },
  { job: 'cornExchange', issuedDaysAgo: 63, paidDaysAgo: 30 },
  { job: 'chapelRow', issuedDaysAgo: 42, paidDaysAgo: 20, paidPercent: 50 },
  { job: 'millLane', issuedDaysAgo: 16 },
  { job: 'parkView', issuedDaysAgo: 4, paidDaysAgo: 0 },
];

async function addFinishedJob(
  { owner }: SampleContext,
  clientId: string,
  finishedJob: FinishedJob,
): Promise<InvoiceValues> {
  const { site, description, netPence, orderNumber } = finishedJob;
  const [siteAddress, town, postcode] = site;
  const job = await owner.createRecord('jobs', {
    clientId,
    siteAddress,
    town,
    postcode,
    description,
    status: 'closed',
  });
  const { reverseCharge, cisRate } = await owner.getRecord('clients', clientId);
  return {
    jobId: job.id,
    lines: [{ desc: description, qty: 1, unitPence: netPence }],
    reverseCharge,
    cisRate,
    orderNumber,
  };
}

function copyAcceptedQuote(quotes: readonly RecordOf<'quotes'>[], job: RecordOf<'jobs'>): InvoiceValues {
  const quote = quotes.find((candidate) => candidate.jobId === job.id && canConvertQuote(candidate));
  if (!quote) throw new Error(`Sample job "${job.siteAddress}" has no accepted quote to invoice`);
  return { quoteId: quote.id, ...pick(quote, 'jobId', 'lines', 'vatRate', 'reverseCharge', 'cisRate', 'orderNumber') };
}

async function addInvoices(context: SampleContext): Promise<void> {
  const { owner, jobs, today } = context;
  const quotes = await owner.listRecords('quotes');
  for (const { job, finishedJob, issuedDaysAgo, paidDaysAgo, paidPercent = 100 } of sampleInvoices) {
    const values = finishedJob
      ? await addFinishedJob(context, jobs[job].clientId, finishedJob)
      : copyAcceptedQuote(quotes, jobs[job]);
    const issueDate = addDays(today, -issuedDaysAgo);
    const invoice = await owner.createRecord('invoices', {
      ...values,
      issueDate,
      dueDate: addDays(issueDate, PAYMENT_DAYS),
    });
    await owner.runAction('invoices', invoice.id, 'mark-sent');
    if (paidDaysAgo === undefined) continue;
    const { cashPence, cisPence } = calculateTotals(invoice);
    await owner.createRecord('payments', {
      invoiceId: invoice.id,
      amountPence: calculatePercentage(cashPence, paidPercent),
      cisPence: calculatePercentage(cisPence, paidPercent),
      date: addDays(today, -paidDaysAgo),
      method: 'Bank transfer',
    });
  }
}

export const moneySteps: SampleStep[] = [addInvoices];
