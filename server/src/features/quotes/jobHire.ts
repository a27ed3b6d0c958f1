/** Keeps a job's `includedWeeks` and `weeklyHireRate` consistent with its accepted quotes. */
import { hasHireTerms, isSameHire, listHireQuotes, pickHire } from '@soleboard/core/quotes/agreedHire';
import type { RecordTransaction } from '../../records/RecordTransaction';
import type { Quote } from './quoteRecord';

async function findHighestHireQuote(transaction: RecordTransaction, jobId: string): Promise<Quote | undefined> {
  return listHireQuotes(await transaction.list('quotes', { jobId })).at(0);
}

/** Copies the hire of `quote` to its job, unless another accepted quote has a higher `weeklyHireRate`. */
export async function applyQuotedHire(transaction: RecordTransaction, quote: Quote): Promise<void> {
  const highest = await findHighestHireQuote(transaction, quote.jobId);
  if (hasHireTerms(quote) && quote.weeklyHireRate >= (highest?.weeklyHireRate ?? 0)) {
    await transaction.update('jobs', quote.jobId, pickHire(quote));
  }
}

/**
 * Replaces the hire that the job took from `voided` with that of a remaining accepted quote. Without one, a rate that
 * was a percentage of the void price is cleared before `hireStart`, so that the next quote does not inherit it.
 */
export async function revertQuotedHire(transaction: RecordTransaction, voided: Quote): Promise<void> {
  const job = await transaction.get('jobs', voided.jobId);
  if (!isSameHire(job, voided)) return;
  const remaining = await findHighestHireQuote(transaction, job.id);
  if (remaining) {
    await transaction.update('jobs', job.id, pickHire(remaining));
  } else if (voided.extraHirePercent !== null && !job.hireStart) {
    await transaction.update('jobs', job.id, { weeklyHireRate: 0 });
  }
}
