/** The hire that a job's accepted quotes agree. */
import { orderBy, sortBy } from 'lodash-es';
import { getDefaultVatRate } from '../records/company/company';
import type { Offer } from '../records/quotes/quote';
import type { RecordOf } from '../records/registry';
import type { HireCharges } from '../records/terms/hireTerms';

type Quote = RecordOf<'quotes'>;
type Hire = Pick<Offer, 'includedWeeks' | 'weeklyHireRate'>;

export function pickHire({ includedWeeks, weeklyHireRate }: Hire): Hire {
  return { includedWeeks, weeklyHireRate };
}

export function isSameHire(first: Hire, second: Hire): boolean {
  return first.includedWeeks === second.includedWeeks && first.weeklyHireRate === second.weeklyHireRate;
}

export function hasHireTerms({ includedWeeks, weeklyHireRate }: Hire): boolean {
  return includedWeeks > 0 || weeklyHireRate > 0;
}

/** Lists the accepted, non-void quotes with hire terms: highest `weeklyHireRate` first, then latest `acceptedAt`. */
export function listHireQuotes(jobQuotes: readonly Quote[]): Quote[] {
  const agreed = jobQuotes.filter((quote) => quote.status === 'accepted' && !quote.voidedAt && hasHireTerms(quote));
  return orderBy(agreed, ['weeklyHireRate', 'acceptedAt'], ['desc', 'desc']);
}

/** Applies a further quote to `agreed`. It never reduces `includedWeeks` or clears `weeklyHireRate`. */
function extendHire(agreed: Hire, quote: Hire): Hire {
  return {
    includedWeeks: Math.max(agreed.includedWeeks, quote.includedWeeks),
    weeklyHireRate: quote.weeklyHireRate || agreed.weeklyHireRate,
  };
}

function isFromVoidQuote(hire: Hire, jobQuotes: readonly Quote[]): boolean {
  return jobQuotes.some((quote) => quote.voidedAt && isSameHire(quote, hire));
}

/** True if an accepted quote has hire terms, or hire is running at a rate that did not come from a void quote. */
function isHireAgreed(job: RecordOf<'jobs'>, jobQuotes: readonly Quote[]): boolean {
  if (listHireQuotes(jobQuotes).length > 0) return true;
  return job.hireStart !== null && job.weeklyHireRate > 0 && !isFromVoidQuote(job, jobQuotes);
}

/** Returns the job's hire once `quote` is accepted, or null if it stays as it is. `jobQuotes` precede the acceptance. */
export function findAcceptedHire(job: RecordOf<'jobs'>, quote: Hire, jobQuotes: readonly Quote[]): Hire | null {
  const highestRate = listHireQuotes(jobQuotes).at(0)?.weeklyHireRate ?? 0;
  if (!hasHireTerms(quote) || quote.weeklyHireRate < highestRate) return null;
  if (isHireAgreed(job, jobQuotes)) return extendHire(job, quote);
  const typedRate = isFromVoidQuote(job, jobQuotes) ? 0 : job.weeklyHireRate;
  return extendHire({ includedWeeks: 0, weeklyHireRate: typedRate }, quote);
}

/** Returns the hire that accepting `jobQuotes` in order gives a job whose hire is never edited. */
export function combineQuotedHire(jobQuotes: readonly Quote[]): Hire {
  let hire: Hire = { includedWeeks: 0, weeklyHireRate: 0 };
  for (const quote of sortBy(listHireQuotes(jobQuotes), 'acceptedAt')) {
    if (quote.weeklyHireRate >= hire.weeklyHireRate) hire = extendHire(hire, quote);
  }
  return hire;
}

/**
 * Returns the job's hire at the VAT rate that the client was quoted. A quote at 0% falls back to the company's default,
 * because zero-rating covers erection and not hire.
 */
export function getHireCharges(job: Hire, company: RecordOf<'companies'>, jobQuotes: readonly Quote[]): HireCharges {
  const quotedRate = listHireQuotes(jobQuotes).at(0)?.vatRate;
  return { ...pickHire(job), vatRate: company.vatRegistered && quotedRate ? quotedRate : getDefaultVatRate(company) };
}
