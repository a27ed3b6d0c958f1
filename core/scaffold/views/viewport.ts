import { minBy, sortBy } from 'lodash-es';
import { fontSizes } from '../../brand/tokens';
import { layoutAnnotations } from './annotations';
import { getCentre, getDistanceToBox, getHeight, getWidth } from './boxes';
import type { Box, Point, View } from './view';

/** Maps a view to the screen: `pixel = millimetres × scale + (x, y)`. */
export interface Viewport {
  scale: number;
  x: number;
  y: number;
}

export const SCREEN_FONT_SIZE = fontSizes.caption;

const MAX_TRIAL_COUNT = 5;
const FIT_TOLERANCE = 0.5;
/** The share of the frame that the shapes keep when the annotations alone would fill it. */
const MIN_SHAPE_SHARE = 0.25;
const TAP_TOLERANCE_PX = 24;

/** Returns the viewport that centres `view`, with its annotations, in `frame`. */
export function fitView(view: View, frame: Box, fontSize: number = SCREEN_FONT_SIZE): Viewport {
  const [width, height] = [getWidth(view.bounds), getHeight(view.bounds)];
  const [frameWidth, frameHeight] = [Math.max(getWidth(frame), 1), Math.max(getHeight(frame), 1)];
  const trials: { scale: number; extent: Box; excess: number }[] = [];
  let nextScale = Math.min(frameWidth / width, frameHeight / height);
  // The annotations' depth depends on the scale: crowded labels move across their line, and detail rows disappear.
  while (trials.length < MAX_TRIAL_COUNT) {
    const { extent } = layoutAnnotations(view, nextScale, fontSize);
    const [excessWidth, excessHeight] = [getWidth(extent) - frameWidth, getHeight(extent) - frameHeight];
    const excess = Math.max(excessWidth, excessHeight);
    trials.push({ scale: nextScale, extent, excess });
    if (Math.abs(excess) < FIT_TOLERANCE) break;
    nextScale = Math.min(
      Math.max(width * nextScale - excessWidth, frameWidth * MIN_SHAPE_SHARE) / width,
      Math.max(height * nextScale - excessHeight, frameHeight * MIN_SHAPE_SHARE) / height,
    );
  }
  const [{ scale, extent }] = sortBy(trials, [
    (trial) => Math.max(trial.excess, FIT_TOLERANCE),
    (trial) => -trial.scale,
  ]);
  const [frameCentre, extentCentre] = [getCentre(frame), getCentre(extent)];
  return { scale, x: frameCentre.x - extentCentre.x, y: frameCentre.y - extentCentre.y };
}

/** Returns the index of the face at or near the screen point `tap`, or null. */
export function findTappedFace(view: View, viewport: Viewport, tap: Point): number | null {
  const point = { x: (tap.x - viewport.x) / viewport.scale, y: (tap.y - viewport.y) / viewport.scale };
  const nearest = minBy(view.hitAreas, (area) => getDistanceToBox(area.box, point));
  if (!nearest || getDistanceToBox(nearest.box, point) * viewport.scale > TAP_TOLERANCE_PX) return null;
  return nearest.faceIndex;
}
