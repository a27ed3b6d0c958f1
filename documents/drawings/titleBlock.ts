import { colors, tones } from '@soleboard/core/brand/tokens';
import type { Letterhead } from '@soleboard/core/records/parties';
import { formatDate } from '@soleboard/core/rules/calendar';
import { formatSiteAddress, joinParts } from '@soleboard/core/rules/text';
import { formatTonnes } from '@soleboard/core/scaffold/format';
import type { Fact } from '@soleboard/core/scaffold/model';
import { getMax } from '@soleboard/core/scaffold/sequences';
import { getHeight, getWidth } from '@soleboard/core/scaffold/views/boxes';
import { estimateTextWidth, truncateToWidth } from '@soleboard/core/scaffold/views/labels';
import { compact, uniq } from 'lodash-es';
import type { Content, ContentText, CustomTableLayout } from 'pdfmake/interfaces';
import { buildLogo } from '../parts/page';
import { buildCellText } from './cellText';
import { buildCheckSummary } from './checkTable';
import type { BuiltDrawing } from './data';
import { BORDER_BOX, CONTENT_BOX, sheetFontSizes, TITLE_BLOCK_BOX } from './sheetGeometry';
import { buildKey } from './sheetKey';
import { formatScale, type SheetView } from './sheetLayout';

const PADDING = 10;
const TEXT_WIDTH = getWidth(TITLE_BLOCK_BOX) - 2 * PADDING;
const IDENTITY_VALUE_WIDTH = TEXT_WIDTH - 40;
/** Allows for the number in front of a note. */
const NOTE_WIDTH = TEXT_WIDTH - 16;
const FACT_GAP = 6;
const BORDER_WIDTH = 0.8;
const LOGO_SIZE = 30;
const LOGO_GAP = 8;
const COMPANY_TEXT_WIDTH = TEXT_WIDTH - LOGO_SIZE - LOGO_GAP;

/** The panels at the foot of the title block have fixed heights, and text that would overflow them is truncated. */
const SHEET_NUMBER_TOP = TITLE_BLOCK_BOX.bottom - 28;
const IDENTITY_TOP = SHEET_NUMBER_TOP - 72;
const SITE_TOP = IDENTITY_TOP - 64;

const factLayout: CustomTableLayout = {
  hLineWidth: (index, node) => (index === node.table.body.length ? 0 : 0.4),
  vLineWidth: () => 0,
  hLineColor: () => colors.border,
  paddingLeft: (index) => (index === 0 ? 0 : FACT_GAP),
  paddingRight: () => 0,
  paddingTop: () => 2,
  paddingBottom: () => 2,
};

/** A long word, such as an e-mail address, would otherwise widen its column past the border. */
function buildWrappingText(text: string): ContentText {
  return { text, wordBreak: /\S{24}/.test(text) ? 'break-all' : 'normal' };
}

function buildFacts(facts: readonly (Fact & { color?: string })[]): Content {
  if (facts.length === 0) return [];
  const labelWidth = getMax(facts.map(({ label }) => estimateTextWidth(label, sheetFontSizes.body)));
  const valueWidth = TEXT_WIDTH - labelWidth - FACT_GAP;
  const body = facts.map(({ label, value, color }): Content[] => [
    { text: label, color: colors.secondary, noWrap: true },
    {
      color,
      bold: true,
      alignment: 'right',
      ...buildWrappingText(value),
      ...buildCellText(value, valueWidth, sheetFontSizes.body),
    },
  ]);
  return { table: { widths: ['auto', '*'], body }, layout: factLayout };
}

function buildDivider(marginTop: number): Content {
  const ends = { x1: -PADDING, y1: 0, x2: TEXT_WIDTH + PADDING, y2: 0 };
  return {
    canvas: [{ type: 'line', ...ends, lineWidth: BORDER_WIDTH, lineColor: colors.ink }],
    margin: [0, marginTop, 0, 7],
  };
}

function buildPanel(heading: string, content: readonly Content[]): Content[] {
  if (content.length === 0) return [];
  return [buildDivider(5), { text: heading, bold: true, characterSpacing: 0.5, margin: [0, 0, 0, 3] }, ...content];
}

function positionStack(top: number, stack: Content[]): Content {
  return { columns: [{ width: TEXT_WIDTH, stack }], absolutePosition: { x: TITLE_BLOCK_BOX.left + PADDING, y: top } };
}

/** One line at heading size if it fits, and otherwise at most two smaller lines. */
function buildHeadline(text: string, width: number = TEXT_WIDTH): Content {
  const singleLine = text.replace(/\s*\n\s*/g, ', ');
  const { heading, caption } = sheetFontSizes;
  const fontSize = estimateTextWidth(singleLine, heading) <= TEXT_WIDTH * 1.05 ? heading : caption;
  return { ...buildWrappingText(truncateToWidth(singleLine, fontSize, width * 2)), bold: true, fontSize };
}

