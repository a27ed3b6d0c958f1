import { containsInPlan, createBox, expandBounds, overlapsInPlan } from './geometry';
import type { Bounds, Part, PartShape, ScaffoldModel } from './model';

const FACE_MARGIN = 80;

/** True if the bounds of `shape` overlap `footprint` in plan. */
function isOverFootprint(shape: PartShape, footprint: Bounds): boolean {
  if (shape.kind === 'point') return containsInPlan(footprint, shape.position);
  if (shape.kind === 'box') return overlapsInPlan(footprint, shape);
  const { start, end } = shape;
  const { min, max } = footprint;
  return (
    (start.y < max.y || end.y < max.y) &&
    (start.y > min.y || end.y > min.y) &&
    (start.x < max.x || end.x < max.x) &&
    (start.x > min.x || end.x > min.x)
  );
}

/** Returns the parts seen in one face's elevation, including its neighbours' parts in a shared corner. */
export function listFaceParts({ type, layout, parts }: ScaffoldModel, faceIndex: number): readonly Part[] {
  if (type !== 'independent') return parts;
  const { origin, direction, normal, length, depth } = layout.faces[faceIndex];
  const farCorner = {
    x: origin.x + direction.x * length - normal.x * depth,
    y: origin.y + direction.y * length - normal.y * depth,
    z: 0,
  };
  const footprint = expandBounds(createBox({ ...origin, z: 0 }, farCorner), FACE_MARGIN);
  return parts.filter((part) => part.faceIndex === faceIndex || isOverFootprint(part.shape, footprint));
}
