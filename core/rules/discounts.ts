import { groupBy, sum, sumBy } from 'lodash-es';
import type { Line } from '../records/lines';
import { divideAndRound } from './money';
import { calculateLinePence } from './totals';

/**
 * Returns negative lines that add up to `amountPence`. The discount is split in proportion between the VAT rates and
 * the labour and materials in `lines`, so that VAT and CIS fall with the price.
 */
export function buildDiscountLines(lines: readonly Line[], desc: string, amountPence: number): Line[] {
  const groups = Object.values(groupBy(lines, (line) => `${line.vatRate ?? ''}/${Boolean(line.isMaterials)}`))
    .map((group) => ({ sample: group[0], netPence: sumBy(group, calculateLinePence) }))
    .filter((group) => group.netPence > 0);
  const netAmounts = groups.map((group) => group.netPence);
  // Rounding the running total keeps the shares' sum exact.
  const getCumulativeShare = (groupCount: number): number =>
    divideAndRound(BigInt(amountPence) * BigInt(sum(netAmounts.slice(0, groupCount))), BigInt(sum(netAmounts)));
  return groups
    .map(({ sample: { vatRate, isMaterials } }, index) => ({
      desc,
      qty: 1,
      unitPence: getCumulativeShare(index) - getCumulativeShare(index + 1),
      ...(typeof vatRate === 'number' && { vatRate }),
      ...(isMaterials && { isMaterials }),
    }))
    .filter((line) => line.unitPence !== 0);
}
