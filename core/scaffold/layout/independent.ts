import { SHARED_LIMITS } from '../checks/limits';
import { formatMetres } from '../format';
import type { ScaffoldParams } from '../params';
import { ScaffoldError } from '../ScaffoldError';
import { getIntervals, getLast, getMax, getMin, getSum, listIntegers } from '../sequences';
import { createBuilding } from './building';
import type { FacePlan, Site } from './faces';
import { assertStepsWithin, assignStepPoints, getGroundZ, type GroundProfile } from './ground';
import { listStraightCells, type Block, type SystemDimensions, type Wall } from './lattice';
import type { LatticeBuilder } from './LatticeBuilder';
import { BASE_CLEARANCE, calculateLevels, listBoardedLifts } from './levels';
import { planWalls, type WallPlan } from './walls';

/** The height of a gable's apex above its highest lift. */
const APEX_HEIGHT = 1000;

/** Returns the u range that `wall` covers at `lift`. It narrows up a gable. */
export function getWallExtent(wall: Wall, levels: readonly number[], lift: number): { start: number; end: number } {
  const height = levels[lift] - levels[wall.liftCount];
  const inset = height > 0 ? Math.round((wall.length * height) / (2 * wall.gableRise)) : 0;
  return { start: inset, end: wall.length - inset };
}

/** Returns each wall's even fall. Around a closed loop, the walls with no ground entered share the return rise. */
function calculateFalls(walls: readonly WallPlan[], isClosed: boolean): number[] {
  const falls = walls.map((wall) => wall.elevation.groundFall);
  const stepDrops = walls.flatMap((wall) => wall.elevation.groundSteps.map((step) => step.drop));
  let remainingDrop = getSum(falls) + getSum(stepDrops);
  if (!isClosed || remainingDrop === 0) return falls;

  const levelWalls = walls.filter(({ elevation }) => elevation.groundFall === 0 && elevation.groundSteps.length === 0);
  if (levelWalls.length === 0) {
    throw new ScaffoldError(
      `elevations.${walls.length - 1}.groundFall`,
      `Going all round, the ground ends ${formatMetres(Math.abs(remainingDrop))} from the level it started at. Check the falls and steps.`,
    );
  }
  let remainingLength = getSum(levelWalls.map((wall) => wall.length));
  for (const wall of levelWalls) {
    const rise = Math.round((remainingDrop * wall.length) / remainingLength);
    falls[walls.indexOf(wall)] -= rise;
    remainingDrop -= rise;
    remainingLength -= wall.length;
  }
  return falls;
}

function listBaseLevels(walls: readonly WallPlan[], profiles: readonly GroundProfile[]): number[] {
  return walls.flatMap((wall, index) => wall.lineOffsets.map((offset) => getGroundZ(profiles[index], offset)));
}

function createGroundProfiles(walls: readonly WallPlan[], isClosed: boolean): GroundProfile[] {
  const falls = calculateFalls(walls, isClosed);
  let startZ = 0;
  const profiles = walls.map(({ elevation, lineOffsets, length }, index) => {
    const steps = elevation.groundSteps;
    assertStepsWithin(steps, length, `elevations.${index}.groundSteps`);
    const profile = { start: lineOffsets[0], end: getLast(lineOffsets), startZ, fall: falls[index], steps };
    startZ = getGroundZ(profile, profile.end);
    return profile;
  });
  const datum = getMax(listBaseLevels(walls, profiles));
  return profiles.map((profile) => ({ ...profile, startZ: profile.startZ - datum }));
}

function assignLifts(block: Block, wall: WallPlan & Wall, params: ScaffoldParams, levels: readonly number[]): void {
  const boardedLifts = listBoardedLifts(params, wall.liftCount);
  const gableLifts = listIntegers(wall.liftCount + 1, wall.liftCount + wall.elevation.gableLifts);
  for (const cell of listStraightCells(block)) {
    const steppedLifts = gableLifts.filter((lift) => {
      const { start, end } = getWallExtent(wall, levels, lift);
      return block.lineOffsets[cell.bay] < end && block.lineOffsets[cell.bay + 1] > start;
    });
    cell.lastLift = wall.liftCount + steppedLifts.length;
    cell.boardedLifts = new Set([...boardedLifts, ...steppedLifts]);
  }
}

