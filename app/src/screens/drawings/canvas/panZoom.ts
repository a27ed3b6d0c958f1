import type { Point2 } from '@soleboard/core/scaffold/model';
import type { Viewport } from '@soleboard/core/scaffold/views/viewport';
import { clamp, meanBy } from 'lodash-es';

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 60;

/** The user's zoom and pan, in pixels, applied on top of the fitted viewport. */
export interface PanZoom extends Point2 {
  zoom: number;
}

export const FITTED: PanZoom = { zoom: 1, x: 0, y: 0 };

export function applyPanZoom(fitted: Viewport, { zoom, x, y }: PanZoom): Viewport {
  return { scale: fitted.scale * zoom, x: fitted.x * zoom + x, y: fitted.y * zoom + y };
}

/** Whatever is under `point` stays under it. */
export function zoomAtPoint(panZoom: PanZoom, factor: number, point: Point2): PanZoom {
  const zoom = clamp(panZoom.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const ratio = zoom / panZoom.zoom;
  return { zoom, x: point.x - (point.x - panZoom.x) * ratio, y: point.y - (point.y - panZoom.y) * ratio };
}

export function measureDistance(first: Point2, second: Point2): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Pans with one touch and also pinches with two. A change in the number of touches moves nothing. */
export function followTouches(panZoom: PanZoom, previous: readonly Point2[], current: readonly Point2[]): PanZoom {
  if (current.length === 0 || current.length !== previous.length) return panZoom;
  const [from, to] = [previous, current].map((touches) => ({
    x: meanBy(touches, 'x'),
    y: meanBy(touches, 'y'),
    spread: touches.length > 1 ? Math.max(1, measureDistance(touches[0], touches[1])) : 1,
  }));
  const zoomed = zoomAtPoint(panZoom, to.spread / from.spread, from);
  return { ...zoomed, x: zoomed.x + to.x - from.x, y: zoomed.y + to.y - from.y };
}
