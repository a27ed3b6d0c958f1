import { omit, pick } from 'lodash-es';
import { getDefaultVatRate } from '../records/company/company';
import type { Parties } from '../records/parties';
import { offerSchema, type Offer, type QuoteContent } from '../records/quotes/quote';
import type { RecordOf } from '../records/registry';
import { addDays, getLondonDate, type CalendarDate } from '../rules/calendar';
import { limits } from '../rules/limits';
import { calculatePercentage } from '../rules/money';
import { calculateTotals } from '../rules/totals';

export const NEGATIVE_TOTAL_MESSAGE = 'The discounts come to more than the price.';

export interface OfferContext {
  company: RecordOf<'companies'>;
  client: RecordOf<'clients'>;
  job: RecordOf<'jobs'>;
  today: CalendarDate;
}

/** A job that already has a hire rate keeps its terms, so that a quote for further work does not change them. */
function getDefaultHire({ company, job }: OfferContext): Partial<Offer> {
  if (job.weeklyHireRate > 0) return pick(job, 'includedWeeks', 'weeklyHireRate');
  const includedWeeks = job.includedWeeks || company.defaultIncludedWeeks;
  return company.extraHireBasis === 'percent'
    ? { includedWeeks, extraHirePercent: company.extraHirePercent }
    : { includedWeeks, weeklyHireRate: company.extraHirePence };
}

/** Returns a quote with no lines, filled in from the company's settings, the client and the job. */
export function createBlankOffer(context: OfferContext): Offer {
  const { company, client, job, today } = context;
  return offerSchema.parse({
    jobId: job.id,
    vatRate: getDefaultVatRate(company),
    reverseCharge: company.vatRegistered && !client.isPrivate && client.reverseCharge,
    cisRate: client.isPrivate ? null : client.cisRate,
    validUntil: addDays(today, company.quoteValidityDays),
    termsText: !client.isPrivate && company.businessTermsText.trim() ? company.businessTermsText : company.termsText,
    ...getDefaultHire(context),
  });
}

/** A copy for another job keeps the lines and the hire, and drops what belongs to the first site and client. */
export function copyOffer(original: Offer, context: OfferContext): Offer {
  const blank = createBlankOffer(context);
  if (original.jobId === blank.jobId) {
    const copy = { ...pickOffer(original), validUntil: blank.validUntil };
    return context.company.vatRegistered ? copy : removeVat(copy);
  }
  return {
    ...blank,
    ...pick(original, 'summary', 'includedWeeks', 'weeklyHireRate', 'extraHirePercent'),
    lines: original.lines.map((line) => omit(line, 'drawingId', 'vatRate')),
  };
}

export function pickOffer(quote: Offer): Offer {
  return pick(quote, offerSchema.keyof().options);
}

export function removeVat(offer: Offer): Offer {
  return { ...offer, vatRate: 0, reverseCharge: false, lines: offer.lines.map((line) => omit(line, 'vatRate')) };
}

export function calculateWeeklyHireRate(offer: Pick<Offer, 'lines' | 'weeklyHireRate' | 'extraHirePercent'>): number {
  if (offer.extraHirePercent === null) return offer.weeklyHireRate;
  const { subtotalPence } = calculateTotals({ lines: offer.lines, vatRate: 0 });
  return Math.min(limits.pence, calculatePercentage(Math.max(0, subtotalPence), offer.extraHirePercent));
}

export function hasHireTerms({ includedWeeks, weeklyHireRate }: Offer): boolean {
  return includedWeeks > 0 || weeklyHireRate > 0;
}

/** VAT that is charged is always shown, even if the company has since deregistered. */
export function shouldShowVat(offer: Offer, company: { vatRegistered: boolean }): boolean {
  return company.vatRegistered || calculateTotals(offer).vatPence !== 0;
}

export function getQuoteContent(quote: RecordOf<'quotes'>, parties: Parties): QuoteContent {
  const issuedOn = getLondonDate(quote.sentAt ?? quote.acceptedAt ?? quote.updatedAt);
  return { number: quote.number, revision: quote.revision, issuedOn, parties, offer: pickOffer(quote) };
}
