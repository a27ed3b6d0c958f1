/** The layouts that are one rectangular grid: birdcage, tower and lift shaft. */
import { formatMetres } from '../format';
import type { Point2, Solid } from '../model';
import { RANGES } from '../options';
import type { ScaffoldParams } from '../params';
import { assertPartCount, ScaffoldError } from '../ScaffoldError';
import { accumulateOffsets, getIntervals, getLast, getMax, getMin } from '../sequences';
import type { FacePlan, Site } from './faces';
import { assertStepsWithin, assignStepPoints, getGroundZ, type GroundProfile } from './ground';
import { listSides, type Block, type SpanFit, type SystemDimensions } from './lattice';
import { formatRowLabel, type BlockPlan, type LatticeBuilder } from './LatticeBuilder';
import { BASE_CLEARANCE, calculateLevels, listBoardedLifts } from './levels';
import { getWallDistance, MIN_WALL_DISTANCE } from './walls';

const SHAFT_WALL_THICKNESS = 200;
/** How far the drawn walls extend above the top lift and, for a tied tower, to each side and behind. */
const WALL_MARGIN = 1500;
/** A standard, a base plate and two couplers. */
const MIN_PARTS_PER_LEG = 4;
const GRID_FIT: SpanFit = { under: 90, over: 500, fallback: 'over' };
const MAX_SHAFT_UNDERRUN = 500;

export interface Grid extends Site {
  block: Block;
  length: number;
  width: number;
  lowestZ: number;
}

export interface GridPlan {
  bayLengths: number[];
  bayWidths: number[];
  baseLevel: number;
  /** The length and width that the bays were fitted to, or null if they were not fitted to one. */
  targets: (number | null)[];
  /** Replaces the sloping ground. */
  getBaseZ?: BlockPlan['getBaseZ'];
}

export function layoutGrid(builder: LatticeBuilder, params: ScaffoldParams, plan: GridPlan): Grid {
  const lineOffsets = accumulateOffsets(plan.bayLengths);
  const rowOffsets = accumulateOffsets(plan.bayWidths);
  assertPartCount(lineOffsets.length * rowOffsets.length * MIN_PARTS_PER_LEG);
  const length = getLast(lineOffsets);
  const width = getLast(rowOffsets);

  assertStepsWithin(params.groundSteps, length, 'groundSteps');
  const along: GroundProfile = { start: 0, end: length, startZ: 0, fall: params.groundFall, steps: params.groundSteps };
  const across: GroundProfile = { start: 0, end: width, startZ: 0, fall: params.groundFallAcross, steps: [] };
  along.startZ -= getMax(lineOffsets.map((u) => getGroundZ(along, u))) + Math.max(0, -across.fall);

  const front = { origin: { x: 0, y: 0 }, direction: { x: 1, y: 0 }, inward: { x: 0, y: 1 } };
  const block = builder.addBlock({
    ...front,
    lineOffsets,
    rowOffsets,
    bayCount: plan.bayLengths.length,
    wall: null,
    startCorner: null,
    endCorner: null,
    firstLineNumber: 1,
    getBaseZ: plan.getBaseZ ?? ((u, v) => getGroundZ(along, u) + getGroundZ(across, v)),
  });
  const { cells } = builder;
  const boardedLifts = new Set(listBoardedLifts(params, params.lifts));
  for (const cell of cells) {
    cell.lastLift = params.lifts;
    cell.boardedLifts = boardedLifts;
  }

  const frontFace: FacePlan = {
    ...front,
    name: 'Front',
    depth: width,
    wall: null,
    bayLengths: getIntervals(lineOffsets),
    overrun: length - (plan.targets[0] ?? length),
    lines: lineOffsets.map((offset, line) => ({ label: String(line + 1), offset, legs: block.legs[line] })),
    cells,
    ground: along,
  };
  const sideFace: FacePlan = {
    name: 'Side',
    origin: { x: length, y: 0 },
    direction: { x: 0, y: 1 },
    inward: { x: -1, y: 0 },
    depth: length,
    wall: null,
    bayLengths: getIntervals(rowOffsets),
    overrun: width - (plan.targets[1] ?? width),
    lines: rowOffsets.map((offset, row) => ({
      label: formatRowLabel(row),
      offset,
      legs: block.legs.map((legs) => legs[row]).reverse(),
    })),
    cells,
    ground: { ...across, startZ: getGroundZ(along, length) },
  };
  const lowestZ = getMin(block.legs.flat().map((leg) => leg.baseZ));
  const levels = calculateLevels(params, params.lifts, lowestZ, plan.baseLevel);
  assignStepPoints(block, along, levels[1] - BASE_CLEARANCE, 'groundSteps');
  return { block, length, width, lowestZ, levels, faces: [frontFace, sideFace], solids: [] };
}

