import { groupBy, isEqual, mapValues, partition, reject, sum, sumBy, uniq } from 'lodash-es';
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

/**
 * Splits each discount in `lines` again if the charges differ from those in `previousLines`. Negative lines with the
 * same `desc` are one discount, and its amount does not change.
 */
export function reallocateDiscounts(previousLines: readonly Line[], lines: Line[]): Line[] {
  const [discounts, charges] = partition(lines, isDiscountLine);
  if (discounts.length === 0 || hasSameTaxSplit(reject(previousLines, isDiscountLine), charges)) return lines;
  let result = lines;
  const earlierShares: Line[] = [];
  for (const desc of uniq(discounts.map((line) => line.desc))) {
    const isShare = (line: Line): boolean => isDiscountLine(line) && line.desc === desc;
    const oldShares = lines.filter(isShare);
    const shares = buildDiscountLines([...charges, ...earlierShares], desc, -sumBy(oldShares, calculateLinePence));
    // `shares` is empty if no charge is left. The discount then stays as it is until one is added.
    if (shares.length > 0 && !hasSameTaxSplit(oldShares, shares)) result = replaceMatches(result, isShare, shares);
    earlierShares.push(...shares);
  }
  return result;
}
