import { groupBy, maxBy } from 'lodash-es';
import { BRACKET_WIDTHS } from '../layher/sizes';
import type { Face, Part, PartRole, ScaffoldModel, Solid } from '../model';
import { getPartBounds } from '../partBounds';
import { listFaceParts } from '../selection';
import { createAnnotations } from './annotations';
import { createBox, enclosePoints, expandBox, getHeight, getWidth, intersectBoxes, mergeBoxes } from './boxes';
import { formatLevel, listRaisedLegs } from './levels';
import { projectParts } from './orthographic';
import { collectFaults, type ViewOptions } from './partStyles';
import { getFacePoint, planProjection, projectBounds } from './projection';
import { chooseSectionCut, listSections, type Section } from './section';
import { encloseShapes, ShapeBatch } from './shapes';
import { createDimensionRows } from './uprightView';
import type { AnnotationRow, Annotations, Box, Point, SectionLine, Side, View } from './view';

export interface PlanOptions extends ViewOptions {
  /** The elevation to highlight, if there are several. */
  selectedFaceIndex?: number | null;
}

const HIT_MARGIN = 250;
const SECTION_OVERRUN = 300;
/** How far a building is drawn past the scaffold. */
const BUILDING_MARGIN = 2500;
const LEG_LEVEL_BOX = { width: 1150, height: 500 };

/** Drawn at the top deck only; the lifts below lie underneath it. */
const TOP_DECK_ROLES: ReadonlySet<PartRole> = new Set([
  'board',
  'toeBoard',
  'ledger',
  'transom',
  'planBrace',
  'gate',
  'ladder',
  'stair',
  'bracket',
  'deckLock',
  'catchNet',
]);
const ANY_LIFT_ROLES: ReadonlySet<PartRole> = new Set(['tie', 'tieTube', 'raker']);

function getPlanPoint(face: Face, offset: number, distance: number): Point {
  const point = getFacePoint(face, offset, distance);
  return { x: planProjection.getX(point), y: planProjection.getY(point) };
}

function getSide({ normal }: Face): Side {
  if (normal.x !== 0) return normal.x > 0 ? 'right' : 'left';
  return normal.y > 0 ? 'top' : 'bottom';
}

/**
 * Faces that look the same way share the rows on that side.
 * A small view on a screen keeps only the overall sizes, and the grid marks by which the legs of a platform are named.
 */
function createRows({ type, layout }: ScaffoldModel, isForSheet: boolean): AnnotationRow[] {
  return Object.values(groupBy(layout.faces, getSide)).flatMap((sideFaces): AnnotationRow[] => {
    const side = getSide(sideFaces[0]);
    const axis = side === 'top' || side === 'bottom' ? 'x' : 'y';
    const marks = sideFaces.flatMap((face) =>
      face.gridLines.map(({ offset, label }) => ({ position: getPlanPoint(face, offset, 0)[axis], text: label })),
    );
    const positions = marks.map((mark) => mark.position);
    const dimensionRows = createDimensionRows(side, positions).map((row, index, rows) => ({
      ...row,
      isDetail: !isForSheet && (side === 'top' || index < rows.length - 1),
    }));
    return [...dimensionRows, { kind: 'grid', side, marks, isDetail: !isForSheet && type !== 'platformOnPlant' }];
  });
}

/** Returns the highest lift that runs the whole length of `face`. */
function getTopFullLift({ gridLines, levels }: Face): number {
  const lowestTop = Math.min(...gridLines.map((line) => line.topZ));
  return Math.max(...levels.filter((level) => level.z <= lowestTop).map((level) => level.lift));
}

function selectPlanParts(model: ScaffoldModel, faultyParts: ReadonlySet<Part>): Part[] {
  const topLifts = model.layout.faces.map(getTopFullLift);
  return model.parts.filter(
    (part) =>
      (part.lift >= topLifts[part.faceIndex] && TOP_DECK_ROLES.has(part.role)) ||
      ANY_LIFT_ROLES.has(part.role) ||
      faultyParts.has(part),
  );
}

function createSectionLine(model: ScaffoldModel, { letter, faceIndex }: Section): SectionLine {
  const face = model.layout.faces[faceIndex];
  const { offset } = chooseSectionCut(face, listFaceParts(model, faceIndex));
  return {
    start: getPlanPoint(face, offset, BRACKET_WIDTHS[model.params.outsideBrackets] + SECTION_OVERRUN),
    end: getPlanPoint(face, offset, -(face.wall?.distance ?? face.depth) - SECTION_OVERRUN),
    direction: { x: face.direction.x, y: -face.direction.y },
    text: letter,
  };
}

function projectSolid(model: ScaffoldModel, solid: Solid): Box {
  const drawnArea = expandBox(projectBounds(planProjection, getPartBounds(model)), BUILDING_MARGIN);
  return intersectBoxes(projectBounds(planProjection, solid), drawnArea);
}

function createCaptions(model: ScaffoldModel): Annotations['captions'] {
  const boxes = model.layout.solids
    .filter(({ kind }) => kind === 'building')
    .map((solid) => projectSolid(model, solid));
  const box = maxBy(boxes, (candidate) => getWidth(candidate) * getHeight(candidate));
  const { min, max } = getPartBounds(model);
  const legLevels = listRaisedLegs(model.layout).map(({ x, y, baseZ }) => {
    const { width, height } = LEG_LEVEL_BOX;
    // The text goes on the side of the leg that is towards the middle of the platform.
    const left = 2 * x < min.x + max.x ? x : x - width;
    const top = 2 * y < min.y + max.y ? -y - height : -y;
    return { text: formatLevel(baseZ), box: createBox(left, top, width, height), hasMask: true };
  });
  return box ? [{ text: 'BUILDING', box }, ...legLevels] : legLevels;
}

/** Draws the top deck from above, with the front at the bottom. */
export function drawPlan(model: ScaffoldModel, options: PlanOptions = {}): View {
  const { faces, legs, solids } = model.layout;
  const faults = collectFaults(model, options);
  const hitAreas = faces.map((face, faceIndex) => {
    const corners = [getPlanPoint(face, 0, 0), getPlanPoint(face, face.length, -face.depth)];
    return { faceIndex, box: expandBox(enclosePoints(corners), HIT_MARGIN) };
  });

  const [underlay, overlay] = [new ShapeBatch(), new ShapeBatch()];
  for (const solid of solids) {
    const box = projectSolid(model, solid);
    if (solid.kind !== 'roof') underlay.addBox('building', box);
    if (solid.kind === 'plant') overlay.addBox('hiddenOutline', box);
  }
  const selectedArea = hitAreas.find((area) => area.faceIndex === options.selectedFaceIndex);
  if (selectedArea && model.params.elevations.length > 1) underlay.addBox('selection', selectedArea.box);

  const { shapes: partShapes, ties } = projectParts(selectPlanParts(model, faults.parts), planProjection, faults.parts);
  const shapes = [...underlay.listShapes(), ...partShapes, ...overlay.listShapes()];
  return {
    title: 'Plan',
    bounds: mergeBoxes([encloseShapes(shapes), ...hitAreas.map((area) => area.box)]),
    shapes,
    annotations: createAnnotations({
      rows: createRows(model, options.isForSheet ?? false),
      ties,
      standards: legs.map(({ x, y }) => ({ x, y: -y })),
      captions: createCaptions(model),
      sectionLines: listSections(model).map((section) => createSectionLine(model, section)),
    }),
    hitAreas,
  };
}
