import type { Bounds, Face, LadderShape, Point2, Point3 } from '../model';
import type { Box } from './view';

/** A parallel projection from the model's millimetres to a view's. */
export interface Projection {
  getX(point: Point2): number;
  getY(point: Point3): number;
}

export const RUNG_SPACING = 300;

export const planProjection: Projection = { getX: (point) => point.x, getY: (point) => -point.y };

/** Looks horizontally, with x measured from `origin` along the unit vector `axis`. */
export function createUprightProjection(origin: Point2, axis: Point2): Projection {
  const { x: axisX, y: axisY } = axis;
  const offset = origin.x * axisX + origin.y * axisY;
  return { getX: (point) => point.x * axisX + point.y * axisY - offset, getY: (point) => -point.z };
}

/** Exact for the plan and upright projections, in which an axis-aligned box stays a rectangle. */
export function projectBounds({ getX, getY }: Projection, { min, max }: Bounds): Box {
  const minX = getX(min);
  const maxX = getX(max);
  return { left: minX < maxX ? minX : maxX, top: getY(max), right: minX < maxX ? maxX : minX, bottom: getY(min) };
}

export function projectPoints({ getX, getY }: Projection, points: readonly Point3[]): number[] {
  const vertices: number[] = [];
  for (const point of points) vertices.push(getX(point), getY(point));
  return vertices;
}

/** Returns the point `offset` along `face` and `distance` out from it towards the viewer. */
export function getFacePoint({ origin, direction, normal }: Face, offset: number, distance: number): Point3 {
  return {
    x: origin.x + direction.x * offset + normal.x * distance,
    y: origin.y + direction.y * offset + normal.y * distance,
    z: 0,
  };
}

export function interpolatePoint(start: Point3, end: Point3, fraction: number): Point3 {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}

/** Returns the two stiles and every rung. */
export function listLadderSegments({ start, end, width }: LadderShape): [Point3, Point3][] {
  const run = Math.hypot(end.x - start.x, end.y - start.y);
  const across = run === 0 ? { x: 1, y: 0 } : { x: (start.y - end.y) / run, y: (end.x - start.x) / run };
  const shiftPoint = ({ x, y, z }: Point3, sign: number): Point3 => ({
    x: x + (across.x * sign * width) / 2,
    y: y + (across.y * sign * width) / 2,
    z,
  });
  const segments = [-1, 1].map((sign): [Point3, Point3] => [shiftPoint(start, sign), shiftPoint(end, sign)]);
  const gapCount = Math.round(Math.hypot(run, end.z - start.z) / RUNG_SPACING);
  for (let index = 1; index < gapCount; index += 1) {
    const centre = interpolatePoint(start, end, index / gapCount);
    segments.push([shiftPoint(centre, -1), shiftPoint(centre, 1)]);
  }
  return segments;
}
