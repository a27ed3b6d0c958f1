/** Traces an independent's walls in plan and divides the scaffold along each into bays. */
import { formatMetres } from '../format';
import { createBox, overlapsInPlan } from '../geometry';
import type { Bounds, Point2 } from '../model';
import { RANGES } from '../options';
import type { ElevationParams, ScaffoldParams } from '../params';
import { ScaffoldError } from '../ScaffoldError';
import { accumulateOffsets, getLast, getSum } from '../sequences';
import { toWorld, type Corner, type Placement, type SystemDimensions } from './lattice';

/** Half the width of a sole board, which lies between the standard and the wall. */
const MIN_WALL_DISTANCE = 115;
const MIN_WALL_OVERLAP = 350;
const MIN_SCAFFOLD_SEPARATION = 150;

export interface WallPlan extends Placement {
  elevation: ElevationParams;
  name: string;
  length: number;
  /** The v coordinate of the wall's face. */
  offset: number;
  /** The u coordinates of the pairs of standards, without corner bays. */
  lineOffsets: number[];
  startCorner: Corner | null;
  endCorner: Corner | null;
}

/** Returns the distance from a wall to the centre of the nearest standards. */
export function getWallDistance(params: ScaffoldParams, dimensions: SystemDimensions): number {
  return Math.max(params.wallGap + dimensions.deckReach, MIN_WALL_DISTANCE);
}

/** Subtracting from 0 avoids -0. */
function turnDirection({ x, y }: Point2, join: ElevationParams['join']): Point2 {
  if (join === 'opposite') return { x: 0 - x, y: 0 - y };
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
export function getScaffoldZone(wall: WallPlan, frameWidth: number): Bounds {
  const end = getLast(wall.lineOffsets) + (wall.endCorner ? frameWidth : 0);
  return createBox(
    toWorld(wall, wall.lineOffsets[0] - 1, -MIN_SCAFFOLD_SEPARATION, 0),
    toWorld(wall, end + 1, wall.offset - 1, 0),
  );
}

function assertNoOverlap(walls: readonly WallPlan[], frameWidth: number): void {
  const zones = walls.map((wall) => getScaffoldZone(wall, frameWidth));
  walls.forEach((wall, index) => {
    const isJoined = (otherIndex: number): boolean =>
      (otherIndex === index - 1 && wall.startCorner !== null) ||
      (otherIndex === 0 && index === walls.length - 1 && wall.endCorner !== null);
    const other = walls
      .slice(0, index)
      .find((_, otherIndex) => !isJoined(otherIndex) && overlapsInPlan(zones[index], zones[otherIndex]));
    if (!other) return;
    const message = `${wall.name} runs into ${other.name}. Check the lengths and corners.`;
    throw new ScaffoldError(`elevations.${index}.length`, message);
  });
}

export function planWalls(params: ScaffoldParams, dimensions: SystemDimensions): WallPlan[] {
  if (params.allRound) assertLoopCloses(params);
  const wallDistance = getWallDistance(params, dimensions);
  const offset = dimensions.frameWidth + wallDistance;
  // How far the straight bays run past the end of the wall.
  const getExtension = (corner: Corner | null): number =>
    corner ? { outside: wallDistance, inside: -offset }[corner] : 0;

  let start: Point2 = { x: 0, y: offset };
  let direction: Point2 = { x: 1, y: 0 };
  const walls = params.elevations.map((elevation, index): WallPlan => {
    if (index > 0) direction = turnDirection(direction, elevation.join);
    const name = elevation.name || `Elevation ${index + 1}`;
    const startCorner = getCorner(params, index);
    const endCorner = getCorner(params, index + 1);
    const extension = getExtension(startCorner) + getExtension(endCorner);

    const enteredSpan = getSum(elevation.bayLengths);
    const closesLoop = params.allRound && index >= params.elevations.length - 2;
    const closingLength = -start.x * direction.x + (offset - start.y) * direction.y;
    const span = closesLoop ? closingLength + extension : enteredSpan || elevation.length + extension;
    const minLength = RANGES.bayLength.min + Math.max(0, -extension);
    if (span - extension < minLength) {
      const message = `${name} is too short for a bay and its corners. It needs at least ${formatMetres(minLength)} of wall.`;
      throw new ScaffoldError(`elevations.${index}.length`, message);
    }

    const bayLengths = enteredSpan === span ? elevation.bayLengths : dimensions.divideSpan(span, params.bayLength);
    const cornerBays = [
      startCorner === 'outside' ? bayLengths[0] : Infinity,
      endCorner === 'outside' ? getLast(bayLengths) : Infinity,
    ];
    assertReachesWall(Math.min(...cornerBays), wallDistance, `elevations.${index}.length`);
    const length = getSum(bayLengths) - extension;
    const lineOffsets = accumulateOffsets(bayLengths, 0 - getExtension(startCorner));
    const inward = turnDirection(direction, 'outside');
    const origin = { x: start.x - inward.x * offset, y: start.y - inward.y * offset };
    const wall = { elevation, name, origin, direction, inward, length, offset, lineOffsets, startCorner, endCorner };
    start = toWorld(wall, length, endCorner ? offset : offset + params.buildingDepth, 0);
    return wall;
  });
  assertNoOverlap(walls, dimensions.frameWidth);
  return walls;
}
