/** The hire that a job's accepted quotes agree. */
import { orderBy } from 'lodash-es';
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

/**
 * Returns the job's hire at the VAT rate that the client was quoted. A quote at 0% falls back to the company's default,
 * because zero-rating covers erection and not hire.
 */
export function getHireCharges(job: Hire, company: RecordOf<'companies'>, jobQuotes: readonly Quote[]): HireCharges {
  const quotedRate = listHireQuotes(jobQuotes).at(0)?.vatRate;
  return { ...pickHire(job), vatRate: company.vatRegistered && quotedRate ? quotedRate : getDefaultVatRate(company) };
}
