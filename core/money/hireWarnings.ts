/** Finds where a job's hire dates disagree with its site records in a way that only the office can resolve. */
import { compact, max, min, uniq } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import { addDays, formatDate, getLondonDate, type CalendarDate } from '../rules/calendar';
import { getJobHireSpan, hasGapBetween, listHireSpans, type HireHistory, type HireSpan } from './hireSpans';
import { formatDateRange, listUninvoicedHire } from './hireWeeks';

/** The inclusive days between two phases of a job. */
interface HireGap {
  from: CalendarDate;
  to: CalendarDate;
}

function listHireGaps(spans: readonly HireSpan[]): HireGap[] {
  const starts = uniq(compact(spans.map(({ start }) => start))).sort();
  return starts.flatMap((nextStart) => {
    const earlierEnds = spans.filter(({ start }) => start && start < nextStart).map(({ end }) => end ?? nextStart);
    const end = max(earlierEnds);
    return end && hasGapBetween(end, nextStart) ? { from: addDays(end, 1), to: addDays(nextStart, -1) } : [];
  });
}

function describeGap({ from, to }: HireGap): string {
  const days = from === to ? `on ${formatDate(from)}` : `from ${formatDateRange(from, to)}`;
  return `No scaffold was on hire ${days}, but the weeks to invoice include that time. Edit the invoice before you send it if you do not charge for it.`;
}

function findUnchargedPhaseWarning({ offHireDate }: RecordOf<'jobs'>, spans: readonly HireSpan[]): string | null {
  if (!offHireDate) return null;
  const laterSpans = spans.filter(({ start, end }) => start && start >= offHireDate && (!end || end > offHireDate));
  const start = min(laterSpans.map((span) => span.start));
  if (!start) return null;
  return `Hire ended on ${formatDate(offHireDate)}, so the scaffold handed over on ${formatDate(start)} is not being charged. Change or clear the off-hire date to charge for it.`;
}

/** The last strike ends the hire even if another scaffold has no handover, which may only be unrecorded. */
function findUnstartedScaffoldWarning({ offHireDate }: RecordOf<'jobs'>, history: HireHistory): string | null {
  const scaffold = history.scaffolds.find(({ handedOverAt, struckAt }) => !handedOverAt && !struckAt);
  if (!offHireDate || !scaffold || offHireDate !== getJobHireSpan(history).end) return null;
  return `Hire ended with the strike on ${formatDate(offHireDate)}, because “${scaffold.description}” has no handover. If it is in use, clear the off-hire date. If it was never built, delete it.`;
}

/** A certificate that was voided on the day of signing cannot have covered any hire. */
function findVoidHandoverWarning({ hireStart }: RecordOf<'jobs'>, history: HireHistory): string | null {
  const voidDates = history.handovers.flatMap(({ signedAt, voidedAt }) =>
    signedAt && voidedAt && getLondonDate(signedAt) < getLondonDate(voidedAt) ? getLondonDate(signedAt) : [],
  );
  const date = min(voidDates);
  if (!date || (hireStart && hireStart <= date)) return null;
  const isStartConfirmed =
    hireStart !== getJobHireSpan(history).start || history.invoices.some((invoice) => invoice.hireWeeksFrom);
  if (isStartConfirmed) return null;
  return `The handover of ${formatDate(date)} was voided, so hire does not start then. If the scaffold was in use from that day, make it the hire start.`;
}

/** Returns user-facing messages. A closed job is only checked for gaps in the weeks that it has left to invoice. */
export function listHireWarnings(job: RecordOf<'jobs'>, history: HireHistory, today: CalendarDate): string[] {
  if (!job.weeklyHireRate) return [];
  const spans = listHireSpans(history);
  const gapWarnings = listHireGaps(spans)
    .filter((gap) =>
      listUninvoicedHire(job, history.invoices, today).some(({ from, to }) => from <= gap.to && gap.from <= to),
    )
    .map(describeGap);
  if (job.status === 'closed') return gapWarnings;
  return compact([
    findVoidHandoverWarning(job, history),
    findUnchargedPhaseWarning(job, spans),
    findUnstartedScaffoldWarning(job, history),
    ...gapWarnings,
  ]);
}
