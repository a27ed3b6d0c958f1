import { formatCount, joinParts } from '../../rules/text';
import { SOURCES } from '../checks/limits';
import { applyDesignCover, findMembers, getOutcome, type Finding } from '../checks/result';
import { listSides, type LatticeLeg } from '../layout/lattice';
import { recordLift } from '../system';
import { measureBracketWidths } from './brackets';
import { LAYHER_SOURCES, LIMITS } from './limits';
import { hasPlanBrace, listCellGroups, listUndeckedLifts } from './planBracing';
import { BRACKET_WIDTHS, FULL_LIFT_HEIGHT } from './sizes';
import type { BuiltBracket, LayherScaffold } from './structure';

/** Applies only where five bays by five rows have a lift without any deck. */
export function checkPlanStiffness(scaffold: LayherScaffold): Finding[] {
  const { params, lattice, assembly } = scaffold;
  const undeckedAreas = lattice.blocks
    .flatMap((block) => listCellGroups(block, LIMITS.baysPerBrace.value))
    .flatMap((cells) => listUndeckedLifts(cells).map((lift) => ({ cells, lift })));
  if (undeckedAreas.length === 0) return [];
  const looseAreas = undeckedAreas.filter(({ cells, lift }) => !hasPlanBrace(assembly, cells, lift));
  const looseLiftCount = new Set(looseAreas.map((area) => area.lift)).size;
  const limit = 'Decks or a plan brace in every five bays';
  const finding = applyDesignCover(params, 'bracing', {
    rule: 'planBracing',
    title: 'Plan bracing',
    outcome: getOutcome(looseLiftCount === 0),
    drawn: looseLiftCount === 0 ? 'Every undecked lift' : `Missing from ${formatCount(looseLiftCount, 'lift')}`,
    limit,
    source: LAYHER_SOURCES.manual,
    passMessage: limit,
    problem: `A lift without decks needs plan braces${params.planBracing ? ', and none is listed for bays of this size' : ''}.`,
    getFault: () => ({
      partIndexes: findMembers(
        scaffold,
        looseAreas.flatMap(({ cells }) => cells.flatMap(listSides)),
      ),
      remedies: [
        { label: 'Add plan braces', changes: { planBracing: true } },
        { label: 'Deck every lift', changes: { boardedLifts: 'all' } },
      ],
    }),
  });
  return [finding];
}

/** Returns the lifts at which each leg is held. A tie holds its line, and the corner bay beside it. */
function mapTiedLifts({ assembly }: LayherScaffold): Map<LatticeLeg, Set<number>> {
  const tiedLifts = new Map<LatticeLeg, Set<number>>();
  for (const { block, line, lift } of assembly.ties) {
    const pair = line === 0 ? block.cells[0][0].left : block.cells[line - 1][0].right;
    const heldLegs = pair.cells.find((cell) => cell.isCorner)?.legs ?? block.legs[line];
    for (const leg of heldLegs) recordLift(tiedLifts, leg, lift);
  }
  return tiedLifts;
}

/** Applies only if brackets were chosen for a side on which none could be built. */
export function checkBracketsDrawn({ params, assembly }: LayherScaffold): Finding[] {
  const { inside, outside } = measureBracketWidths(assembly);
  const missingSides = joinParts(
    [
      params.insideBrackets !== 'none' && inside === 0 && 'inside',
      params.outsideBrackets !== 'none' && outside === 0 && 'outside',
    ],
    ' or ',
  );
  if (!missingSides) return [];
  const finding: Finding = {
    rule: 'bracketsDrawn',
    title: 'Brackets left out',
    outcome: 'confirm',
    drawn: `No ${missingSides} brackets`,
    limit: 'A decked lift, clear of stairtowers and inside corners',
    source: SOURCES.own,
    problem: `No ${missingSides} brackets are drawn or on the load list. They need a decked lift, and a bay that is not beside a stairtower or an inside corner.`,
  };
  return [finding];
}

export function checkBrackets(scaffold: LayherScaffold): Finding[] {
  const { params, assembly } = scaffold;
  const wideBrackets = assembly.brackets.filter((bracket) => bracket.width === BRACKET_WIDTHS.wide);
  if (wideBrackets.length === 0) return [];
  const tiedLifts = mapTiedLifts(scaffold);
  const isTied = ({ leg, lift }: BuiltBracket): boolean =>
    [lift - 1, lift].every((tiedLift) => tiedLift === 0 || tiedLifts.get(leg)?.has(tiedLift));
  const faultyBrackets = wideBrackets.filter((bracket) => !bracket.isBraced || !isTied(bracket));
  const [insideBrackets, outsideBrackets] = [params.insideBrackets, params.outsideBrackets].map((size) =>
    size === 'wide' ? 'narrow' : size,
  );
  const limit = 'Braced, and tied at their lift and the one below';
  const finding: Finding = {
    rule: 'brackets',
    title: '0.73 m brackets',
    outcome: getOutcome(faultyBrackets.length === 0),
    drawn: `${wideBrackets.length - faultyBrackets.length} of ${wideBrackets.length}`,
    limit,
    source: `Braces: ${LAYHER_SOURCES.manual}. Ties: common practice`,
    passMessage: limit,
    problem: faultyBrackets.some((bracket) => !bracket.isBraced)
      ? 'A 0.73 m bracket needs its brace, which fits only over a 2.0 m lift.'
      : 'A 0.73 m bracket must be tied at its lift and the one below, and there is no wall within reach.',
    getFault: () => ({
      partIndexes: faultyBrackets.map((bracket) => bracket.partIndex),
      remedies: [
        { label: 'Use 0.39 m brackets', changes: { insideBrackets, outsideBrackets } },
        { label: 'Use 2.0 m lifts', changes: { liftHeight: FULL_LIFT_HEIGHT, liftHeights: [] } },
      ],
    }),
  };
  return [finding];
}

/** Applies only on uneven ground. It checks the jack's thread, not the load that an extended jack can carry. */
export function checkJacks({ lattice, assembly: { jacks } }: LayherScaffold): Finding[] {
  if (lattice.legs.every((leg) => leg.baseZ === 0)) return [];
  const faultyJacks = jacks.filter(({ extension, travel }) => extension > travel);
  const { extension, travel } = jacks.reduce((longest, jack) => (jack.extension > longest.extension ? jack : longest));
  const finding: Finding = {
    rule: 'jackTravel',
    title: 'Jack travel',
    outcome: getOutcome(faultyJacks.length === 0),
    drawn: `${extension} mm`,
    limit: `${travel} mm`,
    source: LIMITS.jackTravel.source,
    problem: `Between rosette steps, the ground needs a jack wound out ${extension} mm. Its travel is ${travel} mm.`,
    getFault: () => ({
      partIndexes: faultyJacks.map((jack) => jack.partIndex),
      remedies: [{ label: 'Use long jacks there', changes: { longJacks: true } }],
    }),
  };
  return [finding];
}
