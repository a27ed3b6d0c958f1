/** Traces an independent's walls in plan and divides the scaffold along each into bays. */
import { SHARED_LIMITS } from '../checks/limits';
import { formatMetres } from '../format';
import { overlapsInPlan, reverseInPlan } from '../geometry';
import type { Bounds, Point2 } from '../model';
import { RANGES } from '../options';
import type { ElevationParams, ScaffoldParams } from '../params';
import { ScaffoldError } from '../ScaffoldError';
import { accumulateOffsets, getLast, getSum } from '../sequences';
import { toWorld, toWorldBox, type Corner, type Placement, type SpanFit, type SystemDimensions } from './lattice';

/** Half the width of a sole board, which lies between the standard and the wall. */
export const MIN_WALL_DISTANCE = 115;
const MIN_WALL_OVERLAP = 350;
const MIN_SCAFFOLD_SEPARATION = 150;
/** How far the ends of stock tubes and boards can run past the standards, in front and at an open end. */
const TUBE_END_CLEARANCES = { front: 300, openEnd: 750 };
const OPEN_END_FIT: SpanFit = { under: 150, over: SHARED_LIMITS.wallGap.value, fallback: 'over' };
const EXACT_FIT: SpanFit = { under: 0, over: 0, fallback: 'over' };
/** How much a railed deck may stand farther from its wall so that fixed bays can turn a corner. */
const RAILED_GAP_TOLERANCE = 150;

export interface WallPlan extends Placement {
  elevation: ElevationParams;
  name: string;
  length: number;
  /** The v coordinate of the wall's face. */
  offset: number;
  /** The u coordinates of the pairs of standards, without corner bays. */
  lineOffsets: number[];
  /** The sum of the bays less the span that the wall and its corners call for. */
  overrun: number;
  startCorner: Corner | null;
  endCorner: Corner | null;
}

/** Returns the distance from a wall to the centre of the nearest standards. */
export function getWallDistance(params: ScaffoldParams, dimensions: SystemDimensions): number {
  return Math.max(params.wallGap + dimensions.deckReach, MIN_WALL_DISTANCE);
}

/** Subtracting from 0 avoids -0. */
function turnDirection({ x, y }: Point2, join: ElevationParams['join']): Point2 {
  if (join === 'opposite') return reverseInPlan({ x, y });
  return join === 'outside' ? { x: 0 - y, y: x } : { x: y, y: 0 - x };
}

/** Returns the corner at the start of elevation `index`, which may be one past the last. */
function getCorner({ elevations, allRound }: ScaffoldParams, index: number): Corner | null {
  if (index === 0 || index === elevations.length) return allRound ? 'outside' : null;
  const { join } = elevations[index];
  return join === 'opposite' ? null : join;
}

function assertLoopCloses({ elevations }: ScaffoldParams): void {
  const joins = elevations.slice(1).map((elevation) => elevation.join);
  const quarterTurnCount = getSum(joins.map((join) => (join === 'outside' ? 1 : -1)));
  if (quarterTurnCount === 3 && !joins.includes('opposite')) return;
  throw new ScaffoldError(
    'allRound',
    'These elevations do not go all round. That takes four joined sides, and one more outside corner for each inside corner.',
  );
}

/** The bay beside an outside corner starts `wallDistance` before its wall, and must reach far enough to be tied. */
function assertReachesWall(bayLength: number, wallDistance: number, path: string): void {
  const minLength = wallDistance + MIN_WALL_OVERLAP;
  if (bayLength >= minLength) return;
  throw new ScaffoldError(
    path,
    `This far from the wall, the bay beside a corner must be at least ${formatMetres(minLength)} long.`,
  );
}

/** Returns the plan area that the scaffold along `wall` occupies, up to the wall's face. */
export function getScaffoldZone(
  wall: WallPlan,
  frameWidth: number,
  { front, openEnd } = { front: MIN_SCAFFOLD_SEPARATION, openEnd: 0 },
): Bounds {
  const [first, last] = [wall.lineOffsets[0], getLast(wall.lineOffsets)];
  // Where bays stop short of an open end, the rest of the wall is still in the way of other elevations.
  const start = wall.startCorner ? first : Math.min(first, 0) - openEnd;
  const end = wall.endCorner ? last + frameWidth : Math.max(last, wall.length) + openEnd;
  return toWorldBox(wall, start - 1, -front, 0, end + 1, wall.offset - 1, 0);
}

function assertNoOverlap(walls: readonly WallPlan[], frameWidth: number): void {
  const zones = walls.map((wall) => getScaffoldZone(wall, frameWidth, TUBE_END_CLEARANCES));
  walls.forEach((wall, index) => {
    const isJoined = (otherIndex: number): boolean =>
      (otherIndex === index - 1 && wall.startCorner !== null) ||
      (otherIndex === 0 && index === walls.length - 1 && wall.endCorner !== null);
    const other = walls
      .slice(0, index)
      .find((_, otherIndex) => !isJoined(otherIndex) && overlapsInPlan(zones[index], zones[otherIndex]));
    if (!other) return;
    const message = `${wall.name} runs into ${other.name}, or leaves no room for the ends of its tubes. Check the lengths and corners, or join them all round.`;
    throw new ScaffoldError(`elevations.${index}.length`, message);
  });
}

