import { formatCount } from '../../rules/text';
import { isBraced } from '../checks/bracing';
import { applyDesignCover, compareToMax, findMembers, getOutcome, type Finding } from '../checks/result';
import { isInternalLeg, listPairs, type Block, type LatticeLeg } from '../layout/lattice';
import { OPTION_LABELS } from '../options';
import { findRuns, listIntegers } from '../sequences';
import type { BuiltScaffold } from '../system';
import { BIRDCAGE_SOURCE, LIMITS } from './limits';

/** Returns the legs of each unbraced pair that is at an end, or beside another unbraced pair. */
function findUnbracedLegs(scaffold: BuiltScaffold, block: Block): LatticeLeg[] {
  const firstLift = scaffold.params.pavementLift ? 2 : 1;
  const pairs = listPairs(block);
  return findRuns(pairs, ({ edge, lastLift }) =>
    listIntegers(firstLift, lastLift).some((lift) => !isBraced(scaffold, edge, lift)),
  )
    .filter(
      (run) =>
        run.items.length >= LIMITS.pairsPerLedgerBrace.value ||
        run.firstIndex === 0 ||
        run.lastIndex === pairs.length - 1,
    )
    .flatMap((run) => run.items.flatMap(({ edge }) => [edge.start, edge.end]));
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

export function checkTopCouplers(scaffold: BuiltScaffold): Finding[] {
  const { params, lattice, assembly } = scaffold;
  const internalLegs = lattice.legs.filter(isInternalLeg);
  if (internalLegs.length === 0) return [];
  const uncheckedLegs = internalLegs.filter((leg) => !assembly.legsWithCheckCouplers.has(leg));
  const drawn = `Class ${params.couplerClass} ${uncheckedLegs.length === 0 ? 'with' : 'without'} check couplers`;
  const finding: Finding = {
    rule: 'checkCouplers',
    title: 'Top lift couplers',
    outcome: getOutcome(uncheckedLegs.length === 0 || params.couplerClass === 'B'),
    drawn,
    limit: 'Check couplers, or class B',
    source: BIRDCAGE_SOURCE,
    passMessage: drawn,
    problem:
      'A class A double can slip under the deck. Each inner standard needs a check coupler under the top ledger.',
    getFault: () => ({
      partIndexes: findMembers(scaffold, uncheckedLegs),
      remedies: [{ label: 'Add check couplers', changes: { checkCouplers: true } }],
    }),
  };
  return [finding];
}
