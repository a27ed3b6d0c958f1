import { compact, maxBy } from 'lodash-es';
import type { Evidence } from '../records/evidence';
import type { RecordOf } from '../records/registry';
import { formatDate, type CalendarDate } from '../rules/calendar';

type AgreementFields = 'cancelUntil' | 'voidedAt';

/** The records of one job that can start a cancellation period. */
export interface JobAgreements {
  hireTerms: readonly Pick<RecordOf<'hireTerms'>, AgreementFields | 'evidence'>[];
  quotes: readonly Pick<RecordOf<'quotes'>, AgreementFields | 'acceptance'>[];
}

export interface CancellationPeriod {
  cancelUntil: CalendarDate;
  /** The signing at which the client asked for an early start, if they did. */
  earlyStartRequest: Evidence | null;
  /** True if a booking on the date needs consent recorded on it. It is false on the last day itself. */
  needsConsent: boolean;
}

/** Returns the cancellation period that has not ended by `date`, or null if there is none. */
export function findCancellationPeriod(
  { hireTerms, quotes }: JobAgreements,
  date: CalendarDate,
): CancellationPeriod | null {
  const agreements = [...hireTerms, ...quotes.map((quote) => ({ ...quote, evidence: quote.acceptance }))];
  const open = agreements.filter(({ cancelUntil, voidedAt }) => !voidedAt && cancelUntil && date <= cancelUntil);
  const cancelUntil = maxBy(open, 'cancelUntil')?.cancelUntil;
  if (!cancelUntil) return null;
  const earlyStartRequest = compact(open.map(({ evidence }) => evidence)).find(({ earlyStart }) => earlyStart) ?? null;
  return { cancelUntil, earlyStartRequest, needsConsent: date < cancelUntil && !earlyStartRequest };
}

export function formatConsentRefusal({ cancelUntil }: CancellationPeriod): string {
  return `The client can cancel until ${formatDate(cancelUntil)}. Book on or after that day, or record that they asked to start early.`;
}
