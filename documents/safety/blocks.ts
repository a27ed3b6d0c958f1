import { colors, tones, type Tone } from '@soleboard/core/brand/tokens';
import { chunk } from 'lodash-es';
import type { CanvasElement, Content, TableCell } from 'pdfmake/interfaces';
import { CONTENT_WIDTH, pointSizes } from '../parts/page';

const GAP = 12;
const BOX_SIZE = 8;

export function buildColumns(cells: readonly Content[], columnCount: number, rowGap: number): Content[] {
  const width = (CONTENT_WIDTH - GAP * (columnCount - 1)) / columnCount;
  return chunk(cells, columnCount).map((row) => ({
    columnGap: GAP,
    margin: [0, 0, 0, rowGap],
    columns: row.map((cell) => ({ width, stack: [cell] })),
  }));
}

/** Short labelled values, three to a row. */
export function buildFactGrid(facts: readonly [label: string, value: string][]): Content[] {
  return buildColumns(
    facts.map(([label, value]) => [{ text: label, style: 'label' }, value]),
    3,
    7,
  );
}

export function buildSubheading(text: string): Content {
  return { text, style: 'label', headlineLevel: 1, margin: [0, 2, 0, 3] };
}

export function buildTickBox(label: string, isTicked: boolean): Content {
  const box: CanvasElement = {
    type: 'rect',
    x: 0,
    y: 2,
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
      { x: 1.8, y: 6 },
      { x: 3.4, y: 7.7 },
      { x: 6.3, y: 4.2 },
    ],
  };
  return {
    columnGap: 6,
    columns: [
      { width: BOX_SIZE, canvas: isTicked ? [box, tick] : [box] },
      { text: label, bold: isTicked, color: isTicked ? colors.ink : colors.secondary },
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
      { text: detail, fontSize: pointSizes.fine },
    ],
  };
}

export function buildHeaderRow(titles: readonly string[]): TableCell[] {
  return titles.map((text) => ({ text, style: 'label', fillColor: colors.page }));
}
