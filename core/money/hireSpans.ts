/** Derives from a job's site records when each of its scaffolds was on hire. */
import { compact, max, min } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import { addDays, getLondonDate, type CalendarDate } from '../rules/calendar';

/** The records of one job. */
export interface HireHistory {
  scaffolds: readonly RecordOf<'scaffolds'>[];
  handovers: readonly RecordOf<'handovers'>[];
  inspections: readonly RecordOf<'inspections'>[];
  invoices: readonly RecordOf<'invoices'>[];
}

export interface HireSpan {
  /** Null if the scaffold has not been handed over. */
  start: CalendarDate | null;
  /** Null if the scaffold has not been struck. */
  end: CalendarDate | null;
}

/**
 * Returns the signing times of the void certificates under which `scaffold` was inspected or hire was invoiced. The
 * scaffold was in use, so these were voided for their content and still date the hire.
 */
function listUsedVoidHandoverTimes(scaffold: RecordOf<'scaffolds'>, history: HireHistory): string[] {
  return history.handovers.flatMap(({ scaffoldId, signedAt, voidedAt }) => {
    if (scaffoldId !== scaffold.id || !signedAt || !voidedAt) return [];
    const replacedAt = scaffold.handedOverAt ?? voidedAt;
    const wasInspected = history.inspections
      .filter((inspection) => inspection.scaffoldId === scaffoldId && !inspection.voidedAt)
      .some(({ date }) => date >= signedAt && (date < voidedAt || getLondonDate(date) < getLondonDate(replacedAt)));
    const wasInvoiced = history.invoices.some(
      ({ hireWeeksFrom, createdAt }) => hireWeeksFrom && createdAt >= signedAt && createdAt <= voidedAt,
    );
    return wasInspected || wasInvoiced ? signedAt : [];
  });
}

export function getHireSpan(scaffold: RecordOf<'scaffolds'>, history: HireHistory): HireSpan {
  const startTime = min(compact([scaffold.handedOverAt, ...listUsedVoidHandoverTimes(scaffold, history)]));
  return {
    start: startTime ? getLondonDate(startTime) : null,
    end: scaffold.struckAt && getLondonDate(scaffold.struckAt),
  };
}

export function listHireSpans(history: HireHistory): HireSpan[] {
  return history.scaffolds.map((scaffold) => getHireSpan(scaffold, history));
}

/** Returns the first handover and the last strike. Scaffolds never handed over count only if the job has no others. */
export function getJobHireSpan(history: HireHistory): HireSpan {
  const spans = listHireSpans(history);
  const startedSpans = spans.filter(({ start }, index) => start || history.scaffolds[index].wasHandedOver);
  const ends = (startedSpans.length > 0 ? startedSpans : spans).map(({ end }) => end);
  return {
    start: min(startedSpans.map(({ start }) => start)) ?? null,
    end: ends.includes(null) ? null : (max(ends) ?? null),
  };
}

/** True if at least one whole day lies between `end` and `nextStart`. */
export function hasGapBetween(end: CalendarDate, nextStart: CalendarDate): boolean {
  return nextStart > addDays(end, 1);
}
