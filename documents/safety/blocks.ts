import { colors, tones, type Tone } from '@soleboard/core/brand/tokens';
import { sum } from 'lodash-es';
import type { CanvasElement, Content, TableCell } from 'pdfmake/interfaces';
import { buildGrid } from '../parts/blocks';
import { CONTENT_WIDTH, headlineLevels, pointSizes } from '../parts/page';

/** The left and right padding of one `ruledLayout` cell. */
const CELL_PADDING = 12;
const BOX_SIZE = 8;

/** Short labelled values, three to a row, or four if that makes one row. */
export function buildFactGrid(facts: readonly [label: string, value: string][]): Content[] {
  const cells = facts.map(([label, value]): Content => [{ text: label, style: 'label' }, value]);
  return buildGrid(cells, facts.length === 4 ? 4 : 3, 5);
}

/** A section heading on a full-width band. */
export function buildBand(text: string, headlineLevel: number = headlineLevels.section): Content {
  return {
    table: {
      widths: ['*'],
      body: [[{ text, bold: true, color: colors.card, fillColor: colors.ink, margin: [6, 1, 6, -1] }]],
    },
    layout: 'noBorders',
    headlineLevel,
    margin: [0, 5, 0, 6],
  };
}

export function buildSubheading(text: string): Content {
  return { text, style: 'label', headlineLevel: headlineLevels.line, margin: [0, 0, 0, 1] };
}

export function buildTickBox(label: string, isTicked: boolean): Content {
  const box: CanvasElement = {
    type: 'rect',
    x: 0,
    y: 1,
    w: BOX_SIZE,
    h: BOX_SIZE,
    r: 1.5,
    lineWidth: 0.75,
    lineColor: isTicked ? colors.ink : colors.fieldBorder,
    color: isTicked ? colors.ink : colors.card,
  };
  const tick: CanvasElement = {
    type: 'polyline',
    lineWidth: 1.2,
    lineColor: colors.card,
    points: [
      { x: 1.8, y: 5 },
      { x: 3.4, y: 6.7 },
      { x: 6.3, y: 3.2 },
    ],
  };
  return {
    columnGap: 6,
    columns: [
      { width: BOX_SIZE, canvas: isTicked ? [box, tick] : [box] },
      { text: label, fontSize: pointSizes.small, bold: isTicked, color: isTicked ? colors.ink : colors.secondary },
    ],
  };
}

/** A tinted table cell holding a verdict, with optional small print under it. */
export function buildToneCell(tone: Tone, title: string, detail: string = ''): TableCell {
  return {
    alignment: 'center',
    fillColor: tones[tone].tint,
    stack: [
      { text: title, bold: true, color: tones[tone].color },
      ...(detail ? [{ text: detail, fontSize: pointSizes.fine }] : []),
    ],
  };
}

export function buildHeaderRow(titles: readonly string[]): TableCell[] {
  return titles.map((text) => ({ text, style: 'label', fillColor: colors.page }));
}

/**
 * Returns the width left for one ruled-table column beside `otherWidths`. A `'*'` column would grow past the page to
 * fit a long word such as a web address; a fixed one breaks the word.
 */
export function getRemainingWidth(...otherWidths: number[]): number {
  return CONTENT_WIDTH - sum(otherWidths) - CELL_PADDING * (otherWidths.length + 1);
}
