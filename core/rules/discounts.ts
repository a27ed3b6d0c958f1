import { filter, groupBy, isEqual, mapValues, partition, reject, sum, sumBy, uniq } from 'lodash-es';
import { pickLineTax, type Line } from '../records/lines';
import { divideAndRound } from './money';
import { replaceMatches } from './replaceMatches';
import { calculateLinePence } from './totals';

export function isDiscountLine(line: Line): boolean {
  return line.unitPence < 0;
}

function groupByTax(lines: readonly Line[]): Record<string, Line[]> {
  return groupBy(lines, (line) => `${line.vatRate ?? ''}/${Boolean(line.isMaterials)}`);
}

function hasSameTaxSplit(lines: readonly Line[], otherLines: readonly Line[]): boolean {
  const [split, otherSplit] = [lines, otherLines].map((each) =>
    mapValues(groupByTax(each), (group) => sumBy(group, calculateLinePence)),
  );
  return isEqual(split, otherSplit);
}

/**
 * Returns negative lines that add up to `amountPence`. The discount is split in proportion between the VAT rates and
 * the labour and materials in `lines`, so that VAT and CIS fall with the price.
 */
export function buildDiscountLines(lines: readonly Line[], desc: string, amountPence: number): Line[] {
  const groups = Object.values(groupByTax(lines))
    .map((group) => ({ sample: group[0], netPence: sumBy(group, calculateLinePence) }))
    .filter((group) => group.netPence > 0);
  const netAmounts = groups.map((group) => group.netPence);
  // Rounding the running total keeps the shares' sum exact.
  const getCumulativeShare = (groupCount: number): number =>
    divideAndRound(BigInt(amountPence) * BigInt(sum(netAmounts.slice(0, groupCount))), BigInt(sum(netAmounts)));
  return groups
    .map(({ sample }, index) => ({
      desc,
      qty: 1,
      unitPence: getCumulativeShare(index) - getCumulativeShare(index + 1),
      ...pickLineTax(sample),
    }))
    .filter((line) => line.unitPence !== 0);
}

/** Returns the proportional shares of each discount in `lines`, by `desc`. Negative lines with one `desc` are one discount. */
function splitDiscounts(lines: readonly Line[]): Map<string, Line[]> {
  const [discounts, charges] = partition(lines, isDiscountLine);
  const sharesByDesc = new Map<string, Line[]>();
  for (const desc of uniq(discounts.map((line) => line.desc))) {
    const amountPence = -sumBy(filter(discounts, { desc }), calculateLinePence);
    sharesByDesc.set(desc, buildDiscountLines(charges.concat(...sharesByDesc.values()), desc, amountPence));
  }
  return sharesByDesc;
}

/**
 * Splits the discounts in `lines` again if the charges differ from those in `previousLines`. Their amounts do not change.
 * A credit whose quantity or tax was set by hand, and so was not in proportion before, stays as it is.
 */
export function reallocateDiscounts(previousLines: readonly Line[], lines: Line[]): Line[] {
  if (!lines.some(isDiscountLine)) return lines;
  if (hasSameTaxSplit(reject(previousLines, isDiscountLine), reject(lines, isDiscountLine))) return lines;
  const previousSplit = splitDiscounts(previousLines);
  let result = lines;
  for (const [desc, shares] of splitDiscounts(lines)) {
    const isShare = (line: Line): boolean => isDiscountLine(line) && line.desc === desc;
    const oldShares = lines.filter(isShare);
    // A split is empty while there are no charges.
    const previousShares = previousSplit.get(desc) ?? [];
    const wasProportional = previousShares.length === 0 || hasSameTaxSplit(oldShares, previousShares);
    const isAutomatic = wasProportional && oldShares.every(({ qty }) => qty === 1);
    if (isAutomatic && shares.length > 0 && !hasSameTaxSplit(oldShares, shares)) {
      result = replaceMatches(result, isShare, shares);
    }
  }
  return result;
}
