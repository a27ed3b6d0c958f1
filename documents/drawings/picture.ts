import { colors } from '@soleboard/core/brand/tokens';
import type { DrawingInput } from '@soleboard/core/scaffold/model';
import { createBox, expandBox } from '@soleboard/core/scaffold/views/boxes';
import { picturePalette } from '@soleboard/core/scaffold/views/palettes';
import { drawPicture } from '@soleboard/core/scaffold/views/picture';
import { fitView } from '@soleboard/core/scaffold/views/viewport';
import type { Content } from 'pdfmake/interfaces';
import { paintShapes } from './paint';

const PADDING = 10;
const CORNER_RADIUS = 6;

/** The isometric picture on a tinted panel of `width` by `height` points. Empty if the drawing's parameters are invalid. */
export function buildPictureBlock(drawing: DrawingInput, width: number, height: number): Content {
  const view = drawPicture(drawing);
  if (!view) return [];
  const viewport = fitView(view, expandBox(createBox(0, 0, width, height), -PADDING));
  return {
    canvas: [
      { type: 'rect', x: 0, y: 0, w: width, h: height, r: CORNER_RADIUS, color: colors.scene },
      ...paintShapes(view.shapes, picturePalette, viewport),
    ],
  };
}
