import { memoizePerRecord } from '../../rules/memoize';
import { formatCount } from '../../rules/text';
import { formatMetres } from '../format';
import type { Axis } from '../geometry';
import { mergeFootLevels, type Lattice, type LatticeLeg } from '../layout/lattice';
import { TUBE_DIAMETER } from '../model';
import { getIntervals, getMax, getMaxInterval, getMin, getSum, sortUnique } from '../sequences';
import type { BuiltScaffold } from '../system';
import { BOARD_WIDTH } from '../tube/dimensions';
import { measureDeckWidths } from './deckWidths';
import { SHARED_LIMITS } from './limits';
import { clearChosenBays, getEvenBayChanges, proposeFewerLifts, proposeShorterBays } from './remedies';
import {
  compareToMax,
  findCappedLimit,
  findEnteredLimit,
  findMembers,
  findParts,
  getOutcome,
  type Fault,
  type Finding,
  type Limit,
  type Remedy,
} from './result';

/** Sizes proposed by a fix are multiples of this. */
const SIZE_STEP = 100;

function getHeightFault(scaffold: BuiltScaffold, maxHeight: number, otherRemedies: Remedy[] = []): Fault {
  const z = scaffold.layout.lowestZ + maxHeight;
  return {
    partIndexes: findParts(scaffold, (part) => part.lift > 0 && scaffold.lattice.levels[part.lift] > z),
    limitLine: { z, label: `Limit ${formatMetres(maxHeight)}` },
    remedies: [...otherRemedies, proposeFewerLifts(scaffold, maxHeight)],
  };
}

export function checkHeight(scaffold: BuiltScaffold, builtInLimit: Limit): Finding {
  const { height } = scaffold.layout;
  const limit = findCappedLimit(scaffold.params, 'maxHeight', SHARED_LIMITS.sheetHeight) ?? builtInLimit;
  const cover = height > SHARED_LIMITS.sheetHeight.value ? 'an engineer’s design' : 'a compliance sheet or design';
  return {
    rule: 'height',
    title: 'Height',
    ...compareToMax(height, limit, formatMetres),
    problem: `${formatMetres(height)} to the top lift is over the ${formatMetres(limit.value)} limit. It needs ${cover} that covers this height.`,
    needsCompliance: true,
    getFault: () => getHeightFault(scaffold, limit.value),
  };
}

/** Returns the longest length of `leg` between restraints along `axis`, up to its lowest numbered lift. */
function measureFirstLift({ edges, baseZ }: LatticeLeg, axis: Axis, levels: readonly number[]): number {
  const axisEdges = edges.filter((edge) => edge.axis === axis);
  const restraintLevels = mergeFootLevels(axisEdges);
  restraintLevels.unshift(baseZ);
  restraintLevels.push(levels[getMin(axisEdges.map((edge) => edge.firstLift))]);
  return getMaxInterval(sortUnique(restraintLevels));
}

/** Returns the first lift's height at each of `legs`. */
export const measureFirstLifts = memoizePerRecord(({ legs, levels }: Lattice): number[] =>
  legs.map((leg) => Math.max(measureFirstLift(leg, 'x', levels), measureFirstLift(leg, 'y', levels))),
);

