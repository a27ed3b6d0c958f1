import { canConvertQuote } from '@soleboard/core/quotes/quoteState';
import type { RecordOf } from '@soleboard/core/records/registry';
import { addDays } from '@soleboard/core/rules/calendar';
import { calculateTotals } from '@soleboard/core/rules/totals';
import type { SampleContext, SampleStep } from './context';
import type { SampleJobs } from './jobs';

interface SampleInvoice {
  /** With `finishedSite`, the invoice goes on a new closed job for this job's client. */
  job: keyof SampleJobs;
  finishedSite?: [siteAddress: string, town: string, postcode: string];
  /** `description` and `netPence` are used only if the job has no accepted quote. */
  description: string;
  netPence: number;
  orderNumber?: string;
  issuedDaysAgo: number;
  paidDaysAgo?: number;
  /** Defaults to the whole amount. */
  paidPence?: number;
}

const PAYMENT_DAYS = 30;

/** Oldest first, so that the numbers follow the dates. */
const sampleInvoices: SampleInvoice[] = [
  {
    job: 'oldBakery',
    finishedSite: ['18 Bridge Street', 'Otley', 'LS21 1BQ'],
    description: 'Front and rear for a re-roof',
    netPence: 238_000,
    issuedDaysAgo: 140,
    paidDaysAgo: 118,
  },
  {
    job: 'millLane',
    finishedSite: ['Mill Lane, plot 1', 'Wakefield', 'WF1 4DR'],
    description: 'New build, all round',
    netPence: 432_000,
    orderNumber: 'CH-2207',
    issuedDaysAgo: 112,
    paidDaysAgo: 80,
  },
  {
    job: 'millLane',
    finishedSite: ['Mill Lane, plot 2', 'Wakefield', 'WF1 4DR'],
    description: 'New build, all round',
    netPence: 418_000,
    orderNumber: 'CH-2251',
    issuedDaysAgo: 84,
    paidDaysAgo: 52,
  },
  {
    job: 'oldBakery',
    finishedSite: ['6 Crossbeck Road', 'Ilkley', 'LS29 9JN'],
    description: 'Chimney scaffold',
    netPence: 78_000,
    issuedDaysAgo: 74,
  },
  {
    job: 'cornExchange',
    description: 'Birdcage in the main hall',
    netPence: 385_000,
    orderNumber: 'KHT-0931',
    issuedDaysAgo: 63,
    paidDaysAgo: 30,
  },
  {
    job: 'chapelRow',
    description: 'Front and rear scaffold',
    netPence: 137_500,
    issuedDaysAgo: 42,
    paidDaysAgo: 20,
    paidPence: 50_000,
  },
  {
    job: 'millLane',
    description: 'New build, all round',
    netPence: 432_000,
    orderNumber: 'CH-2318',
    issuedDaysAgo: 16,
  },
  { job: 'parkView', description: 'Front and gable scaffold', netPence: 118_000, issuedDaysAgo: 4, paidDaysAgo: 0 },
];

async function resolveJob({ owner, jobs }: SampleContext, sample: SampleInvoice): Promise<RecordOf<'jobs'>> {
  const job = jobs[sample.job];
  if (!sample.finishedSite) return job;
  const [siteAddress, town, postcode] = sample.finishedSite;
  return owner.createRecord('jobs', {
    clientId: job.clientId,
    siteAddress,
    town,
    postcode,
    description: sample.description,
    status: 'closed',
  });
}

async function raiseInvoice(
  context: SampleContext,
  sample: SampleInvoice,
  quotes: readonly RecordOf<'quotes'>[],
): Promise<RecordOf<'invoices'>> {
  const { owner, today } = context;
  const job = await resolveJob(context, sample);
  const quote = quotes.find((candidate) => candidate.jobId === job.id && canConvertQuote(candidate));
  const { reverseCharge, cisRate } = quote ?? (await owner.getRecord('clients', job.clientId));
  const issueDate = addDays(today, -sample.issuedDaysAgo);
  return owner.createRecord('invoices', {
    jobId: job.id,
    quoteId: quote?.id,
    lines: quote?.lines ?? [{ desc: sample.description, qty: 1, unitPence: sample.netPence }],
    reverseCharge,
    cisRate,
    orderNumber: sample.orderNumber,
    issueDate,
    dueDate: addDays(issueDate, PAYMENT_DAYS),
  });
}

async function addInvoices(context: SampleContext): Promise<void> {
  const { owner, today } = context;
  const quotes = await owner.listRecords('quotes');
  for (const sample of sampleInvoices) {
    const invoice = await raiseInvoice(context, sample, quotes);
    await owner.runAction('invoices', invoice.id, 'mark-sent');
    if (sample.paidDaysAgo === undefined) continue;
    const { cashPence, cisPence } = calculateTotals(invoice);
    await owner.createRecord('payments', {
      invoiceId: invoice.id,
      amountPence: sample.paidPence ?? cashPence,
      cisPence,
      date: addDays(today, -sample.paidDaysAgo),
      method: 'Bank transfer',
    });
  }
}

/** Leaves four weeks unbilled at the Corn Exchange and two at Chapel Row, unless their quotes set other terms. */
async function addExtraHire({ owner, jobs, today }: SampleContext): Promise<void> {
  const hires = [
    { id: jobs.cornExchange.id, includedWeeks: 6, weeklyHireRate: 8500 },
    { id: jobs.chapelRow.id, includedWeeks: 8, weeklyHireRate: 6000 },
  ];
  for (const { id, ...terms } of hires) {
    const { hireStart, weeklyHireRate } = await owner.getRecord('jobs', id);
    await owner.updateRecord('jobs', id, {
      hireStart: hireStart ?? addDays(today, -70),
      ...(weeklyHireRate === 0 && terms),
    });
  }
}

export const moneySteps: SampleStep[] = [addInvoices, addExtraHire];