/** True if `bay` runs far enough past an open end of `wall` to leave a gap on its inner side. */
function runsPastWall({ lineOffsets, length, startCorner, endCorner }: WallPlan, bay: number): boolean {
  const maxGap = SHARED_LIMITS.wallGap.value;
  return (!startCorner && lineOffsets[bay] < -maxGap) || (!endCorner && lineOffsets[bay + 1] > length + maxGap);
}

function planFace(block: Block, wall: WallPlan, ground: GroundProfile, firstLineNumber: number): FacePlan {
  const depth = getLast(block.rowOffsets);
  const cells = listStraightCells(block);
  const lines = block.lineOffsets.map((offset, line) => ({ offset, legs: block.legs[line] }));
  const startCorner = cells[0].left.cells.find((cell) => cell.isCorner);
  if (startCorner) {
    const legs = startCorner.legs.filter((leg) => !block.legs[0].includes(leg));
    lines.unshift({ offset: block.lineOffsets[0] - depth, legs });
  }
  return {
    name: wall.name,
    origin: block.origin,
    direction: block.direction,
    inward: block.inward,
    depth,
    wall: { length: wall.length, distance: wall.offset },
    bayLengths: getIntervals(wall.lineOffsets),
    overrun: wall.overrun,
    lines: lines.map(({ offset, legs }, index) => ({ offset, legs, label: String(firstLineNumber + index) })),
    cells,
    ground,
  };
}

export function layoutIndependent(builder: LatticeBuilder, params: ScaffoldParams, dimensions: SystemDimensions): Site {
  const { frameWidth } = dimensions;
  const plans = planWalls(params, dimensions);
  const profiles = createGroundProfiles(plans, params.allRound);
  const lowestZ = getMin(listBaseLevels(plans, profiles));
  const topLifts = params.elevations.map(({ lifts, gableLifts }) => (lifts ?? params.lifts) + gableLifts);
  const levels = calculateLevels(params, getMax(topLifts), lowestZ, dimensions.baseLevel);

  const walls = plans.map((plan, index) => {
    const liftCount = plan.elevation.lifts ?? params.lifts;
    const stepHeight = levels[topLifts[index]] - levels[liftCount];
    return { liftCount, gableRise: stepHeight > 0 ? stepHeight + APEX_HEIGHT : 0, ...plan };
  });
  const lineCounts = walls.map(
    (wall) => wall.lineOffsets.length + (wall.startCorner ? 1 : 0) + (wall.endCorner ? 1 : 0),
  );
  const firstLineNumbers = walls.map((_, index) => 1 + getSum(lineCounts.slice(0, index)));

  const blocks = walls.map((wall, index) => {
    const { origin, direction, inward, startCorner, endCorner, lineOffsets } = wall;
    const block = builder.addBlock({
      origin,
      direction,
      inward,
      startCorner,
      endCorner,
      wall,
      lineOffsets: endCorner ? [...lineOffsets, getLast(lineOffsets) + frameWidth] : lineOffsets,
      rowOffsets: [0, frameWidth],
      bayCount: lineOffsets.length - 1,
      firstLineNumber: firstLineNumbers[index] + (startCorner ? 1 : 0),
      getBaseZ: (u) => getGroundZ(profiles[index], u),
    });
    assignLifts(block, wall, params, levels);
    assignStepPoints(block, profiles[index], levels[1] - BASE_CLEARANCE, `elevations.${index}.groundSteps`);

    const getGap = ({ offset }: WallPlan): number => offset - frameWidth - dimensions.deckReach;
    const nextWall = walls[(index + 1) % walls.length];
    for (const [cell] of block.cells) {
      if (cell.isCorner && endCorner === 'outside') continue;
      cell.back.wall = { gap: getGap(wall), lastLift: runsPastWall(wall, cell.bay) ? 0 : wall.liftCount };
      if (cell.isCorner) cell.right.wall = { gap: getGap(nextWall), lastLift: nextWall.liftCount };
    }
    return block;
  });

  return {
    levels,
    faces: blocks.map((block, index) => planFace(block, walls[index], profiles[index], firstLineNumbers[index])),
    solids: createBuilding({ params, walls, levels, lowestZ, frameWidth }),
  };
}
