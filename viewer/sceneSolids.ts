import type { Bounds, Point2, Point3, Solid } from '@soleboard/core/scaffold/model';
import type { Material } from './scene';
import type { SceneBuilder } from './SceneBuilder';

/** Windows only give the building a scale; their positions are not surveyed. */
const WINDOW = { width: 1200, height: 1250, sillHeight: 950, spacing: 2700, storeyHeight: 2750 };

/** Returns the four sides of the footprint, anticlockwise seen from above. */
function listSides({ min, max }: Bounds): [Point2, Point2][] {
  const corners = [min, { x: max.x, y: min.y }, max, { x: min.x, y: max.y }];
  return corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]]);
}

function createUprightRectangle(start: Point2, end: Point2, bottomZ: number, topZ: number): Point3[] {
  return [
    { ...start, z: bottomZ },
    { ...end, z: bottomZ },
    { ...end, z: topZ },
    { ...start, z: topZ },
  ];
}

/** Adds the sides and top of `bounds`, with the sides extended down to `groundZ`. */
function addBlock(builder: SceneBuilder, material: Material, bounds: Bounds, groundZ: number): void {
  const sides = listSides(bounds);
  for (const [start, end] of sides)
    builder.addPolygon(material, createUprightRectangle(start, end, Math.min(groundZ, bounds.min.z), bounds.max.z));
  builder.addPolygon(
    material,
    sides.map(([corner]) => ({ ...corner, z: bounds.max.z })),
  );
}

function addWindows(builder: SceneBuilder, building: Bounds): void {
  const standOff = 12;
  for (const [start, end] of listSides(building)) {
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const direction = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
    const getPoint = (offset: number): Point2 => ({
      x: start.x + direction.x * offset + direction.y * standOff,
      y: start.y + direction.y * offset - direction.x * standOff,
    });
    const columnCount = Math.floor(length / WINDOW.spacing);
    for (let column = 0; column < columnCount; column += 1) {
      const offset = (length * (column + 0.5)) / columnCount - WINDOW.width / 2;
      const [left, right] = [getPoint(offset), getPoint(offset + WINDOW.width)];
      for (let sillZ = WINDOW.sillHeight; sillZ + WINDOW.height < building.max.z; sillZ += WINDOW.storeyHeight)
        builder.addPolygon('window', createUprightRectangle(left, right, sillZ, sillZ + WINDOW.height));
    }
  }
}

function addRoof(builder: SceneBuilder, roof: Extract<Solid, { kind: 'roof' }>): void {
  const { min, max, ridgeAxis } = roof;
  const getRidgePoint = (corner: Point2): Point3 =>
    ridgeAxis === 'x'
      ? { x: corner.x, y: (min.y + max.y) / 2, z: max.z }
      : { x: (min.x + max.x) / 2, y: corner.y, z: max.z };
  for (const [start, end] of listSides(roof)) {
    const corners = [{ ...start, z: min.z }, { ...end, z: min.z }, getRidgePoint(end)];
    const isGable = start[ridgeAxis] === end[ridgeAxis];
    if (isGable) builder.addPolygon('wall', corners);
    else builder.addPolygon('roof', [...corners, getRidgePoint(start)]);
  }
}

export function addSolid(builder: SceneBuilder, solid: Solid, groundZ: number): void {
  if (solid.kind === 'roof') return addRoof(builder, solid);
  addBlock(builder, solid.kind === 'building' ? 'wall' : solid.kind, solid, groundZ);
  if (solid.kind === 'building') addWindows(builder, solid);
}