/** A fix proposes lifts that are multiples of `heightStep`. */
export function checkLiftHeight(
  scaffold: BuiltScaffold,
  firstLimit: Limit,
  upperLimit: Limit,
  heightStep: number = 1,
): Finding {
  const { params, lattice } = scaffold;
  const { legs, levels } = lattice;
  const legLengths = measureFirstLifts(lattice);
  const heights = getIntervals(levels);
  const { addedLegFeet } = scaffold.assembly;
  const firstLiftHeight = getMax(
    legLengths.concat(
      heights[0],
      addedLegFeet.map((foot) => foot.height),
    ),
  );
  const first = { name: 'The first lift', height: firstLiftHeight, limit: firstLimit };
  const upper = { name: 'A lift', height: getMax(heights.slice(1)), limit: upperLimit };
  // The result shows the lift that is farthest over its limit, or the taller if neither is over.
  const [firstExcess, upperExcess] = [first, upper].map(({ height, limit }) => Math.max(0, height - limit.value));
  const isFirstWorse = firstExcess === upperExcess ? first.height > upper.height : firstExcess > upperExcess;
  const worst = isFirstWorse ? first : upper;
  const isStretched = worst === first && first.height > heights[0];
  const cause = lattice.plant ? ' where the plant or a leg’s level keeps a ledger out' : ' where the ground drops';
  const getLimit = (index: number): number => (index === 0 ? firstLimit : upperLimit).value;

  const getFault = (): Fault => {
    const roundDown = (height: number): number => height - (height % heightStep);
    const liftHeight = Math.min(params.liftHeight, roundDown(upperLimit.value));
    const liftHeights = params.liftHeights.map(
      (height, index) => height && Math.min(height, roundDown(getLimit(index))),
    );
    const groundFall = params.pavementLift ? first.height - heights[0] : 0;
    const firstHeight = Math.min(heights[0], roundDown(firstLimit.value) - groundFall);
    if (firstHeight !== liftHeight || params.pavementLift) liftHeights[0] = firstHeight;
    const tallFeet = addedLegFeet.filter((foot) => foot.height > firstLimit.value);
    return {
      partIndexes: [
        ...tallFeet.flatMap((foot) => foot.partIndexes),
        ...findMembers(
          scaffold,
          legs.filter((_, index) => legLengths[index] > firstLimit.value),
        ),
        ...findParts(
          scaffold,
          ({ role, lift }) =>
            (role === 'ledger' || role === 'transom') && lift > 0 && heights[lift - 1] > getLimit(lift - 1),
        ),
      ],
      remedies: [
        { label: `Lower to ${formatMetres(roundDown(worst.limit.value))}`, changes: { liftHeight, liftHeights } },
        tallFeet.length > 0 && {
          label: 'Move the stairtower',
          changes: { elevations: clearChosenBays(params.elevations) },
        },
      ],
    };
  };
  return {
    rule: 'liftHeight',
    title: 'Lift height',
    ...compareToMax(worst.height, worst.limit, formatMetres),
    problem: `${worst.name} is ${formatMetres(worst.height)} high${isStretched ? cause : ''}. The limit is ${formatMetres(worst.limit.value)}.`,
    needsCompliance: true,
    getFault,
  };
}

