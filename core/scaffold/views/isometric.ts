import { findLastIndex, sortBy } from 'lodash-es';
import type { Bounds, Part, PartRole, Point3, ScaffoldModel, Solid } from '../model';
import { getPartBounds } from '../partBounds';
import { createAnnotations } from './annotations';
import { expandBox, hasOverlap, mergeBoxes } from './boxes';
import { isInFront, IsometricScene, type Occluder } from './IsometricScene';
import { drawSolid, drawTerrain, listCorners } from './isometricScenery';
import { listDrawnSolids } from './levels';
import { getPartStyle } from './partStyles';
import { listLadderSegments, planProjection, projectBounds } from './projection';
import { encloseShapes } from './shapes';
import type { ShapeStyle, View } from './view';

/** Too small to see in a picture, or hidden under the boards. */
const OMITTED_ROLES: ReadonlySet<PartRole> = new Set(['boardTransom', 'basePlate', 'splice', 'deckLock']);
/** Boards within this height of one another, such as lapped boards, form one deck. */
const DECK_THICKNESS = 150;
/** Hiding costs a pass for each solid, so past this count the plinths under raised legs are omitted. */
const MAX_OCCLUDER_COUNT = 30;
const MAX_ROOF_OVERHANG = 500;

function listDeckLevels(parts: readonly Part[]): number[] {
  const levels = new Set<number>();
  for (const { role, shape } of parts) if (role === 'board' && shape.kind === 'box') levels.add(shape.min.z);
  return sortBy([...levels]).filter((z, index, sorted) => index === 0 || z - sorted[index - 1] > DECK_THICKNESS);
}

function sortBackToFront(solids: readonly Solid[]): Solid[] {
  const isBehind = (solid: Solid, other: Solid): boolean =>
    isInFront([other.min, other.max], solid) && !isInFront([solid.min, solid.max], other);
  const remaining = [...solids];
  return solids.map(() => {
    const index = remaining.findIndex((solid) => !remaining.some((other) => isBehind(other, solid)));
    return remaining.splice(Math.max(index, 0), 1)[0];
  });
}

/** Cuts away the two near walls of a shaft, and paints each roof with the nearest block under it. */
function listOccluders({ layout }: ScaffoldModel): Occluder[] {
  const { legs } = layout;
  const drawnSolids = listDrawnSolids(layout);
  const solids = drawnSolids.length <= MAX_OCCLUDER_COUNT ? drawnSolids : layout.solids;
  const isNearShaftWall = (solid: Solid): boolean =>
    solid.kind === 'shaftWall' && (solid.max.y <= legs[0].y || solid.min.x >= legs[0].x);
  const blocks = sortBackToFront(solids.filter((solid) => solid.kind !== 'roof' && !isNearShaftWall(solid)));
  const occluders = blocks.map((solid) => ({ bounds: solid, shapes: drawSolid(solid, legs) }));
  for (const roof of solids.filter((solid) => solid.kind === 'roof')) {
    const footprint = expandBox(projectBounds(planProjection, roof), -MAX_ROOF_OVERHANG);
    const index = findLastIndex(blocks, (block) => hasOverlap(footprint, projectBounds(planProjection, block)));
    occluders[index]?.shapes.push(...drawSolid(roof, legs));
  }
  return occluders;
}

/** Boards and panels are thin, so only the broad side is drawn. */
function addBox(scene: IsometricScene, style: ShapeStyle, box: Bounds): void {
  const { min, max } = box;
  const top = listCorners(box, max.z);
  const [length, depth, height] = [max.x - min.x, max.y - min.y, max.z - min.z];
  if (height <= length && height <= depth) return scene.addPolygon(style, top, max.z);

  const isFacingFront = length >= depth;
  const [start, end] = isFacingFront ? top : top.slice(1);
  const side: Point3[] = [start, end, { ...end, z: min.z }, { ...start, z: min.z }];
  scene.addPolygon(style === 'board' && !isFacingFront ? 'shadedBoard' : style, side, max.z);
}

function getFootprint(model: ScaffoldModel): Bounds {
  const box = mergeBoxes(
    [getPartBounds(model), ...model.layout.solids].map((item) => projectBounds(planProjection, item)),
  );
  return { min: { x: box.left, y: -box.bottom, z: 0 }, max: { x: box.right, y: -box.top, z: 0 } };
}

/** Draws the scaffold and its building from the front right. The picture has no dimensions and no stated scale. */
export function drawIsometric(model: ScaffoldModel): View {
  const scene = new IsometricScene(listOccluders(model), listDeckLevels(model.parts));
  for (const part of model.parts) {
    const { role, shape } = part;
    const style = getPartStyle(part);
    if (style === null || OMITTED_ROLES.has(role)) continue;
    if (shape.kind === 'tube') scene.addSegment(style, shape.start, shape.end);
    else if (shape.kind === 'box') addBox(scene, style, shape);
    else if (shape.kind === 'ladder') {
      for (const [start, end] of listLadderSegments(shape)) scene.addSegment(style, start, end);
    }
  }
  const shapes = [...drawTerrain(getFootprint(model), model.layout.legs), ...scene.listShapes()];
  return { title: 'Isometric', bounds: encloseShapes(shapes), shapes, annotations: createAnnotations(), hitAreas: [] };
}
