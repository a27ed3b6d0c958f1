import { colors, tones } from '@soleboard/core/brand/tokens';
import { joinParts } from '@soleboard/core/rules/text';
import { getHeight, getWidth } from '@soleboard/core/scaffold/views/boxes';
import { paperPalette, picturePalette } from '@soleboard/core/scaffold/views/palettes';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { FONT_FAMILY } from '../fonts';
import { buildCheckSummary, buildCheckTable } from './checkTable';
import { buildDrawing, type BuiltDrawing, type DrawingDocumentData } from './data';
import { buildLoadTable, describeLoadList } from './loadTable';
import { paintView } from './paint';
import { CONTENT_BOX, PAGE_BOX, sheetFontSizes } from './sheetGeometry';
import { formatScale, layoutSheets, type SheetView } from './sheetLayout';
import { buildSheetNumber, buildTitleBlock } from './titleBlock';

const DRAFT_WATERMARK = { text: 'DRAFT', color: tones.danger.color, opacity: 0.12, bold: true, fontSize: 210 };
const LOAD_LIST_WIDTH = 360;
const LIST_GAP = 20;
const CHECK_LIST_WIDTH = getWidth(CONTENT_BOX) - LOAD_LIST_WIDTH - LIST_GAP;

function buildSheetView({ view, denominator, viewport, captionBox }: SheetView): Content[] {
  const palette = denominator === null ? picturePalette : paperPalette;
  const text = [
    { text: view.title.toUpperCase(), bold: true },
    { text: `  ${formatScale(denominator)}`, color: colors.secondary },
  ];
  return [
    ...paintView(view, palette, viewport, sheetFontSizes.label),
    {
      columns: [{ width: getWidth(captionBox), text, alignment: 'center', fontSize: sheetFontSizes.caption }],
      absolutePosition: { x: captionBox.left, y: captionBox.top },
    },
  ];
}

function buildList(heading: string, subheading: Content, table: Content): Content[] {
  return [
    { text: heading, bold: true, fontSize: sheetFontSizes.heading },
    { stack: [subheading], color: colors.secondary, margin: [0, 1, 0, 6] },
    table,
  ];
}

/** The load list beside every check. Both run on to further sheets if they need to. */
function buildListSheet(drawing: BuiltDrawing): Content {
  const { checks, summary } = drawing.model;
  const checksHeading = summary.name.endsWith('check') ? summary.name : `Checks: ${summary.name}`;
  const loadTable = buildLoadTable(drawing, LOAD_LIST_WIDTH, sheetFontSizes.table);
  const checkTable = buildCheckTable(checks, CHECK_LIST_WIDTH, sheetFontSizes.table);
  return {
    columns: [
      { width: LOAD_LIST_WIDTH, stack: buildList('Load list', describeLoadList(drawing), loadTable) },
      { stack: buildList(checksHeading, buildCheckSummary(summary), checkTable) },
    ],
    columnGap: LIST_GAP,
  };
}

/** The A3 drawing: the views at a true scale on as many sheets as they need, then the load list and the checks. */
export function buildDrawingDocument(data: DrawingDocumentData): TDocumentDefinitions {
  const drawing = buildDrawing(data);
  const sheets = layoutSheets(drawing.model);
  const companyName = data.parties.company.name;
  const { left, top, right, bottom } = CONTENT_BOX;
  return {
    pageSize: { width: getWidth(PAGE_BOX), height: getHeight(PAGE_BOX) },
    pageOrientation: 'landscape',
    pageMargins: [left, top, PAGE_BOX.right - right, PAGE_BOX.bottom - bottom],
    info: { title: joinParts([drawing.fullReference, data.name]), author: companyName, creator: companyName },
    language: 'en-GB',
    defaultStyle: { font: FONT_FAMILY, fontSize: sheetFontSizes.body, color: colors.ink },
    watermark: drawing.isDraft ? { ...DRAFT_WATERMARK } : undefined,
    background: (pageNumber) => buildTitleBlock(drawing, sheets[pageNumber - 1] ?? [], sheets.length + 1),
    footer: (pageNumber, pageCount) => buildSheetNumber(drawing, pageNumber, pageCount),
    content: [
      ...sheets.map((sheetViews): Content => ({ stack: sheetViews.flatMap(buildSheetView), pageBreak: 'after' })),
      buildListSheet(drawing),
    ],
  };
}
