import { sum } from 'lodash-es';
import { calculatePercentage, divideAndRound } from './money';

export interface PricedLine {
  qty: number;
  unitPence: number;
  /** Overrides the document's `vatRate` when set. */
  vatRate?: number | null;
  /** Materials are excluded from the CIS deduction. */
  isMaterials?: boolean;
}

export interface PricedDocument {
  lines: readonly PricedLine[];
  vatRate: number;
  reverseCharge?: boolean;
  /** Null outside the Construction Industry Scheme; 0 for gross payment status. */
  cisRate?: number | null;
}

export interface VatBand {
  rate: number;
  netPence: number;
  vatPence: number;
}

export interface Totals {
  linePence: number[];
  subtotalPence: number;
  /** One band per VAT rate, highest first. Under the reverse charge these are noted and not charged. */
  vatBands: VatBand[];
  vatPence: number;
  reverseChargeVatPence: number;
  totalPence: number;
  /** The part of `subtotalPence` that is not materials. */
  cisBasePence: number;
  cisPence: number;
  /** `totalPence` less `cisPence`. */
  cashPence: number;
}

/** Standard, reduced and zero. */
export const UK_VAT_RATES: readonly number[] = [20, 5, 0];

const QUANTITY_SCALE = 1000n;
const PERCENT_SCALE = 10_000n;

/** Returns qty × unitPence in thousandths of a penny. */
function getScaledAmount(line: PricedLine): bigint {
  return BigInt(Math.round(line.qty * Number(QUANTITY_SCALE))) * BigInt(line.unitPence);
}

export function calculateLinePence(line: PricedLine): number {
  return divideAndRound(getScaledAmount(line), QUANTITY_SCALE);
}

function calculateVatBand(rate: number, lines: PricedLine[]): VatBand {
  const scaledNet = lines.reduce((total, line) => total + getScaledAmount(line), 0n);
  const vatPence = divideAndRound(scaledNet * BigInt(Math.round(rate * 100)), QUANTITY_SCALE * PERCENT_SCALE);
  return { rate, netPence: sum(lines.map(calculateLinePence)), vatPence };
}

/** The subtotal adds the rounded lines; VAT is rounded once per rate, on the unrounded sum. */
export function calculateTotals({ lines, vatRate, reverseCharge, cisRate }: PricedDocument): Totals {
  const getRate = (line: PricedLine): number => line.vatRate ?? vatRate;
  const rates = [...new Set(lines.map(getRate))].sort((first, second) => second - first);
  const vatBands = rates.map((rate) =>
    calculateVatBand(
      rate,
      lines.filter((line) => getRate(line) === rate),
    ),
  );
  const linePence = lines.map(calculateLinePence);
  const subtotalPence = sum(linePence);
  const bandVatPence = sum(vatBands.map((band) => band.vatPence));
  const vatPence = reverseCharge ? 0 : bandVatPence;
  const totalPence = subtotalPence + vatPence;
  const labourPence = sum(linePence.filter((_, index) => !lines[index].isMaterials));
  const cisBasePence = Math.max(0, Math.min(labourPence, subtotalPence));
  const cisPence = calculatePercentage(cisBasePence, cisRate ?? 0);
  return {
    linePence,
    subtotalPence,
    vatBands,
    vatPence,
    reverseChargeVatPence: bandVatPence - vatPence,
    totalPence,
    cisBasePence,
    cisPence,
    cashPence: totalPence - cisPence,
  };
}
