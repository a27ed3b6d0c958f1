import { formatCount } from '../../rules/text';
import { getLastLift, hasLift, listStraightCells, type Edge } from '../layout/lattice';
import { findRuns, getSum, listIntegers } from '../sequences';
import type { BuiltScaffold } from '../system';
import { applyDesignCover, findMembers, getOutcome, type Finding, type Limit } from './result';

interface BraceSpacing {
  /** The most bays that rely on one brace, by count or by distance. Infinity if some lift has none. */
  bayCount: number;
  faultyEdges: Edge[];
}

export function isBraced({ assembly }: BuiltScaffold, edge: Edge, lift: number): boolean {
  return assembly.bracedLifts.get(edge)?.has(lift) ?? false;
}

/** Measures the braces in every lift of each frame, where a frame is a list of consecutive edges. */
function measureBraceSpacing(scaffold: BuiltScaffold, frames: readonly Edge[][], maxBayCount: number): BraceSpacing {
  const faultyEdges = new Set<Edge>();
  let bayCount = 1;
  for (const edges of frames) {
    for (const lift of listIntegers(1, getLastLift(edges))) {
      for (const { items } of findRuns(edges, (edge) => hasLift(edge, lift))) {
        const unbracedRuns = findRuns(items, (edge) => !isBraced(scaffold, edge, lift));
        const braceCount = items.length - getSum(unbracedRuns.map((run) => run.items.length));
        for (const unbraced of unbracedRuns) {
          const spacing = Math.max(unbraced.items.length + 1, Math.ceil(items.length / braceCount));
          bayCount = Math.max(bayCount, spacing);
          if (spacing > maxBayCount) unbraced.items.forEach((edge) => faultyEdges.add(edge));
        }
      }
    }
  }
  return { bayCount, faultyEdges: [...faultyEdges] };
}

export function checkFacadeBracing(scaffold: BuiltScaffold, limit: Limit): Finding {
  const frames = scaffold.lattice.blocks.map((block) => listStraightCells(block).map((cell) => cell.front));
  const { bayCount, faultyEdges } = measureBraceSpacing(scaffold, frames, limit.value);
  return applyDesignCover(scaffold.params, 'bracing', {
    rule: 'facadeBracing',
    title: 'Facade bracing',
    outcome: getOutcome(faultyEdges.length === 0),
    drawn: bayCount === Infinity ? 'None' : `One set in ${formatCount(bayCount, 'bay')}`,
    limit: formatCount(limit.value, 'bay'),
    source: limit.source,
    problem: `Every elevation needs a set of facade braces to full height in every ${limit.value} bays.`,
    getFault: () => ({
      partIndexes: findMembers(scaffold, faultyEdges),
      remedies: [{ label: `Brace every ${limit.value} bays`, changes: { facadeBraceEveryBays: limit.value } }],
    }),
  });
}

/** Every frame of a grid, in both directions, needs a brace in each lift and within each `limit` bays. */
export function checkFrameBracing(scaffold: BuiltScaffold, limit: Limit): Finding {
  const frames = scaffold.lattice.frames.map((frame) => frame.edges);
  const faults = frames.map((edges) => measureBraceSpacing(scaffold, [edges], limit.value).faultyEdges);
  const unbracedCount = faults.filter((edges) => edges.length > 0).length;
  return applyDesignCover(scaffold.params, 'bracing', {
    rule: 'frameBracing',
    title: 'Bracing',
    outcome: getOutcome(unbracedCount === 0),
    drawn: `${frames.length - unbracedCount} of ${frames.length} frames braced`,
    limit: 'Every frame, both ways',
    source: limit.source,
    passMessage: `All ${frames.length} frames braced to the top`,
    problem: `Every frame needs bracing to the top, in both directions. It is missing from ${unbracedCount} of ${frames.length}.`,
    getFault: () => ({
      partIndexes: findMembers(scaffold, faults.flat()),
      remedies: [{ label: 'Brace every frame', changes: { frameBracing: 'every' } }],
    }),
  });
}

export function checkPlanBracing(scaffold: BuiltScaffold, source: string): Finding {
  const { lattice, assembly } = scaffold;
  const topLift = lattice.levels.length - 1;
  const isPlanBraced = (lift: number): boolean => assembly.planBracedLifts.has(lift);
  const builtLifts = listIntegers(1, topLift).filter((lift) => lattice.cells.some((cell) => hasLift(cell, lift)));
  const requiredLifts = builtLifts.filter((lift) => lift % 2 === 0 || lift === topLift);
  const limit = 'Base, top and alternate lifts';
  return applyDesignCover(scaffold.params, 'bracing', {
    rule: 'planBracing',
    title: 'Plan bracing',
    outcome: getOutcome((isPlanBraced(0) || isPlanBraced(builtLifts[0])) && requiredLifts.every(isPlanBraced)),
    drawn: assembly.planBracedLifts.size === 0 ? 'None' : `At ${formatCount(assembly.planBracedLifts.size, 'level')}`,
    limit,
    source,
    passMessage: limit,
    problem: 'Free-standing, it needs plan braces at the base, the top and alternate lifts.',
    getFault: () => ({
      partIndexes: findMembers(scaffold, lattice.edges),
      remedies: [{ label: 'Add plan braces', changes: { planBracing: true } }],
    }),
  });
}
