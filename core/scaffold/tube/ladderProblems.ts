/** Finds what stops a ladder from being stood or climbed as drawn. All text here is shown to users. */
import { SHARED_LIMITS } from '../checks/limits';
import { castRay, containsInPlan, getDirection, getDistance, getPlanDistanceToSegment } from '../geometry';
import { getLowestGroundZ } from '../layout/lattice';
import { crossesPlant } from '../layout/platform';
import type { Bounds, LadderShape, Point2 } from '../model';
import type { BuiltLadder, BuiltScaffold } from '../system';
import { DECK_UNDERSIDE } from './dimensions';
import { obstructsTrapdoor } from './ladders';

/** Ladders whose centre lines come nearer than this run through one another. */
const MIN_LADDER_SEPARATION = 100;

interface Ladder extends BuiltLadder {
  shape: LadderShape;
}

/** Returns the plan position of the ladder's centre line at level `z`. */
function locateAtLevel({ start, end }: LadderShape, z: number): Point2 {
  const fraction = (z - start.z) / (end.z - start.z);
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function runsInto({ start, end }: LadderShape, obstacles: readonly Bounds[]): boolean {
  return castRay(start, getDirection(start, end), obstacles) < getDistance(start, end);
}

function runsIntoDeck({ lattice, assembly }: BuiltScaffold, { flight, shape }: Ladder): boolean {
  return assembly.decks.some(({ lift, partIndexes }) => {
    if (lift <= flight.toLift || lattice.levels[lift] + DECK_UNDERSIDE >= shape.end.z) return false;
    const boards = partIndexes.map((index) => assembly.parts[index].shape).filter((board) => board.kind === 'box');
    return runsInto(shape, boards);
  });
}

/** True if `upper`, which starts on the landing of `lower`, stands on its trapdoor or crosses its handhold. */
function clashesWithLadderBelow({ shape }: Ladder, lower: Ladder): boolean {
  if (lower.trapdoor && containsInPlan(lower.trapdoor.bounds, shape.start)) return true;
  const [footOffset, tipOffset] = [shape.start.z, lower.shape.end.z].map((z) => {
    const position = locateAtLevel(shape, z);
    const lowerPosition = locateAtLevel(lower.shape, z);
    return { x: position.x - lowerPosition.x, y: position.y - lowerPosition.y };
  });
  return getPlanDistanceToSegment({ x: 0, y: 0 }, footOffset, tipOffset) < MIN_LADDER_SEPARATION;
}

function isTrapdoorObstructed({ assembly }: BuiltScaffold, { flight, trapdoor }: Ladder): boolean {
  const tubes = assembly.underDeckTubes[flight.toLift] ?? [];
  return trapdoor !== undefined && tubes.some(({ start, end }) => obstructsTrapdoor(trapdoor, start, end));
}

/** Returns what is to confirm about ladders that are within their height limit, if anything. */
export function describeLadderProblem(scaffold: BuiltScaffold): string | null {
  const { lattice, assembly } = scaffold;
  const { plant } = lattice;
  const ladders = assembly.ladders.flatMap((ladder): Ladder[] => {
    const { shape } = assembly.parts[ladder.partIndex];
    return shape.kind === 'ladder' ? [{ shape, ...ladder }] : [];
  });
  const lowestLadders = ladders.filter(({ flight }) => flight.fromLift === 0);
  if (plant && lowestLadders.some(({ flight: { cell } }) => crossesPlant(plant, cell.legs[0], cell.legs[2]))) {
    return 'The plant is in the way of the lowest ladder. Confirm from the design how the platform is reached.';
  }
  if (lowestLadders.some(({ flight, shape }) => getLowestGroundZ(flight.cell.front) < shape.start.z)) {
    return 'The ground drops away inside the ladder bay. Confirm that the lowest ladder has a footing, or move it.';
  }
  if (ladders.some((ladder) => ladder.slope > SHARED_LIMITS.ladderSlope.value)) {
    return 'The ladder bay is too short for a slope of 4 up to 1 out. Add landings, or use a longer bay.';
  }
  const solids = lattice.solids.filter((solid) => solid.kind !== 'roof');
  if (ladders.some(({ shape }) => runsInto(shape, solids))) {
    return `A ladder runs into the ${plant ? 'plant' : 'wall'}. Confirm that one fits, with its handhold above the landing.`;
  }
  if (ladders.some((ladder) => isTrapdoorObstructed(scaffold, ladder))) {
    return 'A tie, brace or transom crosses a trapdoor. Move the ladder so that people can pass with every tube in place.';
  }
  if (ladders.some((ladder) => runsIntoDeck(scaffold, ladder))) {
    return 'A stock ladder runs into the deck above its landing. Confirm that a shorter one fits, with its handhold.';
  }
  const hasClash = ladders.some((upper) =>
    ladders.some((lower) => lower.flight.toLift === upper.flight.fromLift && clashesWithLadderBelow(upper, lower)),
  );
  return hasClash
    ? 'A ladder is in the way of the one below, or of its trapdoor. Confirm that both fit on the landing.'
    : null;
}
