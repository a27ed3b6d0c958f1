import type { Bounds, BoxShape, PartShape, Point2, Point3, TubeShape } from './model';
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

export function getDirection(start: Point3, end: Point3): Point3 {
  const length = getDistance(start, end);
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length, z: (end.z - start.z) / length };
}

/** Subtracting from 0 avoids -0. */
export function reverseInPlan({ x, y }: Point2): Point2 {
  return { x: 0 - x, y: 0 - y };
}

export function reverseDirection({ x, y, z }: Point3): Point3 {
  return { x: -x, y: -y, z: -z };
}

/** Returns the signed distance of `point` from `origin` along the unit vector `direction`. */
export function projectPoint(point: Point3, origin: Point3, direction: Point3): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y + (point.z - origin.z) * direction.z;
}

/** Takes opposite corners in any order. Without a JIT, comparisons are much cheaper than calls to `Math.min`. */
export function createBox({ x: x1, y: y1, z: z1 }: Point3, { x: x2, y: y2, z: z2 }: Point3): BoxShape {
  const min = { x: x1 < x2 ? x1 : x2, y: y1 < y2 ? y1 : y2, z: z1 < z2 ? z1 : z2 };
  const max = { x: x1 < x2 ? x2 : x1, y: y1 < y2 ? y2 : y1, z: z1 < z2 ? z2 : z1 };
  return { kind: 'box', min, max };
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

const AXES = ['x', 'y', 'z'] as const;

/** Returns the distance from `origin` along the unit vector `direction` to the nearest obstacle, or Infinity. */
export function castRay(origin: Point3, direction: Point3, obstacles: readonly Bounds[]): number {
  const { x, y } = origin;
  let nearest = Infinity;
  for (let index = 0; index < obstacles.length; index += 1) {
    const { min, max } = obstacles[index];
    // Most rays start beside an obstacle in plan and do not approach it.
    if (x < min.x ? direction.x <= 0 : x > max.x && direction.x >= 0) continue;
    if (y < min.y ? direction.y <= 0 : y > max.y && direction.y >= 0) continue;
    let entry = 0;
    let exit = nearest;
    for (let axisIndex = 0; axisIndex < AXES.length && entry < exit; axisIndex += 1) {
      const axis = AXES[axisIndex];
      const step = direction[axis];
      const toMin = min[axis] - origin[axis];
      const toMax = max[axis] - origin[axis];
      if (step !== 0) {
        entry = Math.max(entry, (step > 0 ? toMin : toMax) / step);
        exit = Math.min(exit, (step > 0 ? toMax : toMin) / step);
      } else if (toMin > 0 || toMax < 0) {
        exit = 0;
      }
    }
    if (entry < exit) nearest = entry;
  }
  return nearest;
}
