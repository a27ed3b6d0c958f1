import { expandBounds } from '@soleboard/core/scaffold/geometry';
import type { Bounds, Point2, Point3, Solid } from '@soleboard/core/scaffold/model';
import { listCorners, listOpenings } from '@soleboard/core/scaffold/views/isometricScenery';
import type { Material } from './scene';
import type { SceneBuilder } from './SceneBuilder';

/** Doors and windows stand this far off their wall, so that the depth buffer can tell them apart. */
const OPENING_OFFSET = 12;

/** Returns the four sides of the footprint at level `z`, anticlockwise from the front. */
function listSides(bounds: Bounds, z: number): [Point3, Point3][] {
  const corners = listCorners(bounds, z);
  return corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]]);
}

/** Adds the sides and top of `bounds`, with the sides extended down to `groundZ`. */
function addBlock(builder: SceneBuilder, material: Material, bounds: Bounds, groundZ: number): void {
  const topZ = bounds.max.z;
  for (const [start, end] of listSides(bounds, Math.min(groundZ, bounds.min.z))) {
    builder.addPolygon(material, [start, end, { ...end, z: topZ }, { ...start, z: topZ }]);
  }
  builder.addPolygon(material, listCorners(bounds, topZ));
}

function addOpenings(builder: SceneBuilder, building: Bounds): void {
  const openings = listSides(expandBounds(building, OPENING_OFFSET), 0).flatMap(([start, end], sideIndex) =>
    listOpenings(start, end, building.max.z, sideIndex === 0),
  );
  for (const opening of openings) builder.addPolygon('window', opening);
}

function addRoof(builder: SceneBuilder, roof: Extract<Solid, { kind: 'roof' }>): void {
  const { min, max, ridgeAxis } = roof;
  const getRidgePoint = (corner: Point2): Point3 =>
    ridgeAxis === 'x'
      ? { x: corner.x, y: (min.y + max.y) / 2, z: max.z }
      : { x: (min.x + max.x) / 2, y: corner.y, z: max.z };
  for (const [start, end] of listSides(roof, min.z)) {
    const isGable = start[ridgeAxis] === end[ridgeAxis];
    if (isGable) builder.addPolygon('wall', [start, end, getRidgePoint(end)]);
    else builder.addPolygon('roof', [start, end, getRidgePoint(end), getRidgePoint(start)]);
  }
}

export function addSolid(builder: SceneBuilder, solid: Solid, groundZ: number): void {
  if (solid.kind === 'roof') return addRoof(builder, solid);
  addBlock(builder, solid.kind === 'building' ? 'wall' : solid.kind, solid, groundZ);
  if (solid.kind === 'building') addOpenings(builder, solid);
}
