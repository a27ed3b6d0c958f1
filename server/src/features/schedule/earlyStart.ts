import { findCancellationPeriod, formatConsentRefusal } from '@soleboard/core/schedule/cancellationPeriod';
import { createRuleError } from '../../http/errors';
import type { Patch, Write } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';

const NO_CONSENT: Patch<'bookings'> = {
  earlyStartConsent: false,
  earlyStartMethod: null,
  earlyStartRecordedAt: null,
  earlyStartRecordedBy: null,
};

/** A booking made before the client signed can still have its gang or note edited. */
function needsPeriodCheck({ input, previous }: Write<'bookings'>): boolean {
  if (input.status === 'cancelled') return false;
  if (!previous || previous.status === 'cancelled' || previous.earlyStartConsent) return true;
  return previous.date !== input.date || previous.jobId !== input.jobId;
}

/** Returns the consent fields to store. Throws 422 for a booking inside a cancellation period without consent. */
export async function prepareEarlyStart(
  transaction: RecordTransaction,
  write: Write<'bookings'>,
): Promise<Patch<'bookings'>> {
  const { input, previous, body } = write;
  const { jobId } = input;
  // One client's consent does not follow a booking to another job.
  if (input.earlyStartConsent && previous?.earlyStartConsent && previous.jobId === jobId) return {};
  if (body.earlyStartConsent === true) {
    return { earlyStartRecordedAt: transaction.now, earlyStartRecordedBy: transaction.user?.id ?? null };
  }
  if (!needsPeriodCheck(write)) return NO_CONSENT;

  const hireTerms = await transaction.list('hireTerms', { jobId });
  const quotes = await transaction.list('quotes', { jobId });
  const period = findCancellationPeriod({ hireTerms, quotes }, input.date);
  if (!period?.needsConsent) return NO_CONSENT;
  const message = formatConsentRefusal(period);
  throw createRuleError('earlyStartConsentRequired', message, {
    cancelUntil: period.cancelUntil,
    fields: { earlyStartConsent: message },
  });
}
