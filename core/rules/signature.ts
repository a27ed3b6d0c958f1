const MIN_EXTENT_PIXELS = 24;

/** False for an empty pad, a dot or a smudge. */
export function isLegibleSignature(strokes: readonly (readonly { x: number; y: number }[])[]): boolean {
  return strokes.some(([start, ...points]) =>
    points.some(({ x, y }) => Math.hypot(x - start.x, y - start.y) >= MIN_EXTENT_PIXELS),
  );
}
