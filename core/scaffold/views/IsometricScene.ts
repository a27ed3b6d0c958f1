import { sortedLastIndex } from 'lodash-es';
import type { Bounds, Point3 } from '../model';
import { cropPolygon, cropSegment } from './crop';
import { isometricProjection, listCorners } from './isometricScenery';
import { interpolatePoint, projectPoints } from './projection';
import { ShapeBatch } from './shapes';
import type { Shape, ShapeStyle } from './view';

/** An opaque box, with the shapes that paint it and anything standing on it. */
export interface Occluder {
  bounds: Bounds;
  shapes: Shape[];
}

/** A part may butt this far into a solid and still count as outside it. */
const CONTACT_TOLERANCE = 80;

/** True if a plane through one of the visible sides of `bounds` has every point on the camera's side. */
export function isInFront(points: readonly Point3[], { min, max }: Bounds): boolean {
  return (
    points.every((point) => point.y <= min.y + CONTACT_TOLERANCE) ||
    points.every((point) => point.x >= max.x - CONTACT_TOLERANCE) ||
    points.every((point) => point.z >= max.z - CONTACT_TOLERANCE)
  );
}

/** The far edges of a box's top in the picture: up from its left edge to a peak, and down to its right edge. */
interface Silhouette {
  left: number;
  right: number;
  getTop(x: number): number;
}

function createSilhouette(bounds: Bounds): Silhouette {
  const [frontLeft, , backRight, backLeft] = listCorners(bounds, bounds.max.z);
  const [left, leftY, peak, peakY, right, rightY] = projectPoints(isometricProjection, [
    frontLeft,
    backLeft,
    backRight,
  ]);
  const [leftSlope, rightSlope] = [(leftY - peakY) / (left - peak), (rightY - peakY) / (right - peak)];
  return { left, right, getTop: (x) => peakY + (x - peak) * (x < peak ? leftSlope : rightSlope) };
}

function isBelowTop(vertices: readonly number[], silhouette: Silhouette): boolean {
  for (let index = 0; index < vertices.length; index += 2) {
    if (vertices[index + 1] < silhouette.getTop(vertices[index])) return false;
  }
  return true;
}

/**
 * Orders geometry for the painter's algorithm while keeping it in few batches.
 * The camera looks down, so of two points on one ray the higher is nearer: geometry is cut into bands at deck levels,
 * and the bands are painted upwards. Geometry behind an occluder is cut at the occluder's left and right edges, and the
 * piece between them is painted before it.
 */
export class IsometricScene {
  private readonly occluders: readonly Occluder[];
  private readonly silhouettes: readonly Silhouette[];
  private readonly deckLevels: readonly number[];
  /** Indexed by the occluder that is painted next, then by band. */
  private readonly batches: ShapeBatch[][];

  /** `occluders` run from back to front, and `deckLevels` ascend. */
  constructor(occluders: readonly Occluder[], deckLevels: readonly number[]) {
    this.occluders = occluders;
    this.silhouettes = occluders.map((occluder) => createSilhouette(occluder.bounds));
    this.deckLevels = deckLevels;
    this.batches = Array.from({ length: occluders.length + 1 }, () => []);
  }

  addSegment(style: ShapeStyle, start: Point3, end: Point3): void {
    const low = start.z <= end.z ? start : end;
    const high = low === start ? end : start;
    let band = sortedLastIndex(this.deckLevels, low.z);
    let pieceStart = low;
    for (; band < this.deckLevels.length && this.deckLevels[band] < high.z; band += 1) {
      const pieceEnd = interpolatePoint(low, high, (this.deckLevels[band] - low.z) / (high.z - low.z));
      this.addPiece(style, [pieceStart, pieceEnd], band);
      pieceStart = pieceEnd;
    }
    this.addPiece(style, [pieceStart, high], band);
  }

  /** The polygon is painted in the band that holds level `z`. */
  addPolygon(style: ShapeStyle, points: readonly Point3[], z: number): void {
    this.addPiece(style, points, sortedLastIndex(this.deckLevels, z));
  }

  listShapes(): Shape[] {
    return this.batches.flatMap((bands, layer) => [
      ...bands.flatMap((batch) => batch.listShapes()),
      ...(this.occluders[layer]?.shapes ?? []),
    ]);
  }

  /** `vertices` is what remains of the projected `points` after the occluders before `firstLayer`. */
  private addPiece(
    style: ShapeStyle,
    points: readonly Point3[],
    band: number,
    vertices: number[] = projectPoints(isometricProjection, points),
    firstLayer: number = 0,
  ): void {
    if (vertices.length === 0) return;
    let layer = firstLayer;
    while (layer < this.occluders.length && isInFront(points, this.occluders[layer].bounds)) layer += 1;
    if (layer === this.occluders.length) return this.addVertices(style, vertices, layer, band);

    const silhouette = this.silhouettes[layer];
    const crop = points.length === 2 ? cropSegment : cropPolygon;
    const covered = crop(vertices, silhouette.left, silhouette.right);
    if (!isBelowTop(covered, silhouette)) this.addVertices(style, covered, layer, band);
    this.addPiece(style, points, band, crop(vertices, -Infinity, silhouette.left), layer + 1);
    this.addPiece(style, points, band, crop(vertices, silhouette.right, Infinity), layer + 1);
  }

  private addVertices(style: ShapeStyle, vertices: number[], layer: number, band: number): void {
    const batch = (this.batches[layer][band] ??= new ShapeBatch());
    if (vertices.length === 4) batch.addSegment(style, vertices[0], vertices[1], vertices[2], vertices[3]);
    else batch.addPolygon(style, vertices);
  }
}
