import { createAnnotations } from './annotations';
import type { Face, Part, Solid } from '../model';
import { enclosePoints, expandBox, mergeBoxes } from './boxes';
import { cropPolygon, cropShapes } from './crop';
import { projectParts, projectSolids } from './orthographic';
import type { Faults } from './partStyles';
import type { Projection } from './projection';
import { encloseShapes } from './shapes';
import type { AnnotationRow, Box, Point, Shape, Side, View } from './view';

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
  /** A screen fits the scaffold alone, and lets the roof run off the top. */
  isForSheet?: boolean;
}

/** How far the ground and the building continue past the scaffold. */
const CONTEXT_MARGIN = 450;
/** A foot lift closer than this to the ground is not dimensioned. */
const MIN_DIMENSIONED_LIFT = 400;
/** Ledgers that cross one another differ in level by less than this. */
const LEVEL_TOLERANCE = 150;
/** The earth extends this far past what it hides, to cover the outlines. */
const EARTH_OVERLAP = 40;
const SOLE_BOARD_DEPTH = 65;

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
  for (const { shape } of parts.filter((part) => part.lift === 0 && part.role === 'ledger')) {
    if (shape.kind !== 'tube') continue;
    if (levels.every((z) => Math.abs(z - shape.start.z) >= LEVEL_TOLERANCE)) levels.push(shape.start.z);
  }
  return levels;
}

/** Returns the earth that hides whatever of `box` lies more than `depth` below sloping ground. */
function coverBelowGround(ground: readonly Point[], box: Box, depth: number): Shape[] {
  const { left, right, bottom } = expandBox(box, EARTH_OVERLAP);
  if (ground.every(({ y }) => y + depth + EARTH_OVERLAP >= bottom)) return [];
  const surface = ground.flatMap(({ x, y }) => [x, Math.min(y + depth, bottom)]);
  const outline = [...surface, ground[ground.length - 1].x, bottom, ground[0].x, bottom];
  return [{ style: 'mask', segments: [], polygons: [cropPolygon(outline, left, right)], circles: [] }];
}

export function drawUprightView(content: UprightContent): View {
  const { title, projection, parts, solids, faults, liftLevels, rows } = content;
  const { shapes: partShapes, ties } = projectParts(parts, projection, faults.parts);
  const partsBox = encloseShapes(partShapes);
  const scaffoldBox = mergeBoxes([partsBox, enclosePoints(content.ground)]);
  const [left, right] = [scaffoldBox.left - CONTEXT_MARGIN, scaffoldBox.right + CONTEXT_MARGIN];
  const ground = [
    { x: left, y: content.ground[0].y },
    ...content.ground,
    { x: right, y: content.ground[content.ground.length - 1].y },
  ];
  const context = cropShapes(projectSolids(solids, projection, enclosePoints(ground).bottom), left, right);
  const contextBox = encloseShapes(context);
  const top = content.isForSheet ? Math.min(scaffoldBox.top, contextBox.top) : scaffoldBox.top;
  const liftPositions = liftLevels.map((z) => -z).filter((y) => y < ground[0].y - MIN_DIMENSIONED_LIFT);
  return {
    title,
    bounds: { left, top, right, bottom: scaffoldBox.bottom },
    shapes: [
      ...context,
      ...coverBelowGround(ground, contextBox, 0),
      ...partShapes,
      ...coverBelowGround(ground, partsBox, SOLE_BOARD_DEPTH),
    ],
    annotations: createAnnotations({
      rows: [{ kind: 'dimensions', side: 'left', positions: [ground[0].y, ...liftPositions] }, ...rows],
      ties,
      ground,
      limit: faults.limitLine && { y: -faults.limitLine.z, text: faults.limitLine.label },
    }),
    hitAreas: [],
  };
}
