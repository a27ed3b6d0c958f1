import { layoutAnnotations } from '@soleboard/core/scaffold/views/annotations';
import { expandBox, getHeight, getWidth } from '@soleboard/core/scaffold/views/boxes';
import { getLabelAttributes } from '@soleboard/core/scaffold/views/labels';
import { getLineWidth, type Palette } from '@soleboard/core/scaffold/views/palettes';
import { formatPathData } from '@soleboard/core/scaffold/views/shapes';
import type { Box, Label, Shape, View } from '@soleboard/core/scaffold/views/view';
import type { Viewport } from '@soleboard/core/scaffold/views/viewport';
import { escape } from 'lodash-es';
import type { CanvasElement, Content } from 'pdfmake/interfaces';
import { FONT_FAMILY } from '../fonts';

/** Returns one vector path for each shape. `viewport` maps the shapes' units to points. */
export function paintShapes(shapes: readonly Shape[], palette: Palette, { scale, x, y }: Viewport): CanvasElement[] {
  const paths = shapes.map((shape) => {
    const paint = palette.shapes[shape.style];
    return {
      type: 'path',
      d: formatPathData(shape, scale, 2),
      x,
      y,
      color: paint.fill,
      fillOpacity: paint.fillOpacity,
      lineColor: paint.stroke,
      lineWidth: getLineWidth(paint, scale),
      lineCap: 'round',
      lineJoin: 'round',
      dash: paint.dash && { length: paint.dash[0], space: paint.dash[1] },
    };
  });
  // @types/pdfmake omits the `path` vector that pdfmake supports.
  return paths as unknown as CanvasElement[];
}

/** pdfmake rotates text only inside an SVG. */
function formatLabelsSvg(labels: readonly Label[], box: Box, palette: Palette, fontSize: number): string {
  const texts = labels.map((label) => {
    const { x, y, transform, textAnchor } = getLabelAttributes(label, fontSize);
    const position = `x="${x.toFixed(2)}" y="${y.toFixed(2)}"${transform ? ` transform="${transform}"` : ''}`;
    return `<text ${position} text-anchor="${textAnchor}" fill="${palette.labels[label.style]}">${escape(label.text)}</text>`;
  });
  const [width, height] = [getWidth(box), getHeight(box)];
  return (
    `<svg width="${width}" height="${height}" viewBox="${box.left} ${box.top} ${width} ${height}" ` +
    `font-family="${FONT_FAMILY}" font-size="${fontSize}">${texts.join('')}</svg>`
  );
}

/** Paints a view and its annotations at an absolute position. `viewport` maps millimetres to points on the page. */
export function paintView(view: View, palette: Palette, viewport: Viewport, fontSize: number): Content[] {
  const { shapes, labels, extent } = layoutAnnotations(view, viewport.scale, fontSize);
  const canvas = [
    ...paintShapes(view.shapes, palette, viewport),
    ...paintShapes(shapes, palette, { ...viewport, scale: 1 }),
  ];
  const content: Content[] = [{ canvas, absolutePosition: { x: 0, y: 0 } }];
  if (labels.length > 0) {
    const box = expandBox(extent, fontSize);
    const absolutePosition = { x: viewport.x + box.left, y: viewport.y + box.top };
    content.push({ svg: formatLabelsSvg(labels, box, palette, fontSize), absolutePosition });
  }
  return content;
}
