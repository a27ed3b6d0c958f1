import { createBox, createPoint, expandBounds } from './geometry';
import type { Part, Point2, ScaffoldModel } from './model';

const FACE_MARGIN = 80;

/** Returns a test for the parts seen in one face's elevation, including its neighbours' parts in a shared corner. */
export function createFaceFilter({ type, layout }: ScaffoldModel, faceIndex: number): (part: Part) => boolean {
  if (type !== 'independent') return () => true;
  const { origin, direction, normal, length, depth } = layout.faces[faceIndex];
  const farCorner = {
    x: origin.x + direction.x * length - normal.x * depth,
    y: origin.y + direction.y * length - normal.y * depth,
    z: 0,
  };
  const { min, max } = expandBounds(createBox(createPoint(origin, 0), farCorner), FACE_MARGIN);
  const { x: minX, y: minY } = min;
  const { x: maxX, y: maxY } = max;
  const overlapsFootprint = (first: Point2, second: Point2): boolean =>
    (first.y < maxY || second.y < maxY) &&
    (first.y > minY || second.y > minY) &&
    (first.x < maxX || second.x < maxX) &&
    (first.x > minX || second.x > minX);

  return (part) => {
    if (part.faceIndex === faceIndex) return true;
    const { shape } = part;
    if (shape.kind === 'box') return overlapsFootprint(shape.min, shape.max);
    if (shape.kind === 'point') return overlapsFootprint(shape.position, shape.position);
    return overlapsFootprint(shape.start, shape.end);
  };
}

export function listFaceParts(model: ScaffoldModel, faceIndex: number): Part[] {
  return model.parts.filter(createFaceFilter(model, faceIndex));
}
