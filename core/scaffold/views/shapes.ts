import { chunk } from 'lodash-es';
import { createEmptyBox, includeVertices } from './boxes';
import { SHAPE_STYLES, type Box, type Shape, type ShapeStyle } from './view';

/** Twice the area of a polygon; the sign gives its winding. */
export function getSignedArea(vertices: readonly number[]): number {
  let area = 0;
  for (let index = 0, previous = vertices.length - 2; index < vertices.length; previous = index, index += 2) {
    area += vertices[previous] * vertices[index + 1] - vertices[index] * vertices[previous + 1];
  }
  return area;
}

function reverseVertices(vertices: readonly number[]): number[] {
  const reversed: number[] = [];
  for (let index = vertices.length - 2; index >= 0; index -= 2) reversed.push(vertices[index], vertices[index + 1]);
  return reversed;
}

/** Collects geometry into one shape for each style, so that a painter draws a few paths instead of one for each part. */
export class ShapeBatch {
  private readonly shapes: Partial<Record<ShapeStyle, Shape>> = {};

  addSegment(style: ShapeStyle, x1: number, y1: number, x2: number, y2: number): void {
    this.getShape(style).segments.push(x1, y1, x2, y2);
  }

  /** Normalises the winding, because overlapping polygons of opposite winding leave a hole in a non-zero fill. */
  addPolygon(style: ShapeStyle, vertices: number[]): void {
    this.getShape(style).polygons.push(getSignedArea(vertices) < 0 ? reverseVertices(vertices) : vertices);
  }

  addBox(style: ShapeStyle, { left, top, right, bottom }: Box): void {
    this.getShape(style).polygons.push([left, top, right, top, right, bottom, left, bottom]);
  }

  addCircle(style: ShapeStyle, x: number, y: number, radius: number): void {
    this.getShape(style).circles.push(x, y, radius);
  }

  /** Returns the shapes in painting order. */
  listShapes(): Shape[] {
    return SHAPE_STYLES.flatMap((style) => this.shapes[style] ?? []);
  }

  private getShape(style: ShapeStyle): Shape {
    return (this.shapes[style] ??= { style, segments: [], polygons: [], circles: [] });
  }
}

export function encloseShapes(shapes: readonly Shape[]): Box {
  const box = createEmptyBox();
  for (const { segments, polygons, circles } of shapes) {
    includeVertices(box, segments);
    polygons.forEach((vertices) => includeVertices(box, vertices));
    for (const [x, y, radius] of chunk(circles, 3)) {
      includeVertices(box, [x - radius, y - radius, x + radius, y + radius]);
    }
  }
  return box;
}

/** Returns SVG path data, with each coordinate multiplied by `scale` and rounded to `decimalCount` decimals. */
export function formatPathData({ segments, polygons, circles }: Shape, scale: number, decimalCount: number): string {
  const divisor = 10 ** decimalCount;
  const factor = scale * divisor;
  const formatPoint = (x: number, y: number): string =>
    `${Math.round(x * factor) / divisor} ${Math.round(y * factor) / divisor}`;
  // Parts behind one another project to the same subpath, which is painted once.
  const subpaths = new Set<string>();

  for (let index = 0; index < segments.length; index += 4) {
    const start = formatPoint(segments[index], segments[index + 1]);
    subpaths.add(`M${start}L${formatPoint(segments[index + 2], segments[index + 3])}`);
  }
  for (const vertices of polygons) {
    let subpath = '';
    for (let index = 0; index < vertices.length; index += 2) {
      subpath += (index === 0 ? 'M' : 'L') + formatPoint(vertices[index], vertices[index + 1]);
    }
    subpaths.add(`${subpath}Z`);
  }
  for (const [x, y, radius] of chunk(circles, 3)) {
    const start = formatPoint(x - radius, y);
    const arc = `A${formatPoint(radius, radius)} 0 0 1 `;
    subpaths.add(`M${start}${arc}${formatPoint(x + radius, y)}${arc}${start}Z`);
  }
  return [...subpaths].join('');
}
