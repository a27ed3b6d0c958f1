/** Chooses the stock tubes for a member that is longer than one tube. */
import { findStock, TUBES, type StockLength } from './catalogue';

/** A sleeve nearer than this to a node would foul its coupler. */
const SLEEVE_CLEARANCE = 150;

/** Costs in millimetres of wasted tube. */
const COSTS = { tube: 1000, cut: 5000, unstaggeredJoint: 20_000, foulingJoint: 200_000, unsupportedTube: 400_000 };
/** A joint in an end span leaves a tube on one coupler. Above a standard's top lift, it would carry the guardrails. */
const END_SPAN_JOINT_COSTS = { horizontal: { first: 3000, last: 3000 }, standard: { first: 100_000, last: 150_000 } };

/** A horizontal that runs farther than this past its end is in the way. */
export const MAX_FREE_EXCESS = 450;
/** The cost of each millimetre beyond `MAX_FREE_EXCESS`. */
const PROJECTION_COST = 15;

export interface JointProblem {
  kind: keyof typeof END_SPAN_JOINT_COSTS;
  /** The least length of the member. Offsets are measured from its start. */
  length: number;
  /** How much longer it may be without being cut. */
  maxExcess: number;
  /** Ascending offsets of its supports. */
  nodeOffsets: number[];
  /** The spans, each numbered by the count of nodes before it, in which a neighbouring member has a joint. */
  jointedSpans: number[];
}

interface Solution {
  cost: number;
  length: number;
  span: number;
  tube: StockLength | null;
  previous: Solution | null;
}

function getJointCost({ kind, nodeOffsets, jointedSpans }: JointProblem, offset: number, span: number): number {
  if (span === 0 || span === nodeOffsets.length) return COSTS.unsupportedTube;
  const clearance = Math.min(offset - nodeOffsets[span - 1], nodeOffsets[span] - offset);
  return (
    (clearance < SLEEVE_CLEARANCE ? COSTS.foulingJoint : 0) +
    (span === 1 ? END_SPAN_JOINT_COSTS[kind].first : 0) +
    (span === nodeOffsets.length - 1 ? END_SPAN_JOINT_COSTS[kind].last : 0) +
    (jointedSpans.includes(span) ? COSTS.unstaggeredJoint : 0)
  );
}

function getExcessCost({ kind, maxExcess }: JointProblem, excess: number): number {
  const projection = kind === 'horizontal' ? Math.max(0, Math.min(excess, maxExcess) - MAX_FREE_EXCESS) : 0;
  return excess + projection * PROJECTION_COST + (excess > maxExcess ? COSTS.cut : 0);
}

/** Returns the cheapest sequence of tubes, by dynamic programming over the member's length in whole feet. */
function chooseTubes(problem: JointProblem): StockLength[] {
  const { nodeOffsets } = problem;
  const empty: Solution = { cost: 0, length: 0, span: 0, tube: null, previous: null };
  const partials: (Solution | undefined)[] = [empty];
  let best: Solution = { ...empty, cost: Infinity };

  for (let feet = 0; feet < partials.length; feet += 1) {
    const previous = partials[feet];
    if (!previous || previous.cost + COSTS.tube >= best.cost) continue;
    const baseCost =
      previous.cost + COSTS.tube + (feet > 0 ? getJointCost(problem, previous.length, previous.span) : 0);
    const remainingLength = problem.length - previous.length;
    const lastTube = findStock(TUBES, remainingLength);
    if (lastTube.length >= remainingLength) {
      const cost = baseCost + getExcessCost(problem, lastTube.length - remainingLength);
      if (cost < best.cost) {
        best = { cost, length: previous.length + lastTube.length, span: 0, tube: lastTube, previous };
      }
    }
    if (baseCost + COSTS.tube >= best.cost) continue;

    let { span } = previous;
    for (let index = 0; index < TUBES.length && TUBES[index].length < remainingLength; index += 1) {
      const tube = TUBES[index];
      const length = previous.length + tube.length;
      while (span < nodeOffsets.length && nodeOffsets[span] <= length) span += 1;
      const cost = baseCost + (span === previous.span ? COSTS.unsupportedTube : 0);
      if (cost < (partials[feet + tube.feet]?.cost ?? Infinity)) {
        partials[feet + tube.feet] = { cost, length, span, tube, previous };
      }
    }
  }

  const tubes: StockLength[] = [];
  for (let step: Solution | null = best; step?.tube; step = step.previous) tubes.unshift(step.tube);
  return tubes;
}

function haveSameItems(first: readonly number[], second: readonly number[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

function isSameProblem(first: JointProblem, second: JointProblem): boolean {
  return (
    first.maxExcess === second.maxExcess &&
    first.kind === second.kind &&
    haveSameItems(first.jointedSpans, second.jointedSpans) &&
    haveSameItems(first.nodeOffsets, second.nodeOffsets)
  );
}

/** Returns a memoised `chooseTubes` for one drawing, most of whose lifts and legs repeat a few problems. */
export function createTubeChooser(): (problem: JointProblem) => StockLength[] {
  const choicesByLength = new Map<number, { problem: JointProblem; tubes: StockLength[] }[]>();
  return (problem) => {
    const choices = choicesByLength.get(problem.length) ?? [];
    const existing = choices.find((choice) => isSameProblem(choice.problem, problem));
    if (existing) return existing.tubes;
    const tubes = chooseTubes(problem);
    choicesByLength.set(problem.length, [...choices, { problem, tubes }]);
    return tubes;
  };
}

/** Returns the share of `excess` to put at the start: half, unless the slack at either end prevents it. */
export function shareExcess(excess: number, startSlack: number, endSlack: number): number {
  return Math.floor(Math.min(startSlack, Math.max(excess / 2, excess - endSlack)));
}
