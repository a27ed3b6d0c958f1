import { containsInPlan, createBox, createPoint, expandBounds, overlapsInPlan } from '../geometry';
import type { Bounds, Point2 } from '../model';
import { RANGES } from '../options';
import type { ScaffoldParams } from '../params';
import { ScaffoldError } from '../ScaffoldError';
import { getIntervals, getLast, getMax, getSum } from '../sequences';
import type { Site } from './faces';
import { layoutGrid } from './grid';
import type { SpanFit, SystemDimensions } from './lattice';
import type { LatticeBuilder } from './LatticeBuilder';
import { BASE_CLEARANCE, findLiftAbove } from './levels';

/** From the plant's sides to the grid lines beside it. */
export const PLANT_SIDE_CLEARANCE = 200;
/** From the top of the plant to the lowest lift that crosses it. */
export const PLANT_TOP_CLEARANCE = 300;
/** From the plant to the farthest standard or ledger that is clamped to it. */
export const MAX_PLANT_TIE_REACH = 1000;
/** Half a base plate: a leg nearer than this to the plant's outline is neither beside it nor on it. */
const LEG_CLEARANCE = 75;

/** Bays that fell short would put a leg in the plant. */
const PLANT_FIT: SpanFit = { under: 0, over: 500, fallback: 'over' };

/** True if the plan rectangle between `first` and `second` comes within `LEG_CLEARANCE` of `plant`. */
export function crossesPlant(plant: Bounds, first: Point2, second: Point2): boolean {
  return overlapsInPlan(expandBounds(plant, LEG_CLEARANCE), createBox(createPoint(first, 0), createPoint(second, 0)));
}

export function isOnPlant(plant: Bounds, position: Point2): boolean {
  return containsInPlan(expandBounds(plant, 1 - LEG_CLEARANCE), position);
}

/** Divides one axis at the plant's sides. Where fixed bays overrun before the plant, it moves with them. */
function divideAxis(
  params: ScaffoldParams,
  dimensions: SystemDimensions,
  { span, plantSize, plantOffset }: { span: number; plantSize: number; plantOffset: number },
): { bays: number[]; plantStart: number } {
  const plantStart = Math.round((span - plantSize) / 2) + plantOffset;
  const lines = [plantStart - PLANT_SIDE_CLEARANCE, plantStart + plantSize + PLANT_SIDE_CLEARANCE].filter(
    (offset) => offset >= RANGES.bayLength.min && offset <= span - RANGES.bayLength.min,
  );
  const sections = getIntervals([0, ...lines, span]).map((length) =>
    dimensions.divideSpan(length, params.bayLength, PLANT_FIT),
  );
  const overrun = lines[0] < plantStart ? getSum(sections[0]) - lines[0] : 0;
  return { bays: sections.flat(), plantStart: plantStart + overrun };
}

/** Grid lines run along each side of the plant. A leg inside its outline stands on it unless a level is entered. */
export function layoutPlatform(builder: LatticeBuilder, params: ScaffoldParams, dimensions: SystemDimensions): Site {
  const { length, width, plantLength, plantWidth } = params;
  const x = divideAxis(params, dimensions, { span: length, plantSize: plantLength, plantOffset: params.plantOffsetX });
  const y = divideAxis(params, dimensions, { span: width, plantSize: plantWidth, plantOffset: params.plantOffsetY });
  const plant: Bounds = {
    min: { x: x.plantStart, y: y.plantStart, z: 0 },
    max: { x: x.plantStart + plantLength, y: y.plantStart + plantWidth, z: params.plantHeight },
  };
  const enteredLevels = new Map(params.legLevels.map(({ leg, level }) => [leg, level]));
  const grid = layoutGrid(builder, params, {
    bayLengths: x.bays,
    bayWidths: y.bays,
    baseLevel: dimensions.baseLevel,
    targets: [length, width],
    getBaseZ: (x, y, label) => enteredLevels.get(label) ?? (isOnPlant(plant, { x, y }) ? plant.max.z : 0),
  });

  params.legLevels.forEach(({ leg, level }, index) => {
    if (level + BASE_CLEARANCE <= getLast(grid.levels)) return;
    throw new ScaffoldError(`legLevels.${index}.level`, `Leg ${leg} must stand below the top lift.`);
  });
  for (const cell of builder.cells) {
    const clearZ = getMax(cell.legs.map((leg) => leg.baseZ)) + BASE_CLEARANCE;
    const plantZ = crossesPlant(plant, cell.legs[0], cell.legs[2]) ? plant.max.z + PLANT_TOP_CLEARANCE : clearZ;
    cell.firstLift = findLiftAbove(grid.levels, Math.max(clearZ, plantZ));
    cell.boardedLifts = new Set([...cell.boardedLifts].filter((lift) => lift >= cell.firstLift));
    if (cell.firstLift > cell.lastLift) cell.lastLift = 0;
  }
  if (builder.cells.every((cell) => cell.lastLift === 0)) {
    throw new ScaffoldError(
      'plantHeight',
      'The plant fills the whole platform. Add a lift, or make the platform bigger.',
    );
  }
  return { ...grid, solids: [{ kind: 'plant', ...plant }] };
}