/** `basis` completes the limit, such as `for class 3`. An independent's width is limited by its boards instead. */
export function checkBayLength(scaffold: BuiltScaffold, limit: Limit, basis: string): Finding {
  const edges = scaffold.lattice.edges.filter((edge) => scaffold.type !== 'independent' || edge.kind === 'ledger');
  const length = getMax(edges.map((edge) => edge.length));
  const limitText = `${formatMetres(limit.value)} ${basis}`;
  return {
    rule: 'bayLength',
    title: 'Bay length',
    ...compareToMax(length, limit, formatMetres),
    limit: limitText,
    problem: `A ${formatMetres(length)} bay is too long. The limit is ${limitText}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findMembers(
        scaffold,
        edges.filter((edge) => edge.length > limit.value),
      ),
      remedies: [proposeShorterBays(scaffold, limit.value)],
    }),
  };
}

/** Returns the narrowest width of the base, which is less than the shorter side if plant cuts into it. */
export function measureShorterSide({ lattice }: BuiltScaffold): number {
  return getMin(lattice.frames.map((frame) => getSum(frame.edges.map((edge) => edge.length))));
}

export function proposeWiderBase(scaffold: BuiltScaffold, minSide: number): Remedy {
  const side = Math.ceil(minSide / SIZE_STEP) * SIZE_STEP;
  const [{ length, depth }] = scaffold.layout.faces;
  return {
    label: `Widen base to ${formatMetres(side)}`,
    changes: { ...getEvenBayChanges(scaffold), length: Math.max(length, side), width: Math.max(depth, side) },
  };
}

/** Passes up to `passLimit`, is to confirm up to `failLimit`, and fails above it. An entered ratio replaces both. */
export function checkBaseRatio(scaffold: BuiltScaffold, passLimit: Limit, failLimit: Limit): Finding {
  const { params, layout } = scaffold;
  const entered = findEnteredLimit(params, 'maxBaseRatio');
  const passRatio = (entered ?? passLimit).value;
  const { value: maxRatio, source } = entered ?? failLimit;
  const side = measureShorterSide(scaffold);
  const ratio = layout.height / side;
  const outcome = ratio > maxRatio ? 'fail' : ratio > passRatio ? 'confirm' : 'pass';
  const sizes = { height: formatMetres(layout.height), side: formatMetres(side) };
  const basis = entered ? 'As entered,' : params.location === 'indoors' ? 'Indoors' : 'Outdoors';
  return {
    rule: 'baseRatio',
    title: 'Height to base',
    outcome,
    drawn: `${Math.ceil((layout.height * 100) / side) / 100} × the shorter side`,
    limit: passRatio === maxRatio ? `${maxRatio} ×` : `${passRatio} ×, or ${maxRatio} × if confirmed`,
    source,
    problem:
      outcome === 'fail'
        ? `${sizes.height} is too tall for a ${sizes.side} base. ${basis} the limit is ${maxRatio} × the shorter side.`
        : `${sizes.height} on a ${sizes.side} base is over ${passRatio} × the shorter side. Confirm it from your compliance sheet.`,
    needsCompliance: true,
    getFault: () =>
      getHeightFault(scaffold, Math.floor(side * maxRatio), [proposeWiderBase(scaffold, layout.height / maxRatio)]),
  };
}

/** No built-in ratio limits a tied scaffold, but one on its sheet or design does. */
export function checkEnteredBaseRatio(scaffold: BuiltScaffold): Finding[] {
  const limit = findEnteredLimit(scaffold.params, 'maxBaseRatio');
  return limit ? [checkBaseRatio(scaffold, limit, limit)] : [];
}

/** Returns how many whole boards fit between standards whose centres are `width` apart. */
export function countBoardsAcross(width: number): number {
  return Math.floor((width - TUBE_DIAMETER) / BOARD_WIDTH);
}

/** Compares an entered board count with the widest deck of a grid. A birdcage's sheet counts the boards in one bay. */
export function checkEnteredGridWidth(scaffold: BuiltScaffold): Finding[] {
  const limit = findEnteredLimit(scaffold.params, 'maxMainBoards');
  if (!limit) return [];
  const isBirdcage = scaffold.type === 'birdcage';
  const width = isBirdcage
    ? getMaxInterval(scaffold.lattice.blocks[0].rowOffsets)
    : measureDeckWidths(scaffold.lattice).widest;
  const comparison = compareToMax(countBoardsAcross(width), limit, (count) => formatCount(count, 'board'));
  const finding: Finding = {
    rule: 'platformWidth',
    title: 'Platform width',
    ...comparison,
    problem: `${isBirdcage ? 'A bay' : 'The platform'} is as wide as ${comparison.drawn}. The limit is ${limit.value}.`,
    needsCompliance: true,
    getFault: () => ({ partIndexes: findParts(scaffold, (part) => part.role === 'board') }),
  };
  return [finding];
}

export function checkBaseSize(scaffold: BuiltScaffold, limit: Limit): Finding {
  const side = measureShorterSide(scaffold);
  return {
    rule: 'baseSize',
    title: 'Base size',
    outcome: getOutcome(side >= limit.value),
    drawn: formatMetres(side),
    limit: `At least ${formatMetres(limit.value)}`,
    source: limit.source,
    passMessage: `Shorter side ${formatMetres(side)} · at least ${formatMetres(limit.value)}`,
    problem: `The shorter side is ${formatMetres(side)}. Free-standing, it must be at least ${formatMetres(limit.value)}.`,
    getFault: () => ({
      partIndexes: findMembers(scaffold, scaffold.lattice.legs),
      remedies: [proposeWiderBase(scaffold, limit.value)],
    }),
  };
}
