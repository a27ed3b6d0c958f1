import { createAnnotations } from './annotations';
import type { Face, Part, Solid } from '../model';
import { enclosePoints, mergeBoxes } from './boxes';
import { cropPolygon, cropShapes } from './crop';
import { projectParts, projectSolids } from './orthographic';
import type { Faults } from './partStyles';
import type { Projection } from './projection';
import { encloseShapes } from './shapes';
import type { AnnotationRow, Point, Shape, Side, View } from './view';

/** What an elevation or a section shows. */
export interface UprightContent {
  title: string;
  projection: Projection;
  parts: readonly Part[];
  solids: readonly Solid[];
  faults: Faults;
  /** From left to right, in the view's coordinates. Not empty. */
  ground: readonly Point[];
  /** The z of each lift. */
  liftLevels: readonly number[];
  /** The rows of every side but the left, which dimensions the lifts. */
  rows: AnnotationRow[];
}

/** How far the ground and the building continue past the scaffold. */
const CONTEXT_MARGIN = 450;
/** A foot lift closer than this to the ground is not dimensioned. */
const MIN_DIMENSIONED_LIFT = 400;
/** Ledgers that cross one another differ in level by less than this. */
const LEVEL_TOLERANCE = 150;
/** The earth extends this far past a building, to cover its outline. */
const EARTH_OVERLAP = 40;

/** Returns a chain of dimensions, and the overall dimension if the chain has several spans. */
export function createDimensionRows(
  side: Side,
  positions: number[],
  isOverallDetail: boolean = false,
): AnnotationRow[] {
  const chain: AnnotationRow = { kind: 'dimensions', side, positions };
  if (new Set(positions).size <= 2) return [chain];
  const ends = [Math.min(...positions), Math.max(...positions)];
  return [chain, { kind: 'dimensions', side, positions: ends, isDetail: isOverallDetail }];
}

/** Returns the z of each lift of `face`, including the foot lifts among `parts`. */
export function listLiftLevels(face: Face, parts: readonly Part[]): number[] {
  const levels = face.levels.map((level) => level.z);
  for (const { lift, role, shape } of parts) {
    if (lift !== 0 || role !== 'ledger' || shape.kind !== 'tube') continue;
    if (levels.every((z) => Math.abs(z - shape.start.z) >= LEVEL_TOLERANCE)) levels.push(shape.start.z);
  }
  return levels;
}

/** Returns the earth that covers the part of a building below sloping ground. */
function coverBelowGround(ground: readonly Point[], context: readonly Shape[]): Shape[] {
  const { left, right, bottom } = encloseShapes(context);
  if (ground.every((point) => point.y >= bottom)) return [];
  const base = bottom + EARTH_OVERLAP;
  const outline = [...ground.flatMap(({ x, y }) => [x, y]), ground[ground.length - 1].x, base, ground[0].x, base];
  return [
    {
      style: 'earth',
      segments: [],
      polygons: [cropPolygon(outline, left - EARTH_OVERLAP, right + EARTH_OVERLAP)],
      circles: [],
    },
  ];
}

export function drawUprightView(content: UprightContent): View {
  const { title, projection, parts, solids, faults, liftLevels, rows } = content;
  const { shapes: partShapes, ties } = projectParts(parts, projection, faults.parts);
  const scaffoldBox = mergeBoxes([encloseShapes(partShapes), enclosePoints(content.ground)]);
  const [left, right] = [scaffoldBox.left - CONTEXT_MARGIN, scaffoldBox.right + CONTEXT_MARGIN];
  const ground = [
    { x: left, y: content.ground[0].y },
    ...content.ground,
    { x: right, y: content.ground[content.ground.length - 1].y },
  ];
  const context = cropShapes(projectSolids(solids, projection, enclosePoints(ground).bottom), left, right);
  const liftPositions = liftLevels.map((z) => -z).filter((y) => y < ground[0].y - MIN_DIMENSIONED_LIFT);
  return {
    title,
    bounds: { ...mergeBoxes([scaffoldBox, encloseShapes(context)]), left, right },
    shapes: [...context, ...coverBelowGround(ground, context), ...partShapes],
    annotations: createAnnotations({
      rows: [{ kind: 'dimensions', side: 'left', positions: [ground[0].y, ...liftPositions] }, ...rows],
      ties,
      ground,
      limit: faults.limitLine && { y: -faults.limitLine.z, text: faults.limitLine.label },
    }),
    hitAreas: [],
  };
}