export function layoutBirdcage(builder: LatticeBuilder, params: ScaffoldParams, dimensions: SystemDimensions): Grid {
  const getBays = (entered: number[], span: number): number[] =>
    entered.length > 0 ? entered : dimensions.divideSpan(span, params.bayLength, GRID_FIT);
  return layoutGrid(builder, params, {
    bayLengths: getBays(params.bayLengths, params.length),
    bayWidths: getBays(params.bayWidths, params.width),
    baseLevel: dimensions.baseLevel,
    targets: [params.bayLengths.length > 0 ? null : params.length, params.bayWidths.length > 0 ? null : params.width],
  });
}

/** A tied tower has a wall behind it. */
export function layoutTower(builder: LatticeBuilder, params: ScaffoldParams, dimensions: SystemDimensions): Site {
  const grid = layoutBirdcage(builder, params, dimensions);
  if (params.tieType === 'none') return grid;

  const { block, length, width, lowestZ, levels } = grid;
  const wallDistance = getWallDistance(params, dimensions);
  const offset = width + wallDistance;
  block.wall = { length, offset, liftCount: params.lifts, gableRise: 0 };
  grid.faces[0].wall = { length, distance: offset };
  for (const cells of block.cells) {
    getLast(cells).back.wall = { gap: wallDistance - dimensions.deckReach, lastLift: params.lifts };
  }
  const min = { x: -WALL_MARGIN, y: offset, z: lowestZ };
  const max = { x: length + WALL_MARGIN, y: offset + WALL_MARGIN, z: getLast(levels) + WALL_MARGIN };
  return { ...grid, solids: [{ kind: 'building', min, max }] };
}

function createShaftWalls({ lowestZ, levels }: Grid, params: ScaffoldParams, margin: Point2): Solid[] {
  const createWall = (x: number, y: number, length: number, width: number): Solid => ({
    kind: 'shaftWall',
    min: { x: x - margin.x, y: y - margin.y, z: lowestZ },
    max: { x: x + length - margin.x, y: y + width - margin.y, z: getLast(levels) + WALL_MARGIN },
  });
  const { shaftLength, shaftWidth } = params;
  const thickness = SHAFT_WALL_THICKNESS;
  return [
    createWall(-thickness, -thickness, shaftLength + 2 * thickness, thickness),
    createWall(shaftLength, 0, thickness, shaftWidth),
    createWall(-thickness, shaftWidth, shaftLength + 2 * thickness, thickness),
    createWall(-thickness, 0, thickness, shaftWidth),
  ];
}

export function layoutLiftShaft(builder: LatticeBuilder, params: ScaffoldParams, dimensions: SystemDimensions): Site {
  const wallDistance = getWallDistance(params, dimensions);
  const fit: SpanFit = { under: MAX_SHAFT_UNDERRUN, over: 2 * (wallDistance - MIN_WALL_DISTANCE), fallback: 'under' };
  const getBays = (name: 'shaftLength' | 'shaftWidth'): number[] => {
    const span = params[name] - 2 * wallDistance;
    if (span >= RANGES.bayLength.min) return dimensions.divideSpan(span, params.bayLength, fit);
    const minSize = formatMetres(RANGES.bayLength.min + 2 * wallDistance);
    throw new ScaffoldError(name, `With this wall gap the shaft must be at least ${minSize} each way.`);
  };
  const grid = layoutGrid(builder, params, {
    bayLengths: getBays('shaftLength'),
    bayWidths: getBays('shaftWidth'),
    baseLevel: dimensions.baseLevel,
    targets: [],
  });
  const margin = {
    x: Math.floor((params.shaftLength - grid.length) / 2),
    y: Math.floor((params.shaftWidth - grid.width) / 2),
  };

  for (const edge of builder.cells.flatMap(listSides).filter((side) => side.cells.length === 1)) {
    const [position, shaftSize, nearDistance] =
      edge.axis === 'x' ? [edge.start.y, params.shaftWidth, margin.y] : [edge.start.x, params.shaftLength, margin.x];
    const distance = position === 0 ? nearDistance : shaftSize - nearDistance - position;
    edge.wall = { gap: distance - dimensions.deckReach, lastLift: params.lifts };
  }
  return { ...grid, solids: createShaftWalls(grid, params, margin) };
}
