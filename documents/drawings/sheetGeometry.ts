/** The A3 sheet's areas and type sizes, in points. */
import { createBox, expandBox } from '@soleboard/core/scaffold/views/boxes';
import type { Box } from '@soleboard/core/scaffold/views/view';

export const POINTS_PER_MM = 72 / 25.4;

export const PAGE_BOX = createBox(0, 0, 420 * POINTS_PER_MM, 297 * POINTS_PER_MM);
export const BORDER_BOX = expandBox(PAGE_BOX, -10 * POINTS_PER_MM);
export const TITLE_BLOCK_BOX: Box = { ...BORDER_BOX, left: BORDER_BOX.right - 84 * POINTS_PER_MM };
export const CONTENT_BOX = expandBox({ ...BORDER_BOX, right: TITLE_BLOCK_BOX.left }, -5 * POINTS_PER_MM);

export const sheetFontSizes = {
  label: 7,
  note: 7,
  body: 7.5,
  caption: 8.5,
  table: 8,
  reference: 10,
  heading: 11.5,
} as const;

/** Returns the points on paper for each millimetre of scaffold at a scale of 1:`denominator`. */
export function getPaperScale(denominator: number): number {
  return POINTS_PER_MM / denominator;
}
