/** Fits catalogue bays to a span: as many of the longest bay as suit, and a few shorter make-up bays. */
import type { SpanFit } from '../layout/lattice';
import { getSum } from '../sequences';
import { BAY_LENGTHS, MIN_ACCESS_BAY_LENGTH } from './sizes';

const MAX_MAKE_UP_COUNT = 4;
/** Each cost is in millimetres of misfit. */
const COSTS = { bay: 1000, makeUpBay: 100, noAccessBay: 200 };
const SHORT_BAY_COSTS: Record<number, number | undefined> = { 730: 450, 1090: 150, 1400: 50 };
/** Multiplies the misfit beyond a tolerance, on the side where it may be exceeded and on the other. */
const EXCESS_FACTORS = { permitted: 1e4, forbidden: 1e9 };

interface MakeUp {
  /** In descending order. */
  lengths: number[];
  total: number;
  cost: number;
}

function listCombinations(maxLength: number, maxCount: number): number[][] {
  if (maxCount === 0) return [[]];
  const combinations = BAY_LENGTHS.filter((length) => length <= maxLength).flatMap((length) =>
    listCombinations(length, maxCount - 1).map((rest) => [length, ...rest]),
  );
  return [[], ...combinations];
}

function createMakeUp(lengths: number[]): MakeUp {
  const cost = getSum(lengths.map((length) => COSTS.bay + COSTS.makeUpBay + (SHORT_BAY_COSTS[length] ?? 0)));
  return { lengths, total: getSum(lengths), cost };
}

const makeUpsByFullLength = new Map<number, MakeUp[]>();

function listMakeUps(fullLength: number): MakeUp[] {
  const makeUps =
    makeUpsByFullLength.get(fullLength) ?? listCombinations(fullLength - 1, MAX_MAKE_UP_COUNT).map(createMakeUp);
  makeUpsByFullLength.set(fullLength, makeUps);
  return makeUps;
}

function getMisfitCost(overrun: number, { under, over, fallback }: SpanFit): number {
  const excess = Math.max(0, overrun - over, -overrun - under);
  const isPermitted = fallback === (overrun > 0 ? 'over' : 'under');
  return Math.abs(overrun) + excess * (isPermitted ? EXCESS_FACTORS.permitted : EXCESS_FACTORS.forbidden);
}

/** Returns the longest catalogue bay of at most `maxLength`, or the shortest if there is none. */
function findLongestBay(maxLength: number): number {
  return BAY_LENGTHS.filter((length) => length <= maxLength).pop() ?? BAY_LENGTHS[0];
}

/** The two longest bays go at the ends, which keeps make-up bays away from corners. */
export function fitBays(span: number, maxBayLength: number, fit: SpanFit): number[] {
  const fullLength = findLongestBay(maxBayLength);
  let best = { cost: Infinity, fullCount: 1, lengths: [] as number[] };
  for (const { lengths, total, cost: makeUpCost } of listMakeUps(fullLength)) {
    if (makeUpCost >= best.cost) continue;
    const minCount = Math.max(total === 0 ? 1 : 0, Math.floor((span - total) / fullLength));
    for (let fullCount = minCount; fullCount <= minCount + 1; fullCount += 1) {
      const hasOnlyShortBays = fullCount === 0 && lengths.length > 1 && lengths[0] < MIN_ACCESS_BAY_LENGTH;
      const accessCost = hasOnlyShortBays ? COSTS.noAccessBay : 0;
      const bayCost = makeUpCost + fullCount * COSTS.bay + accessCost;
      if (bayCost >= best.cost) continue;
      const cost = bayCost + getMisfitCost(total + fullCount * fullLength - span, fit);
      if (cost < best.cost) best = { cost, fullCount, lengths };
    }
  }
  const bays = [...new Array<number>(best.fullCount).fill(fullLength), ...best.lengths];
  return [bays[0], ...bays.slice(2), ...bays.slice(1, 2)];
}

/** Inside brackets stop one bay before an outside corner, so that bay is kept as short as possible. */
export function fitBaysWithShortCorners(span: number, maxBayLength: number, fit: SpanFit): number[] {
  const [startBays, endBays] = (fit.minCornerBays ?? [0, 0]).map((minLength) =>
    minLength === 0 ? [] : BAY_LENGTHS.filter((length) => length >= minLength).slice(0, 1),
  );
  const remainder = span - getSum([...startBays, ...endBays]);
  const middleBays = fitBays(remainder, maxBayLength, fit);
  const overrun = getSum(middleBays) - remainder;
  const isUsable = middleBays[0] >= MIN_ACCESS_BAY_LENGTH && overrun <= fit.over && -overrun <= fit.under;
  return isUsable ? [...startBays, ...middleBays, ...endBays] : fitBays(span, maxBayLength, fit);
}