/** Between two corners, bays that over- or under-run move the next elevation away from or towards its wall. */
function getCornerFit(params: ScaffoldParams, wallDistance: number, endCorner: Corner): SpanFit {
  const nearer = Math.min(wallDistance - MIN_WALL_DISTANCE, params.wallGap - RANGES.wallGap.min);
  const farther = params.insideGuardrails
    ? RAILED_GAP_TOLERANCE
    : Math.max(0, SHARED_LIMITS.wallGap.value - params.wallGap);
  return endCorner === 'outside'
    ? { under: nearer, over: farther, fallback: 'over' }
    : { under: farther, over: nearer, fallback: 'under' };
}

function assertTurnsCorner(name: string, overrun: number, fit: SpanFit, maxExcess: number, path: string): void {
  const maxUnder = fit.under + (fit.fallback === 'under' ? maxExcess : 0);
  const maxOver = fit.over + (fit.fallback === 'over' ? maxExcess : 0);
  if (overrun >= -maxUnder && overrun <= maxOver) return;
  throw new ScaffoldError(
    path,
    `The bays of ${name} are ${formatMetres(Math.abs(overrun))} too ${overrun > 0 ? 'long' : 'short'} to meet the next corner. Change a bay or a wall length.`,
  );
}

export function planWalls(params: ScaffoldParams, dimensions: SystemDimensions): WallPlan[] {
  if (params.allRound) assertLoopCloses(params);
  const { frameWidth } = dimensions;
  const wallCount = params.elevations.length;
  const wallDistances = params.elevations.map(() => getWallDistance(params, dimensions));
  // How far the straight bays run past the end of the wall, to meet the elevation at `wallDistance` from the next.
  const getExtension = (corner: Corner | null, wallDistance: number): number =>
    corner ? { outside: wallDistance, inside: -frameWidth - wallDistance }[corner] : 0;

  const firstStart: Point2 = { x: 0, y: frameWidth + wallDistances[0] };
  let start = firstStart;
  let direction: Point2 = { x: 1, y: 0 };
  const walls = params.elevations.map((elevation, index): WallPlan => {
    if (index > 0) direction = turnDirection(direction, elevation.join);
    const name = elevation.name || `Elevation ${index + 1}`;
    const path = `elevations.${index}.length`;
    const nextIndex = (index + 1) % wallCount;
    const startCorner = getCorner(params, index);
    const endCorner = getCorner(params, index + 1);
    const startExtension = getExtension(startCorner, wallDistances[(index + wallCount - 1) % wallCount]);
    const endExtension = getExtension(endCorner, wallDistances[nextIndex]);
    const extension = startExtension + endExtension;

    const enteredSpan = getSum(elevation.bayLengths);
    const closesLoop = params.allRound && index >= wallCount - 2;
    const closingLength = (firstStart.x - start.x) * direction.x + (firstStart.y - start.y) * direction.y;
    const enteredLength = enteredSpan > 0 && !dimensions.isModular ? enteredSpan - extension : elevation.length;
    const length = closesLoop ? closingLength : enteredLength;
    const span = length + extension;
    const minLength = RANGES.bayLength.min + Math.max(0, -extension);
    if (length < minLength) {
      const message = `${name} is too short for a bay and its corners. It needs at least ${formatMetres(minLength)} of wall.`;
      throw new ScaffoldError(path, message);
    }

    const cornerFit = startCorner && endCorner && getCornerFit(params, wallDistances[nextIndex], endCorner);
    const fit = closesLoop ? EXACT_FIT : (cornerFit ?? OPEN_END_FIT);
    const minCornerBays = [startExtension, endExtension].map((value) => (value > 0 ? value + MIN_WALL_OVERLAP : 0));
    const usesEnteredBays = closesLoop ? enteredSpan === span : enteredSpan > 0;
    const bayLengths = usesEnteredBays
      ? elevation.bayLengths
      : dimensions.divideSpan(span, params.bayLength, { ...fit, minCornerBays });
    const overrun = getSum(bayLengths) - span;
    if (cornerFit) {
      assertTurnsCorner(name, overrun, fit, closesLoop ? 0 : RANGES.bayLength.min, path);
      wallDistances[nextIndex] += endCorner === 'outside' ? overrun : -overrun;
    }
    if (startCorner === 'outside') assertReachesWall(bayLengths[0], startExtension, path);
    if (endCorner === 'outside') assertReachesWall(getLast(bayLengths), wallDistances[nextIndex], path);

    // An overrun goes to the open end, which is the right-hand one if both are open.
    const lineOffsets = accumulateOffsets(bayLengths, 0 - startExtension - (endCorner && !startCorner ? overrun : 0));
    const offset = frameWidth + wallDistances[index];
    const inward = turnDirection(direction, 'outside');
    const origin = { x: start.x - inward.x * offset, y: start.y - inward.y * offset };
    const wall = {
      elevation,
      name,
      origin,
      direction,
      inward,
      length,
      offset,
      lineOffsets,
      overrun,
      startCorner,
      endCorner,
    };
    start = toWorld(wall, length, endCorner ? offset : offset + params.buildingDepth, 0);
    return wall;
  });
  assertNoOverlap(walls, frameWidth);
  return walls;
}
