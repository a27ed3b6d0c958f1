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

type TaxContext = Pick<OfferContext, 'company' | 'client'>;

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
export function copyOffer(original: RecordOf<'quotes'>, context: OfferContext): Offer {
  const blank = createBlankOffer(context);
  if (original.jobId === blank.jobId) return { ...applyCurrentTax(original, context), validUntil: blank.validUntil };
  return {
    ...blank,
    ...pick(original, 'summary', 'includedWeeks', 'weeklyHireRate', 'extraHirePercent'),
    lines: original.lines.map((line) => omit(line, 'drawingId', 'vatRate')),
  };
}

export function pickOffer(quote: Offer): Offer {
  return pick(quote, offerSchema.keyof().options);
}

/** Sets every line to the company's default VAT rate, which is 0 if it is unregistered. */
export function resetVat(offer: Offer, company: OfferContext['company']): Offer {
  const lines = offer.lines.map((line) => omit(line, 'vatRate'));
  return { ...offer, vatRate: getDefaultVatRate(company), reverseCharge: false, lines };
}

/** Removes VAT if the company is unregistered, and the reverse charge and CIS if the client is private. */
export function removeInapplicableTax(offer: Offer, { company, client }: TaxContext): Offer {
  const taxed = company.vatRegistered ? offer : resetVat(offer, company);
  return client.isPrivate ? { ...taxed, reverseCharge: false, cisRate: null } : taxed;
}

/** Returns the offer of `quote` with the tax that follows from the current VAT registration and kind of client. */
export function applyCurrentTax(quote: RecordOf<'quotes'>, context: TaxContext): Offer {
  const wasUnregistered = quote.parties?.company.vatRegistered === false;
  const offer = pickOffer(quote);
  return removeInapplicableTax(wasUnregistered ? resetVat(offer, context.company) : offer, context);
}

/** True if `applyCurrentTax` would change what the client pays. */
export function isTaxOutdated(quote: RecordOf<'quotes'>, context: TaxContext): boolean {
  return calculateTotals(applyCurrentTax(quote, context)).cashPence !== calculateTotals(quote).cashPence;
}

export function calculateWeeklyHireRate(offer: Pick<Offer, 'lines' | 'weeklyHireRate' | 'extraHirePercent'>): number {
  if (offer.extraHirePercent === null) return offer.weeklyHireRate;
  const { subtotalPence } = calculateTotals({ lines: offer.lines, vatRate: 0 });
  return Math.min(limits.pence, calculatePercentage(Math.max(0, subtotalPence), offer.extraHirePercent));
}

/** VAT that is charged is always shown, even if the company has since deregistered. */
export function shouldShowVat(offer: Offer, company: { vatRegistered: boolean }): boolean {
  return company.vatRegistered || calculateTotals(offer).vatPence !== 0;
}

export function getQuoteContent(quote: RecordOf<'quotes'>, parties: Parties): QuoteContent {
  const issuedOn = getLondonDate(quote.sentAt ?? quote.acceptedAt ?? quote.updatedAt);
  return { number: quote.number, revision: quote.revision, issuedOn, parties, offer: pickOffer(quote) };
}
