/** Text that the app, the client's page and the PDF share. */
import type { SigningMethod } from '../records/evidence';
import type { Offer, QuoteContent } from '../records/quotes/quote';
import { calculatePercentage, formatPence } from '../rules/money';
import { formatQuoteReference, joinParts } from '../rules/text';
import { calculateTotals } from '../rules/totals';

type QuoteNumber = Pick<QuoteContent, 'number' | 'revision'>;

/** A consumer is bound only if the button states the obligation to pay. */
export const ACCEPT_LABEL = 'Accept and agree to pay';

export const acceptanceLabels: Record<SigningMethod, string> = {
  online: 'Accepted online',
  device: 'Signed in person',
  paper: 'Signed on paper',
  office: 'Recorded by the office',
};

/** Returns `Q-1042`, or `Q-1042 rev 2` once revised. */
export function formatQuoteNumber({ number, revision }: QuoteNumber): string {
  return joinParts([formatQuoteReference(number), revision > 1 && `rev ${revision}`], ' ');
}

export function getQuoteFilename({ number, revision }: QuoteNumber, suffix?: 'signed' | 'signed-in-person'): string {
  return `${joinParts(['Quote', number !== null && String(number), revision > 1 && `rev${revision}`, suffix], '-')}.pdf`;
}

function joinHireTerms(includedWeeks: number, weeklyPence: number, vatNote: string): string {
  const weeklyCharge = weeklyPence > 0 && `${formatPence(weeklyPence)} a week${vatNote}`;
  if (includedWeeks === 0) return weeklyCharge ? `Hire is ${weeklyCharge}` : '';
  const weeks = includedWeeks === 1 ? '1 week’s' : `${includedWeeks} weeks’`;
  return joinParts([`${weeks} hire included`, weeklyCharge], ', then ');
}

/** The hire terms before VAT, for the contractor. Empty if the quote has none. */
export function describeHire({ includedWeeks, weeklyHireRate }: Offer): string {
  return joinHireTerms(includedWeeks, weeklyHireRate, '');
}

/** A private client must be told the weekly charge with VAT. A zero rate does not extend to hire: see `getHireCharges`. */
export function describeHireForClient({ offer, parties }: QuoteContent): string {
  const { includedWeeks, weeklyHireRate, vatRate } = offer;
  if (vatRate === 0 && !parties.company.vatRegistered) return describeHire(offer);
  return vatRate > 0 && parties.client?.isPrivate && !offer.reverseCharge
    ? joinHireTerms(includedWeeks, weeklyHireRate + calculatePercentage(weeklyHireRate, vatRate), ' with VAT')
    : joinHireTerms(includedWeeks, weeklyHireRate, ' before VAT');
}

/** Null if the quote has no terms and its client no right to cancel. */
export function getTermsHeading({ offer, parties }: QuoteContent): string | null {
  const canCancel = parties.client?.isPrivate;
  if (offer.termsText.trim() === '') return canCancel ? 'Your right to cancel' : null;
  return canCancel ? 'Terms and your right to cancel' : 'Terms';
}

/** The words that follow the total. */
export function getVatNote(offer: Offer): string {
  if (offer.reverseCharge) return 'with VAT reverse charged';
  return calculateTotals(offer).vatPence === 0 ? '' : 'including VAT';
}

/** Returns `£1,500.00 including VAT`. */
export function describeTotal(offer: Offer): string {
  return joinParts([formatPence(calculateTotals(offer).totalPence), getVatNote(offer)], ' ');
}
