import {
  BASE_PLATE,
  type Bounds,
  type BoxShape,
  type PartShape,
  type Point2,
  type Point3,
  type TubeShape,
} from './model';
import { listIntegers } from './sequences';

export type Axis = 'x' | 'y';

export function createPoint({ x, y }: Point2, z: number): Point3 {
  return { x, y, z };
}

/** Rounds to integer millimetres. Adding 0 turns -0 into 0. */
export function movePoint(point: Point3, direction: Point3, distance: number): Point3 {
  return {
    x: Math.round(point.x + direction.x * distance) + 0,
    y: Math.round(point.y + direction.y * distance) + 0,
    z: Math.round(point.z + direction.z * distance) + 0,
  };
}

export function getDistance(start: Point3, end: Point3): number {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const z = end.z - start.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns the distance in plan from `point` to the segment between `start` and `end`. */
export function getPlanDistanceToSegment(point: Point2, start: Point2, end: Point2): number {
  const spanX = end.x - start.x;
  const spanY = end.y - start.y;
  const x = point.x - start.x;
  const y = point.y - start.y;
  const squaredLength = spanX * spanX + spanY * spanY;
  const fraction = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, (x * spanX + y * spanY) / squaredLength));
  return Math.hypot(x - fraction * spanX, y - fraction * spanY);
}

/** Returns the unit vector from `start` to `end`, which are `length` apart. */
export function getDirection(start: Point3, end: Point3, length: number = getDistance(start, end)): Point3 {
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length, z: (end.z - start.z) / length };
}

/** Subtracting from 0 avoids -0. */
export function reverseInPlan({ x, y }: Point2): Point2 {
  return { x: 0 - x, y: 0 - y };
}

export function reverseDirection({ x, y, z }: Point3): Point3 {
  return { x: -x, y: -y, z: -z };
}

export function getDotProduct(first: Point3, second: Point3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Takes opposite corners in any order. Without a JIT, comparisons are much cheaper than calls to `Math.min`. */
export function createBox({ x: x1, y: y1, z: z1 }: Point3, { x: x2, y: y2, z: z2 }: Point3): BoxShape {
  const min = { x: x1 < x2 ? x1 : x2, y: y1 < y2 ? y1 : y2, z: z1 < z2 ? z1 : z2 };
  const max = { x: x1 < x2 ? x2 : x1, y: y1 < y2 ? y2 : y1, z: z1 < z2 ? z2 : z1 };
  return { kind: 'box', min, max };
}

/** Returns a box centred on `base` in plan. It lies below `base` if `height` is negative. */
export function createPad({ x, y, z }: Point3, halfX: number, halfY: number, height: number): BoxShape {
  const min = { x: x - halfX, y: y - halfY, z: height < 0 ? z + height : z };
  const max = { x: x + halfX, y: y + halfY, z: height < 0 ? z : z + height };
  return { kind: 'box', min, max };
}

export function createBasePlateShape(base: Point3): BoxShape {
  return createPad(base, BASE_PLATE.halfWidth, BASE_PLATE.halfWidth, BASE_PLATE.thickness);
}

export function getShapeBounds(shape: PartShape): Bounds {
  if (shape.kind === 'box') return shape;
  return shape.kind === 'point' ? { min: shape.position, max: shape.position } : createBox(shape.start, shape.end);
}

/** Returns the z of each connection point of a vertical system tube. */
export function listNodeLevels({ start, end, nodes }: TubeShape): number[] {
  return nodes ? listIntegers(start.z + nodes.offset, end.z, nodes.spacing) : [];
}

export function expandBounds({ min, max }: Bounds, margin: number): Bounds {
  return {
    min: { x: min.x - margin, y: min.y - margin, z: min.z - margin },
    max: { x: max.x + margin, y: max.y + margin, z: max.z + margin },
  };
}

/** Bounds that only touch do not overlap. */
export function overlapsInPlan(first: Bounds, second: Bounds): boolean {
  return (
    first.min.x < second.max.x && second.min.x < first.max.x && first.min.y < second.max.y && second.min.y < first.max.y
  );
}

export function containsInPlan({ min, max }: Bounds, { x, y }: Point2): boolean {
  return x > min.x && x < max.x && y > min.y && y < max.y;
}

/** Returns the distance from `origin` along the unit vector `direction` to the nearest obstacle, or Infinity. */
export function castRay(origin: Point3, direction: Point3, obstacles: readonly Bounds[]): number {
  const { x, y } = origin;
  const { x: stepX, y: stepY } = direction;
  let nearest = Infinity;
  for (let index = 0; index < obstacles.length; index += 1) {
    const { min, max } = obstacles[index];
    // A ray misses if it starts beside the obstacle on an axis and does not approach it.
    if (y < min.y ? stepY <= 0 : y > max.y && stepY >= 0) continue;
    if (x < min.x ? stepX <= 0 : x > max.x && stepX >= 0) continue;
    const { z } = origin;
    const stepZ = direction.z;
    if (z < min.z ? stepZ <= 0 : z > max.z && stepZ >= 0) continue;
    const entry = Math.max(
      0,
      stepX === 0 ? 0 : ((stepX > 0 ? min.x : max.x) - x) / stepX,
      stepY === 0 ? 0 : ((stepY > 0 ? min.y : max.y) - y) / stepY,
      stepZ === 0 ? 0 : ((stepZ > 0 ? min.z : max.z) - z) / stepZ,
    );
    const exit = Math.min(
      nearest,
      stepX === 0 ? nearest : ((stepX > 0 ? max.x : min.x) - x) / stepX,
      stepY === 0 ? nearest : ((stepY > 0 ? max.y : min.y) - y) / stepY,
      stepZ === 0 ? nearest : ((stepZ > 0 ? max.z : min.z) - z) / stepZ,
    );
    if (entry < exit) nearest = entry;
  }
  return nearest;
}
