import type { HireCharges } from '../records/terms/hireTerms';
import { formatPence } from '../rules/money';
import { formatCount } from '../rules/text';
import { calculateTotals } from '../rules/totals';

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

/** Returns the labelled hire charges. The weekly rate is given with VAT, as a private client must see it. */
export function listChargeFacts(charges: HireCharges | null): [label: string, value: string][] {
  if (!charges) return [];
  const { includedWeeks, weeklyHireRate, vatRate } = charges;
  const facts: [string, string][] = [];
  if (includedWeeks > 0) facts.push(['Hire included', formatCount(includedWeeks, 'week')]);
  if (weeklyHireRate > 0) {
    const { totalPence } = calculateTotals({ lines: [{ qty: 1, unitPence: weeklyHireRate }], vatRate });
    facts.push(['Extra hire', `${formatPence(totalPence)} a week${vatRate > 0 ? ' with VAT' : ''}`]);
  }
  return facts;
}
