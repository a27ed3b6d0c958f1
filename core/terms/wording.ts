import type { HireCharges } from '../records/terms/hireTerms';
import { calculatePercentage, formatPence } from '../rules/money';
import { formatCount } from '../rules/text';

export interface Clause {
  heading: string | null;
  text: string;
}

const CLAUSE_PATTERN = /^(\d+\. [^\n]{0,59}[^\n.,;])\n([\s\S]+)$/;

/** Splits `termsText` at blank lines. A short numbered first line becomes its clause's heading; no words are changed. */
export function splitClauses(termsText: string): Clause[] {
  const paragraphs = termsText.replace(/\r\n?/g, '\n').split(/\n{2,}/);
  return paragraphs
    .filter((paragraph) => paragraph.trim() !== '')
    .map((paragraph) => {
      const match = CLAUSE_PATTERN.exec(paragraph);
      return match ? { heading: match[1], text: match[2] } : { heading: null, text: paragraph };
    });
}

/** A private client must see the rate with VAT. A business sees it before VAT, which may be reverse charged. */
function formatWeeklyCharge({ weeklyHireRate, vatRate }: HireCharges, isPrivate: boolean): string {
  if (vatRate === 0) return `${formatPence(weeklyHireRate)} a week`;
  if (!isPrivate) return `${formatPence(weeklyHireRate)} a week before VAT`;
  return `${formatPence(weeklyHireRate + calculatePercentage(weeklyHireRate, vatRate))} a week with VAT`;
}

export function listChargeFacts(charges: HireCharges | null, isPrivate: boolean): [label: string, value: string][] {
  if (!charges) return [];
  const facts: [string, string][] = [];
  if (charges.includedWeeks > 0) facts.push(['Hire included', formatCount(charges.includedWeeks, 'week')]);
  if (charges.weeklyHireRate > 0) facts.push(['Extra hire', formatWeeklyCharge(charges, isPrivate)]);
  return facts;
}
