import { clamp } from 'lodash-es';
import { encloseShapes } from './shapes';
import type { AnnotationRow, Point, Shape, View } from './view';

/** Returns the part of a segment with x from `left` to `right`, or an empty array. */
export function cropSegment([x1, y1, x2, y2]: readonly number[], left: number, right: number): number[] {
  if (Math.max(x1, x2) < left || Math.min(x1, x2) > right) return [];
  if (x1 === x2) return [x1, y1, x2, y2];
  const slope = (y2 - y1) / (x2 - x1);
  const startX = clamp(x1, left, right);
  const endX = clamp(x2, left, right);
  return [startX, y1 + (startX - x1) * slope, endX, y1 + (endX - x1) * slope];
}

/** One pass of Sutherland–Hodgman clipping. Keeps the side of `x = edge` that `sign` points to. */
function clipPolygon(vertices: readonly number[], edge: number, sign: number): number[] {
  const clipped: number[] = [];
  for (let index = 0, previous = vertices.length - 2; index < vertices.length; previous = index, index += 2) {
    const x = vertices[index];
    const y = vertices[index + 1];
    const isInside = (x - edge) * sign >= 0;
    const wasInside = (vertices[previous] - edge) * sign >= 0;
    if (isInside !== wasInside) {
      clipped.push(edge, y + ((edge - x) / (vertices[previous] - x)) * (vertices[previous + 1] - y));
    }
    if (isInside) clipped.push(x, y);
  }
  return clipped;
}

/** Returns the part of a convex polygon with x from `left` to `right`, or an empty array. */
export function cropPolygon(vertices: readonly number[], left: number, right: number): number[] {
  return clipPolygon(clipPolygon(vertices, left, 1), right, -1);
}

/** Crops segments and polygons. Only annotations have circles, and those are laid out after cropping. */
export function cropShapes(shapes: readonly Shape[], left: number, right: number): Shape[] {
  return shapes.flatMap((shape) => {
    const segments: number[] = [];
    for (let index = 0; index < shape.segments.length; index += 4) {
      segments.push(...cropSegment(shape.segments.slice(index, index + 4), left, right));
    }
    const polygons = shape.polygons
      .map((vertices) => cropPolygon(vertices, left, right))
      .filter((vertices) => vertices.length > 0);
    return segments.length + polygons.length > 0 ? { ...shape, segments, polygons } : [];
  });
}

function cropGround(ground: readonly Point[], left: number, right: number): Point[] {
  return ground.slice(1).flatMap((end, index) => {
    const segment = cropSegment([ground[index].x, ground[index].y, end.x, end.y], left, right);
    return segment.length === 0 ? [] : [0, 2].map((offset) => ({ x: segment[offset], y: segment[offset + 1] }));
  });
}

/** Returns the strip of an elevation from `left` to `right`, with the dimensions that lie wholly inside it. */
export function cropElevation(view: View, left: number, right: number): View {
  const { annotations } = view;
  const isInside = (x: number): boolean => x >= left && x <= right;
  const cropRow = (row: AnnotationRow): AnnotationRow => {
    if (row.kind === 'callouts' || row.side === 'left' || row.side === 'right') return row;
    return row.kind === 'dimensions'
      ? { ...row, positions: row.positions.filter(isInside) }
      : { ...row, marks: row.marks.filter((mark) => isInside(mark.position)) };
  };
  const shapes = cropShapes(view.shapes, left, right);
  return {
    ...view,
    shapes,
    bounds: { left, top: encloseShapes(shapes).top, right, bottom: view.bounds.bottom },
    annotations: {
      ...annotations,
      rows: annotations.rows.map(cropRow),
      ties: annotations.ties.filter((tie) => isInside(tie.x)),
      ground: cropGround(annotations.ground, left, right),
      captions: annotations.captions.filter(({ box }) => isInside(box.left) && isInside(box.right)),
    },
  };
}
