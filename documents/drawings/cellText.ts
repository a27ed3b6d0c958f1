import { estimateTextWidth } from '@soleboard/core/scaffold/views/labels';
import type { ContentText } from 'pdfmake/interfaces';

/** The characters whose widths `estimateTextWidth` knows. */
const MEASURABLE_TEXT_PATTERN = /^[\w .,:;()/+·×²–-]*$/;

/** Marks text that is sure to fit `width` as one line, which pdfmake then styles and draws once instead of by word. */
export function buildCellText(text: string, width: number, fontSize: number): ContentText {
  return { text, noWrap: MEASURABLE_TEXT_PATTERN.test(text) && estimateTextWidth(text, fontSize) <= width };
}
