import type { Line } from '../records/lines';
import { formatPence } from './money';
import { joinParts } from './text';
import { calculateTotals, type PricedDocument } from './totals';

export function formatQuantity({ qty, unit }: Line): string {
  return joinParts([String(qty), unit], ' ');
}

/** Returns `102 m² × £11.00`, followed by the line's own VAT rate and materials mark. */
export function describeLine(line: Line, showsVat: boolean): string {
  return joinParts([
    `${formatQuantity(line)} × ${formatPence(line.unitPence)}`,
    showsVat && typeof line.vatRate === 'number' && `VAT ${line.vatRate}%`,
    line.isMaterials && 'Materials',
  ]);
}

/** Returns the statement that a reverse-charge document must carry, or null for any other. */
export function getReverseChargeNote(document: PricedDocument): string | null {
  if (!document.reverseCharge) return null;
  const amounts = calculateTotals(document)
    .vatBands.filter((band) => band.rate > 0)
    .map((band) => `${formatPence(band.vatPence)} at ${band.rate}%`);
  if (amounts.length === 0) return null;
  return `Reverse charge (VAT Act 1994, section 55A): customer must account to HMRC for VAT of ${amounts.join(' and ')}.`;
}

const MAX_SHORT_DESCRIPTION_LENGTH = 48;

/** A long description takes the full width of its row, with the amount beneath it. */
export function hasLongDescription({ desc }: Pick<Line, 'desc'>): boolean {
  return desc.length > MAX_SHORT_DESCRIPTION_LENGTH;
}
