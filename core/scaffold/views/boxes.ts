import type { Box, Point } from './view';

export function createBox(left: number, top: number, width: number, height: number): Box {
  return { left, top, right: left + width, bottom: top + height };
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCentre(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function scaleBox(box: Box, scale: number): Box {
  return { left: box.left * scale, top: box.top * scale, right: box.right * scale, bottom: box.bottom * scale };
}

/** A negative `margin` shrinks the box. */
export function expandBox(box: Box, margin: number): Box {
  return { left: box.left - margin, top: box.top - margin, right: box.right + margin, bottom: box.bottom + margin };
}

/** Returns the identity of `includeVertices`: a box that encloses nothing. */
export function createEmptyBox(): Box {
  return { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
}

/** Mutates `box` to enclose `vertices`, which alternate x and y. */
export function includeVertices(box: Box, vertices: readonly number[]): void {
  const { length } = vertices;
  let { left, top, right, bottom } = box;
  for (let index = 0; index < length; index += 2) {
    const x = vertices[index];
    const y = vertices[index + 1];
    if (x < left) box.left = left = x;
    if (x > right) box.right = right = x;
    if (y < top) box.top = top = y;
    if (y > bottom) box.bottom = bottom = y;
  }
}

export function enclosePoints(points: readonly Point[]): Box {
  const box = createEmptyBox();
  for (const { x, y } of points) includeVertices(box, [x, y]);
  return box;
}

export function mergeBoxes(boxes: readonly Box[]): Box {
  return boxes.reduce(
    (merged, box) => ({
      left: Math.min(merged.left, box.left),
      top: Math.min(merged.top, box.top),
      right: Math.max(merged.right, box.right),
      bottom: Math.max(merged.bottom, box.bottom),
    }),
    createEmptyBox(),
  );
}

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

/** Returns 0 for a point inside `box`. */
export function getDistanceToBox(box: Box, { x, y }: Point): number {
  return Math.hypot(Math.max(box.left - x, 0, x - box.right), Math.max(box.top - y, 0, y - box.bottom));
}
