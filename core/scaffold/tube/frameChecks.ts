import { formatCount } from '../../rules/text';
import { isBraced } from '../checks/bracing';
import { BOARD_TOP_LIFT_ONLY } from '../checks/remedies';
import { applyDesignCover, compareToMax, findMembers, findParts, getOutcome, type Finding } from '../checks/result';
import { formatMetres } from '../format';
import { getLastLift, isInternalLeg, listPairs, type Block, type LatticeLeg } from '../layout/lattice';
import { DUTY_CLASSES, OPTION_LABELS } from '../options';
import { findRuns, getSum, listIntegers } from '../sequences';
import type { BuiltScaffold } from '../system';
import { BIRDCAGE_SOURCE, LIMITS } from './limits';

/** Returns the legs of each pair that is unbraced at the end of a lift, or beside another unbraced pair. */
function findUnbracedLegs(scaffold: BuiltScaffold, block: Block): LatticeLeg[] {
  const firstLift = scaffold.params.pavementLift ? 2 : 1;
  const allPairs = listPairs(block);
  return listIntegers(firstLift, getLastLift(allPairs)).flatMap((lift) => {
    const pairs = allPairs.filter((pair) => pair.lastLift >= lift);
    return findRuns(pairs, ({ edge }) => !isBraced(scaffold, edge, lift))
      .filter(
        ({ items, firstIndex, lastIndex }) =>
          items.length >= LIMITS.pairsPerLedgerBrace.value || firstIndex === 0 || lastIndex === pairs.length - 1,
      )
      .flatMap((run) => run.items.flatMap(({ edge }) => [edge.start, edge.end]));
  });
}

export function checkLedgerBracing(scaffold: BuiltScaffold): Finding {
  const { params, lattice } = scaffold;
  const unbracedLegs = lattice.blocks.flatMap((block) => findUnbracedLegs(scaffold, block));
  const limit = 'Alternate pairs and both ends';
  return applyDesignCover(params, 'bracing', {
    rule: 'ledgerBracing',
    title: 'Ledger bracing',
    outcome: getOutcome(unbracedLegs.length === 0),
    drawn: OPTION_LABELS.frameBracing[params.frameBracing],
    limit,
    source: LIMITS.pairsPerLedgerBrace.source,
    passMessage: params.frameBracing === 'every' ? 'Every pair of standards' : limit,
    problem: 'Ledger braces are needed in every lift, at alternate pairs of standards and at both ends.',
    getFault: () => ({
      partIndexes: findMembers(scaffold, unbracedLegs),
      remedies: [{ label: 'Brace alternate pairs', changes: { frameBracing: 'alternate' } }],
    }),
  });
}

export function checkTowerBays(scaffold: BuiltScaffold): Finding {
  const [{ bayCount, rowOffsets }] = scaffold.lattice.blocks;
  const count = Math.max(bayCount, rowOffsets.length - 1);
  return {
    rule: 'towerBays',
    title: 'Tower size',
    ...compareToMax(count, LIMITS.towerBays, (value) => formatCount(value, 'bay')),
    problem: `A tower has one or two bays a side, and this has ${count}. Make it smaller, or draw it as an independent or a birdcage.`,
    getFault: () => ({ partIndexes: findMembers(scaffold, scaffold.lattice.legs) }),
  };
}

/** True if `leg` carries no more imposed load than on the sheet that allows class B doubles without check couplers. */
function isWithinClassBLoad(leg: LatticeLeg, dutyClass: number): boolean {
  const [length, width] = ['x', 'y'].map(
    (axis) => getSum(leg.edges.filter((edge) => edge.axis === axis).map((edge) => edge.length)) / 2,
  );
  const maxLoad = LIMITS.birdcageGrid.value ** 2 * DUTY_CLASSES[LIMITS.birdcageDutyClass.value].load;
  return length * width * DUTY_CLASSES[dutyClass].load <= maxLoad;
}

export function checkTopCouplers(scaffold: BuiltScaffold): Finding[] {
  const { params, lattice, assembly } = scaffold;
  const internalLegs = lattice.legs.filter(isInternalLeg);
  if (internalLegs.length === 0) return [];
  const uncheckedLegs = internalLegs.filter((leg) => !assembly.legsWithCheckCouplers.has(leg));
  const slippingLegs = uncheckedLegs.filter(
    (leg) => params.couplerClass === 'A' || !isWithinClassBLoad(leg, params.dutyClass),
  );
  const drawn = `Class ${params.couplerClass} ${uncheckedLegs.length === 0 ? 'with' : 'without'} check couplers`;
  const finding: Finding = {
    rule: 'checkCouplers',
    title: 'Top lift couplers',
    outcome: getOutcome(slippingLegs.length === 0),
    drawn,
    limit: 'Check couplers, or class B to class 3 on a 1.7 m grid',
    source: BIRDCAGE_SOURCE,
    passMessage: drawn,
    problem: `A class ${params.couplerClass} double can slip under this deck. Each inner standard needs a check coupler under the top ledger.`,
    getFault: () => ({
      partIndexes: findMembers(scaffold, slippingLegs),
      remedies: [{ label: 'Add check couplers', changes: { checkCouplers: true } }],
    }),
  };
  return [finding];
}

/** Listed only as a failure: room for the rails is not headroom, which is not checked. */
export function checkRailClearance(scaffold: BuiltScaffold): Finding[] {
  const { params, lattice } = scaffold;
  const { levels, cells } = lattice;
  const { value: minHeight, source } = LIMITS.liftAboveDeck;
  const getHeightAbove = (lift: number): number => levels[lift + 1] - levels[lift];
  const crampedLifts = listIntegers(1, levels.length - 2).filter(
    (lift) =>
      getHeightAbove(lift) < minHeight && cells.some((cell) => cell.deckedLifts.has(lift) && cell.lastLift > lift),
  );
  if (crampedLifts.length === 0) return [];
  const drawn = formatMetres(getHeightAbove(crampedLifts[0]));
  const liftHeights = listIntegers(0, levels.length - 2).map((index) =>
    crampedLifts.includes(index) ? minHeight : (params.liftHeights[index] ?? null),
  );
  const finding: Finding = {
    rule: 'railClearance',
    title: 'Room for guardrails',
    outcome: 'fail',
    drawn,
    limit: `At least ${formatMetres(minHeight)}`,
    source,
    problem: `Lift ${crampedLifts[0]} has a deck, and the next lift is only ${drawn} above it. Its guardrails need ${formatMetres(minHeight)}.`,
    getFault: () => ({
      partIndexes: findParts(scaffold, ({ role, lift }) => role === 'guardrail' && crampedLifts.includes(lift)),
      remedies: [{ label: `Raise it to ${formatMetres(minHeight)}`, changes: { liftHeights } }, BOARD_TOP_LIFT_ONLY],
    }),
  };
  return [finding];
}
