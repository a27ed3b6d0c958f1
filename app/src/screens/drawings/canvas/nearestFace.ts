import type { Face, Point2 } from '@soleboard/core/scaffold/model';
import { clamp } from 'lodash-es';

/** The plan distance from `point` to the line midway between the face's inner and outer standards. */
function measureDistanceToFace({ origin, direction, normal, length, depth }: Face, point: Point2): number {
  const offset = { x: point.x - origin.x, y: point.y - origin.y };
  const along = offset.x * direction.x + offset.y * direction.y;
  const outwards = offset.x * normal.x + offset.y * normal.y;
  return Math.hypot(along - clamp(along, 0, length), outwards + depth / 2);
}

export function findNearestFaceIndex(faces: readonly Face[], point: Point2): number {
  const distances = faces.map((face) => measureDistanceToFace(face, point));
  return distances.indexOf(Math.min(...distances));
}
