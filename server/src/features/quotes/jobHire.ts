/** Keeps a job's `includedWeeks` and `weeklyHireRate` consistent with its accepted quotes. */
import { combineQuotedHire, findAcceptedHire, hasHireTerms, isSameHire } from '@soleboard/core/quotes/agreedHire';
import type { RecordTransaction } from '../../records/RecordTransaction';
import type { Quote } from './quoteRecord';

export async function applyQuotedHire(transaction: RecordTransaction, quote: Quote): Promise<void> {
  const job = await transaction.get('jobs', quote.jobId);
  const hire = findAcceptedHire(job, quote, await transaction.list('quotes', { jobId: job.id }));
  if (hire) await transaction.update('jobs', job.id, hire);
}

/**
 * Replaces the hire that the job took from `voided` with that of a remaining accepted quote. Without one, a rate that
 * was a percentage of the void price is cleared before `hireStart`, so that the next quote does not inherit it.
 */
export async function revertQuotedHire(transaction: RecordTransaction, voided: Quote): Promise<void> {
  const job = await transaction.get('jobs', voided.jobId);
  const jobQuotes = await transaction.list('quotes', { jobId: job.id });
  const hireBeforeVoid = combineQuotedHire([...jobQuotes, { ...voided, voidedAt: null }]);
  if (!isSameHire(job, voided) && !isSameHire(job, hireBeforeVoid)) return;
  const remainingHire = combineQuotedHire(jobQuotes);
  if (hasHireTerms(remainingHire)) {
    await transaction.update('jobs', job.id, remainingHire);
  } else if (voided.extraHirePercent !== null && !job.hireStart) {
    await transaction.update('jobs', job.id, { weeklyHireRate: 0 });
  }
}
