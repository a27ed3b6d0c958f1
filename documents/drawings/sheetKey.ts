import { colors } from '@soleboard/core/brand/tokens';
import { createBox } from '@soleboard/core/scaffold/views/boxes';
import { paperPalette } from '@soleboard/core/scaffold/views/palettes';
import { ShapeBatch } from '@soleboard/core/scaffold/views/shapes';
import type { ShapeStyle } from '@soleboard/core/scaffold/views/view';
import { chunk, findLast, range } from 'lodash-es';
import type { CanvasElement, Column, Content } from 'pdfmake/interfaces';
import { paintShapes } from './paint';
import { getPaperScale, sheetFontSizes } from './sheetGeometry';
import { formatScale, type SheetView } from './sheetLayout';

interface KeyEntry {
  /** The entry is listed if the sheet uses any of these, and its sample is painted in the first. */
  styles: ShapeStyle[];
  sample: 'line' | 'area' | 'ring';
  text: string;
}

const KEY_ENTRIES: readonly KeyEntry[] = [
  { styles: ['standard', 'ledger'], sample: 'line', text: 'Standard, ledger' },
  { styles: ['rail'], sample: 'line', text: 'Guardrail' },
  { styles: ['brace'], sample: 'line', text: 'Brace, raker' },
  { styles: ['ladder'], sample: 'line', text: 'Ladder, stair' },
  { styles: ['deck'], sample: 'area', text: 'Deck' },
  { styles: ['metalDeck'], sample: 'area', text: 'Steel deck' },
  { styles: ['board'], sample: 'area', text: 'Toe or sole board' },
  { styles: ['hatch'], sample: 'area', text: 'Hatch, gate' },
  { styles: ['mesh'], sample: 'area', text: 'Brick guard' },
  { styles: ['cladding'], sample: 'area', text: 'Net, sheeting' },
  { styles: ['hiddenOutline'], sample: 'line', text: 'Plant below' },
  { styles: ['tie'], sample: 'ring', text: 'Tie' },
  { styles: ['fault', 'faultArea'], sample: 'line', text: 'Fails a check' },
];

/** Samples are drawn in millimetres at this scale, so that their line widths match a typical view's. */
const SAMPLE_VIEWPORT = { scale: getPaperScale(100), x: 0, y: 2 };
const SAMPLE_BOX = createBox(0, 0, 560, 200);
const SAMPLE_COLUMN_WIDTH = 22;

const SCALE_BAR = { maxWidth: 150, height: 3, divisionCount: 5 };
const SCALE_BAR_METRES = [1, 2.5, 5, 10, 25, 50, 100, 250, 500];

function paintSample({ styles: [style], sample }: KeyEntry): CanvasElement[] {
  const batch = new ShapeBatch();
  const { right, bottom } = SAMPLE_BOX;
  if (sample === 'line') batch.addSegment(style, 0, bottom / 2, right, bottom / 2);
  else if (sample === 'area') batch.addBox(style, SAMPLE_BOX);
  else batch.addCircle(style, right / 2, bottom / 2, bottom * 0.6);
  return paintShapes(batch.listShapes(), paperPalette, SAMPLE_VIEWPORT);
}

function buildScaleBar(denominator: number): Content {
  const { maxWidth, height, divisionCount } = SCALE_BAR;
  const pointsPerMetre = 1000 * getPaperScale(denominator);
  const metres = findLast(SCALE_BAR_METRES, (length) => length * pointsPerMetre <= maxWidth) ?? SCALE_BAR_METRES[0];
  const divisionWidth = (metres * pointsPerMetre) / divisionCount;
  const canvas = range(divisionCount).map((index): CanvasElement => ({
    type: 'rect',
    x: index * divisionWidth,
    y: height,
    w: divisionWidth,
    h: height,
    lineWidth: 0.4,
    lineColor: colors.ink,
    color: index % 2 === 0 ? colors.ink : colors.card,
  }));
  return {
    columns: [
      { width: 'auto', canvas },
      { text: `${metres} m at ${formatScale(denominator)}`, color: colors.secondary, fontSize: sheetFontSizes.note },
    ],
    columnGap: 6,
    margin: [0, 5, 0, 0],
  };
}

/** Lists the symbols in the scaled views of one sheet, then a scale bar. Empty if the sheet has no scaled view. */
export function buildKey(sheetViews: readonly SheetView[]): Content[] {
  const scaledViews = sheetViews.filter(({ denominator }) => denominator !== null);
  const denominator = scaledViews[0]?.denominator;
  if (!denominator) return [];
  const usedStyles = new Set(scaledViews.flatMap(({ view }) => view.shapes.map((shape) => shape.style)));
  if (scaledViews.some(({ view }) => view.annotations.ties.length > 0)) usedStyles.add('tie');

  const entries = KEY_ENTRIES.filter(({ styles }) => styles.some((style) => usedStyles.has(style)));
  const rows = chunk(entries, 2).map((pair): Content => ({
    columns: pair.flatMap((entry): Column[] => [
      { width: SAMPLE_COLUMN_WIDTH, canvas: paintSample(entry) },
      { text: entry.text },
    ]),
    margin: [0, 0, 0, 2.5],
  }));
  return [...rows, buildScaleBar(denominator)];
}
