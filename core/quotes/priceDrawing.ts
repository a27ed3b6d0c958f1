import { differenceBy, isEqual, pick, sumBy } from 'lodash-es';
import { pickLineTax, type Line } from '../records/lines';
import { EXTRA_USES, type PriceUse } from '../records/quotes/price';
import { quotedDrawingSchema, type Offer, type QuotedDrawing } from '../records/quotes/quote';
import type { InputOf } from '../records/registry';
import { reallocateDiscounts } from '../rules/discounts';
import { replaceMatches } from '../rules/replaceMatches';
import { calculateLinePence } from '../rules/totals';
import type { Measures } from '../scaffold/model';
import { measureQuantity, priceUnits, priceUses } from './priceUses';

export type Rate = InputOf<'prices'>;

export interface PriceList {
  /** The first rate with a use prices it. */
  rates: readonly Rate[];
  minimumChargePence: number;
}

export function findRate<Each extends Rate>(rates: readonly Each[], use: PriceUse): Each | undefined {
  return rates.find((rate) => rate.uses.includes(use));
}

/** Returns `Front and gable scaffold`, or the type's name for an unnamed drawing. */
export function describeScaffold({ name, type }: Pick<QuotedDrawing, 'name' | 'type'>): string {
  if (!name) return priceUses[type].label;
  return /scaffold|platform/i.test(name) ? name : `${name} scaffold`;
}

/** Returns the scaffold's line and one for each extra with a rate, or null if its type has no rate. */
export function priceDrawing(
  drawing: Omit<QuotedDrawing, 'params'>,
  measures: Measures,
  priceList: PriceList,
): Line[] | null {
  const { rates, minimumChargePence } = priceList;
  if (!findRate(rates, drawing.type)) return null;

  const buildLines = (use: PriceUse, desc: string): Line[] => {
    const rate = findRate(rates, use);
    const qty = rate ? measureQuantity(measures, use, rate.unit) : 0;
    if (!rate || qty === 0) return [];
    const unitPence = (drawing.system === 'layher' ? rate.layherUnitPence : null) ?? rate.unitPence;
    return [{ desc, qty, unitPence, unit: priceUnits[rate.unit].symbol, drawingId: drawing.id }];
  };

  const desc = describeScaffold(drawing);
  const measuredLines = buildLines(drawing.type, desc);
  const scaffoldLines =
    sumBy(measuredLines, calculateLinePence) < minimumChargePence
      ? [{ desc: `${desc} (minimum charge)`, qty: 1, unitPence: minimumChargePence, drawingId: drawing.id }]
      : measuredLines;
  return [...scaffoldLines, ...EXTRA_USES.flatMap((use) => buildLines(use, priceUses[use].label))];
}

/** Returns the labels of chargeable extras that are drawn but have no rate. */
export function listUnpricedExtras(measures: Measures, rates: readonly Rate[]): string[] {
  return EXTRA_USES.filter(
    (use) => priceUses[use].isUsuallyCharged && measureQuantity(measures, use, 'item') > 0 && !findRate(rates, use),
  ).map((use) => priceUses[use].label);
}

function isExtraLine({ desc }: Line): boolean {
  return EXTRA_USES.some((use) => priceUses[use].label === desc);
}

/** Finds the one of `oldLines` that `line` replaces. Its `desc` may have been edited, or changed with the drawing. */
function findReplacedLine(line: Line, oldLines: readonly Line[], newLines: readonly Line[]): Line | undefined {
  const renamedLines = differenceBy(oldLines, newLines, 'desc').filter((oldLine) => !isExtraLine(oldLine));
  return (
    oldLines.find(({ desc }) => desc === line.desc) ??
    renamedLines.find(({ unit, unitPence }) => unit === line.unit && unitPence === line.unitPence) ??
    (isExtraLine(line) ? undefined : renamedLines.at(0))
  );
}

type DrawnOffer = Pick<Offer, 'lines' | 'drawings'>;

/** Adds a frozen copy of `drawing` and its `lines`, replacing any from an earlier pricing but keeping their tax. */
export function applyDrawingPrice(offer: DrawnOffer, drawing: QuotedDrawing, lines: Line[]): DrawnOffer {
  const isFromDrawing = (line: Line): boolean => line.drawingId === drawing.id;
  const taxedLines = lines.map((line) => {
    const replacedLine = findReplacedLine(line, offer.lines.filter(isFromDrawing), lines);
    return replacedLine ? { ...line, ...pickLineTax(replacedLine) } : line;
  });
  return {
    lines: reallocateDiscounts(offer.lines, replaceMatches(offer.lines, isFromDrawing, taxedLines)),
    drawings: replaceMatches(offer.drawings, ({ id }) => id === drawing.id, [quotedDrawingSchema.parse(drawing)]),
  };
}

export function hasDrawingChanged(quoted: QuotedDrawing, current: QuotedDrawing): boolean {
  const [before, after] = [quoted, current].map((drawing) => pick(drawing, 'type', 'system', 'params'));
  return !isEqual(before, after);
}
