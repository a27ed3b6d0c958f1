import { createAnnotations } from './annotations';
import type { Part, Solid } from '../model';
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
  /** The z of each lift, ascending. */
  liftLevels: readonly number[];
  bottomRows: AnnotationRow[];
  isForSheet: boolean;
}

/** How far the ground and the building continue past the scaffold. */
const CONTEXT_MARGIN = 450;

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

function formatLevel(z: number): string {
  return `${z < 0 ? '−' : '+'}${(Math.abs(z) / 1000).toFixed(3)}`;
}

function createHeightRows({ ground, liftLevels, isForSheet }: UprightContent): AnnotationRow[] {
  const liftPositions = liftLevels.map((z) => -z);
  const lowestGround = Math.max(...ground.map((point) => point.y));
  const rows: AnnotationRow[] = [{ kind: 'dimensions', side: 'left', positions: [ground[0].y, ...liftPositions] }];
  if (liftLevels.length > 1 || lowestGround !== ground[0].y)
    rows.push({ kind: 'dimensions', side: 'right', positions: [lowestGround, Math.min(...liftPositions)] });
  const marks = [lowestGround, ...liftPositions].map((position) => ({ position, text: formatLevel(-position) }));
  return [...rows, { kind: 'levels', side: 'right', marks, isDetail: !isForSheet }];
}

/** Returns the earth that covers the part of a building below sloping ground. */
function coverBelowGround(ground: readonly Point[], context: readonly Shape[]): Shape[] {
  const { left, right, bottom } = encloseShapes(context);
  if (ground.every((point) => point.y >= bottom)) return [];
  const outline = [...ground.flatMap(({ x, y }) => [x, y]), ground[ground.length - 1].x, bottom, ground[0].x, bottom];
  return [{ style: 'earth', segments: [], polygons: [cropPolygon(outline, left, right)], circles: [] }];
}

export function drawUprightView(content: UprightContent): View {
  const { title, projection, parts, solids, faults, bottomRows } = content;
  const { shapes: partShapes, ties } = projectParts(parts, projection, faults.parts);
  const scaffoldBox = mergeBoxes([encloseShapes(partShapes), enclosePoints(content.ground)]);
  const [left, right] = [scaffoldBox.left - CONTEXT_MARGIN, scaffoldBox.right + CONTEXT_MARGIN];
  const ground = [
    { x: left, y: content.ground[0].y },
    ...content.ground,
    { x: right, y: content.ground[content.ground.length - 1].y },
  ];
  const context = cropShapes(projectSolids(solids, projection), left, right);
  return {
    title,
    bounds: { ...mergeBoxes([scaffoldBox, encloseShapes(context)]), left, right },
    shapes: [...context, ...coverBelowGround(ground, context), ...partShapes],
    annotations: createAnnotations({
      rows: [...bottomRows, ...createHeightRows(content)],
      ties,
      ground,
      limit: faults.limitLine && { y: -faults.limitLine.z, text: faults.limitLine.label },
    }),
    hitAreas: [],
  };
}
