import { buildScaffold } from '../build';
import type { DrawingInput } from '../model';
import { expandBox, getHeight, getWidth, scaleBox } from './boxes';
import { drawIsometric } from './isometric';
import { getLineWidth, picturePalette } from './palettes';
import { formatPathData } from './shapes';
import type { Shape, View } from './view';

/** The longer side of the SVG's view box. Integer coordinates at this size are finer than a phone's pixels. */
const SVG_SIZE = 1600;
/** The displayed size for which the SVG's line widths are chosen. */
const NOMINAL_PIXELS = 400;

/** Returns the isometric picture of a drawing, or null if its parameters are invalid. */
export function drawPicture(drawing: DrawingInput): View | null {
  const result = buildScaffold(drawing);
  return result.ok ? drawIsometric(result.model) : null;
}

function formatSvgPath(shape: Shape, scale: number): string {
  const paint = picturePalette.shapes[shape.style];
  const unitsPerPixel = SVG_SIZE / NOMINAL_PIXELS;
  const lineWidth = getLineWidth(paint, scale / unitsPerPixel) * unitsPerPixel;
  const attributes = [
    paint.fill && `fill="${paint.fill}"`,
    paint.fillOpacity && `fill-opacity="${paint.fillOpacity}"`,
    paint.stroke && `stroke="${paint.stroke}" stroke-width="${lineWidth.toFixed(1)}"`,
    `d="${formatPathData(shape, scale, 0)}"`,
  ];
  return `<path ${attributes.filter(Boolean).join(' ')}/>`;
}

/** Returns the picture as an SVG document that fills its container and holds no user text, or null as `drawPicture`. */
export function renderPictureSvg(drawing: DrawingInput): string | null {
  const view = drawPicture(drawing);
  if (!view) return null;
  const scale = SVG_SIZE / Math.max(getWidth(view.bounds), getHeight(view.bounds));
  const box = expandBox(scaleBox(view.bounds, scale), SVG_SIZE / 100);
  const viewBox = [box.left, box.top, getWidth(box), getHeight(box)].map(Math.round).join(' ');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" role="img" aria-label="Picture of the scaffold" ` +
    `fill="none" stroke-linecap="round" stroke-linejoin="round">` +
    `${view.shapes.map((shape) => formatSvgPath(shape, scale)).join('')}</svg>`
  );
}
