import { compact } from 'lodash-es';
import { canConvertQuote } from '../quotes/quoteState';
import type { RecordOf } from '../records/registry';
import type { CalendarDate } from '../rules/calendar';
import type { Tag } from '../site/tagState';

/** One job's records, newest first. */
export interface JobProgress {
  job: RecordOf<'jobs'>;
  drawings: readonly RecordOf<'drawings'>[];
  quotes: readonly RecordOf<'quotes'>[];
  hireTerms: readonly RecordOf<'hireTerms'>[];
  bookings: readonly RecordOf<'bookings'>[];
  safetyDocs: readonly RecordOf<'safetyDocs'>[];
  scaffolds: readonly { scaffold: RecordOf<'scaffolds'>; tag: Tag }[];
  invoices: readonly RecordOf<'invoices'>[];
  hasHireDue: boolean;
}

export type NextStepKind =
  | 'priceDrawing'
  | 'openQuote'
  | 'addTerms'
  | 'openTerms'
  | 'bookErect'
  | 'writeRams'
  | 'finishRams'
  | 'tagScaffold'
  | 'handOver'
  | 'inspect'
  | 'bookStrike'
  | 'markStruck'
  | 'invoiceQuote'
  | 'invoiceHire'
  | 'addInvoice'
  | 'openInvoice'
  | 'closeJob';

export interface NextStep {
  kind: NextStepKind;
  /** The record that the step acts on; the job, for a step that adds a record to it. */
  recordId: string;
}

function createStep(kind: NextStepKind, record: { id: string } | false | undefined): NextStep | null {
  return record ? { kind, recordId: record.id } : null;
}

function findBooking({ bookings }: JobProgress, type: RecordOf<'bookings'>['type']): RecordOf<'bookings'> | undefined {
  return bookings.find((booking) => booking.type === type && booking.status !== 'cancelled');
}

function listSalesSteps({ job, drawings, quotes, hireTerms }: JobProgress): (NextStep | null)[] {
  const currentQuotes = quotes.filter((quote) => !quote.voidedAt);
  const terms = hireTerms.find((candidate) => !candidate.voidedAt);
  if (terms?.cancelled) return [];
  if (!terms?.signedAt && !currentQuotes.some((quote) => quote.status === 'accepted')) {
    return [createStep('openQuote', currentQuotes[0]) ?? createStep('priceDrawing', drawings[0])];
  }
  return [
    terms ? createStep('openTerms', !terms.signedAt && terms) : createStep('addTerms', job),
    createStep('bookErect', job),
  ];
}

function listErectionSteps({ job, safetyDocs, scaffolds }: JobProgress, hasStarted: boolean): (NextStep | null)[] {
  const ramsDocs = safetyDocs.filter((safetyDoc) => safetyDoc.kind === 'rams' && !safetyDoc.voidedAt);
  return [
    createStep('writeRams', ramsDocs.length === 0 && job),
    createStep('finishRams', !ramsDocs.some((rams) => rams.signedAt) && ramsDocs[0]),
    createStep('handOver', scaffolds[0]?.scaffold) ?? createStep('tagScaffold', hasStarted && job),
  ];
}

function listHireSteps(progress: JobProgress): (NextStep | null)[] {
  const { job, quotes, invoices, scaffolds, hasHireDue } = progress;
  const standing = scaffolds.filter(({ tag }) => tag.state !== 'struck');
  const billingSteps = compact([
    createStep('invoiceQuote', quotes.find(canConvertQuote)),
    createStep('invoiceHire', hasHireDue && job),
  ]);
  if (standing.length === 0 && (scaffolds.length > 0 || job.status === 'struck')) {
    const unpaidInvoice = invoices.find((invoice) => invoice.status !== 'paid');
    const finalStep = createStep(invoices.length > 0 ? 'closeJob' : 'addInvoice', billingSteps.length === 0 && job);
    return [...billingSteps, createStep('openInvoice', unpaidInvoice) ?? finalStep];
  }
  const dismantle = findBooking(progress, 'dismantle');
  return [
    createStep('inspect', standing.find(({ tag }) => tag.isDue)?.scaffold),
    createStep('handOver', standing.find(({ tag }) => tag.handedOverAt === null)?.scaffold),
    // With several scaffolds, a finished dismantle does not say which of them came down.
    createStep('markStruck', dismantle?.status === 'done' && scaffolds.length === 1 && standing[0].scaffold),
    ...billingSteps,
    createStep('bookStrike', !dismantle && job),
  ];
}

/** Returns what the office can do next to move the job on, most pressing first. No step is a precondition of another. */
export function listNextSteps(progress: JobProgress, today: CalendarDate): NextStep[] {
  const { job, scaffolds } = progress;
  if (job.status === 'closed') return [];
  const hasBeenErected = scaffolds.some(({ tag }) => tag.handedOverAt !== null || tag.state === 'struck');
  if (hasBeenErected || job.status === 'live' || job.status === 'struck') return compact(listHireSteps(progress));
  const erect = findBooking(progress, 'erect');
  if (!erect && scaffolds.length === 0) return compact(listSalesSteps(progress));
  return compact(listErectionSteps(progress, !erect || erect.date <= today || erect.status === 'done'));
}
