import { uniqBy } from 'lodash-es';
import type { Part, Point3, Solid } from '../model';
import { createBox, expandBox } from './boxes';
import { ROLE_STYLES } from './partStyles';
import { listLadderSegments, projectBounds, type Projection } from './projection';
import { ShapeBatch } from './shapes';
import type { Point, Shape, ShapeStyle } from './view';

export interface ProjectedParts {
  shapes: Shape[];
  ties: Point[];
}

const FAULT_MARK_RADIUS = 130;

/** Projects `parts` for a plan, elevation or section. */
export function projectParts(
  parts: readonly Part[],
  projection: Projection,
  faultyParts: ReadonlySet<Part>,
): ProjectedParts {
  const { getX, getY } = projection;
  const batch = new ShapeBatch();
  const ties: Point[] = [];
  const addSegment = (style: ShapeStyle, start: Point3, end: Point3): void =>
    batch.addSegment(style, getX(start), getY(start), getX(end), getY(end));

  for (const part of parts) {
    const isFaulty = faultyParts.has(part);
    const style = isFaulty ? 'fault' : ROLE_STYLES[part.role];
    if (style === null) continue;
    const { shape } = part;
    if (shape.kind === 'tube') addSegment(style, shape.start, shape.end);
    else if (shape.kind === 'box') batch.addBox(isFaulty ? 'faultArea' : style, projectBounds(projection, shape));
    else if (shape.kind === 'ladder')
      for (const [start, end] of listLadderSegments(shape)) addSegment(style, start, end);
    else {
      const point = { x: getX(shape.position), y: getY(shape.position) };
      if (part.role === 'tie') ties.push(point);
      if (isFaulty) batch.addBox('faultArea', expandBox(createBox(point.x, point.y, 0, 0), FAULT_MARK_RADIUS));
    }
  }
  return { shapes: batch.listShapes(), ties: uniqBy(ties, ({ x, y }) => `${x} ${y}`) };
}

/** Projects the outlines of `solids` for an elevation or section. */
export function projectSolids(solids: readonly Solid[], projection: Projection): Shape[] {
  const batch = new ShapeBatch();
  const viewingAxis = projection.getX({ x: 1, y: 0 }) === projection.getX({ x: 0, y: 0 }) ? 'x' : 'y';
  for (const solid of solids) {
    const box = projectBounds(projection, solid);
    const { left, top, right, bottom } = box;
    if (solid.kind === 'roof' && solid.ridgeAxis === viewingAxis)
      batch.addPolygon('building', [left, bottom, (left + right) / 2, top, right, bottom]);
    else batch.addBox('building', box);
  }
  return batch.listShapes();
}