function buildCompanyPanel(company: Letterhead): Content {
  const address = joinParts([company.address.replace(/\s*\n\s*/g, ', '), company.postcode], ', ');
  const contactLines = [address, joinParts([company.phone, company.email])].map((line) =>
    buildWrappingText(truncateToWidth(line, sheetFontSizes.note, TEXT_WIDTH * 1.6)),
  );
  const contact = { stack: contactLines, color: colors.secondary, fontSize: sheetFontSizes.note };
  return {
    columns: [buildLogo(company, LOGO_SIZE), { stack: [buildHeadline(company.name, COMPANY_TEXT_WIDTH), contact] }],
    columnGap: LOGO_GAP,
  };
}

function describeScales(sheetViews: readonly SheetView[]): string {
  const denominators = uniq(compact(sheetViews.map(({ denominator }) => denominator)));
  return denominators.length === 0 ? 'Not to scale' : `${denominators.map(formatScale).join(' and ')} at A3`;
}

function buildSitePanel({ data }: BuiltDrawing): Content[] {
  const { job } = data.parties;
  return buildPanel('SITE', [
    buildHeadline(job ? formatSiteAddress(job) : ''),
    truncateToWidth(data.name, sheetFontSizes.body, TEXT_WIDTH),
  ]);
}

function buildIdentityFacts({ data, isDraft }: BuiltDrawing, sheetViews: readonly SheetView[]): Content {
  const formatName = (name?: string): string => truncateToWidth(name || '–', sheetFontSizes.body, IDENTITY_VALUE_WIDTH);
  const status = isDraft ? { value: 'DRAFT · not for construction', color: tones.danger.color } : { value: 'FINAL' };
  return buildFacts([
    { label: 'Client', value: formatName(data.parties.client?.name) },
    { label: 'Drawn by', value: formatName(data.drawnBy) },
    { label: 'Date', value: formatDate(data.date, 'D MMMM YYYY') },
    { label: 'Status', ...status },
    { label: 'Scale', value: describeScales(sheetViews) },
  ]);
}

function buildBorder(): Content {
  const { left, top, bottom } = BORDER_BOX;
  const line = { lineWidth: BORDER_WIDTH, lineColor: colors.ink };
  return {
    canvas: [
      { type: 'rect', x: left, y: top, w: getWidth(BORDER_BOX), h: getHeight(BORDER_BOX), ...line },
      { type: 'line', x1: TITLE_BLOCK_BOX.left, y1: top, x2: TITLE_BLOCK_BOX.left, y2: bottom, ...line },
    ],
    absolutePosition: { x: 0, y: 0 },
  };
}

/** The border and title block of one sheet. `listSheetNumber` is the sheet on which the load list and checks start. */
export function buildTitleBlock(
  drawing: BuiltDrawing,
  sheetViews: readonly SheetView[],
  listSheetNumber: number,
): Content[] {
  const { titleBlock, summary } = drawing.model;
  const listReference = `(sheet ${listSheetNumber})`;
  const notes = titleBlock.notes.map((note) => buildCellText(note, NOTE_WIDTH, sheetFontSizes.note));
  const weight = { label: 'Weight to load', value: `${formatTonnes(drawing.loadList.totalWeightKg)} ${listReference}` };
  return [
    buildBorder(),
    positionStack(TITLE_BLOCK_BOX.top + PADDING, [
      buildCompanyPanel(drawing.data.parties.company),
      ...buildPanel('SCAFFOLD', [buildFacts([...titleBlock.scaffold, weight])]),
      ...buildPanel('CHECKS', [
        buildCheckSummary(summary),
        { text: `${summary.name} ${listReference}`, noWrap: true, color: colors.secondary, margin: [0, 1, 0, 3] },
        buildFacts(titleBlock.compliance),
      ]),
      ...buildPanel('KEY', buildKey(sheetViews)),
      ...buildPanel('NOTES', [{ ol: notes, fontSize: sheetFontSizes.note, lineHeight: 1.1 }]),
    ]),
    positionStack(SITE_TOP, buildSitePanel(drawing)),
    positionStack(IDENTITY_TOP, [buildIdentityFacts(drawing, sheetViews)]),
  ];
}

/** The title block's last row. It is a page footer, because pdfmake knows the page count only after layout. */
export function buildSheetNumber({ fullReference }: BuiltDrawing, sheetNumber: number, sheetCount: number): Content {
  const columns: Content[] = [
    { text: fullReference, noWrap: true },
    { text: `Sheet ${sheetNumber} of ${sheetCount}`, alignment: 'right', noWrap: true },
  ];
  const stack = [buildDivider(0), { columns, bold: true, fontSize: sheetFontSizes.reference }];
  return {
    columns: [{ width: TEXT_WIDTH, stack }],
    margin: [TITLE_BLOCK_BOX.left + PADDING, SHEET_NUMBER_TOP - CONTENT_BOX.bottom, 0, 0],
  };
}
