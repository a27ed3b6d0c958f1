import { colors, tones } from '@soleboard/core/brand/tokens';
import { isLineLoaded } from '@soleboard/core/records/drawings/loadTicks';
import { joinParts } from '@soleboard/core/rules/text';
import { describeExclusion, EXCLUSIONS_HEADING } from '@soleboard/core/scaffold/exclusions';
import { formatTonnes } from '@soleboard/core/scaffold/format';
import { LOAD_GROUP_LABELS, type LoadExclusion, type LoadLine } from '@soleboard/core/scaffold/model';
import { groupBy, last, sumBy, times } from 'lodash-es';
import type { CanvasElement, Content, TableCell } from 'pdfmake/interfaces';
import { buildGroupedTable, type CompactColumn } from './compactTable';
import type { BuiltDrawing } from './data';

interface LoadColumn extends CompactColumn {
  buildCell(line: LoadLine): TableCell;
}

/** As fractions of the tick box's side. */
const TICK_POINTS = [
  { x: 0.2, y: 0.6 },
  { x: 0.42, y: 0.85 },
  { x: 0.82, y: 0.35 },
];

function formatKilograms(kilograms: number): string {
  return kilograms === 0 ? '–' : kilograms.toFixed(1).replace(/\B(?=(\d{3})+\.)/g, ',');
}

function buildTickBox(size: number, isTicked: boolean): TableCell {
  const canvas: CanvasElement[] = [
    { type: 'rect', x: 0, y: size * 0.1, w: size, h: size, lineWidth: 0.6, lineColor: colors.secondary },
  ];
  const points = TICK_POINTS.map(({ x, y }) => ({ x: x * size, y: y * size }));
  if (isTicked) canvas.push({ type: 'polyline', points, lineWidth: 1.3, lineColor: colors.ink });
  return { canvas };
}

function listColumns({ data }: BuiltDrawing, fontSize: number): LoadColumn[] {
  const createFigureColumn = (title: string, ems: number, format: (line: LoadLine) => string): LoadColumn => ({
    title,
    width: ems * fontSize,
    alignment: 'right',
    buildCell: (line) => ({ text: format(line), alignment: 'right', color: colors.secondary }),
  });
  const spareColumn = createFigureColumn('Spare', 3.2, (line) => String(line.spareQty || ''));
  return [
    {
      title: '',
      width: fontSize,
      buildCell: (line) => buildTickBox(fontSize, isLineLoaded(data.loadTicks ?? [], line)),
    },
    { title: 'Code', width: 5.6 * fontSize, buildCell: (line) => ({ text: line.code, color: colors.secondary }) },
    { title: 'Item', width: '*', buildCell: (line) => line.name },
    {
      title: 'Load',
      width: 3.4 * fontSize,
      alignment: 'right',
      buildCell: (line) => ({ text: String(line.qty), alignment: 'right', bold: true }),
    },
    ...(data.sparesPercent > 0 ? [spareColumn] : []),
    createFigureColumn('kg each', 4, (line) => (line.unitWeightKg ? line.unitWeightKg.toFixed(2) : '–')),
    createFigureColumn('kg', 5, (line) => formatKilograms(line.weightKg)),
  ];
}

/** States what the quantities and the total weight include. */
export function describeLoadList({ data, loadList }: BuiltDrawing): string {
  return joinParts(
    [
      data.sparesPercent > 0 ? `Quantities include ${data.sparesPercent}% spares.` : 'Quantities are as drawn.',
      loadList.lines.some((line) => line.weightKg === 0) && 'The total leaves out lines with no weight.',
    ],
    ' ',
  );
}

function buildExclusionRows(
  exclusions: readonly LoadExclusion[],
  columnCount: number,
  fontSize: number,
): TableCell[][] {
  const { color, tint } = tones.warning;
  const padRow = (...cells: TableCell[]): TableCell[] => times(columnCount, (index) => cells[index] ?? '');
  return [
    padRow({ text: EXCLUSIONS_HEADING, colSpan: columnCount, bold: true, color, fillColor: tint }),
    ...exclusions.map((exclusion) =>
      padRow(buildTickBox(fontSize, false), { text: describeExclusion(exclusion), colSpan: columnCount - 1 }),
    ),
  ];
}

/** The load list in loading order, with a weight for each group and a tick box for each line. */
export function buildLoadTable(drawing: BuiltDrawing, width: number, fontSize: number): Content {
  const { lines, totalWeightKg, exclusions } = drawing.loadList;
  const columns = listColumns(drawing, fontSize);
  const buildTotalRow = (label: string, kilograms: number, color: string, fillColor: string): TableCell[] => [
    { text: label, colSpan: columns.length - 1, bold: true, color, fillColor },
    ...columns.slice(2).map(() => ''),
    { text: formatKilograms(kilograms), alignment: 'right', bold: true, color, fillColor },
  ];
  const groups = Object.values(groupBy(lines, 'group')).map((groupLines) => [
    buildTotalRow(LOAD_GROUP_LABELS[groupLines[0].group], sumBy(groupLines, 'weightKg'), colors.ink, colors.page),
    ...groupLines.map((line) => columns.map((column) => column.buildCell(line))),
  ]);
  const totalLabel = `Total to load: ${formatTonnes(totalWeightKg)}`;
  last(groups)?.push(buildTotalRow(totalLabel, totalWeightKg, colors.card, colors.ink));
  if (exclusions.length > 0) groups.push(buildExclusionRows(exclusions, columns.length, fontSize));
  return { stack: [buildGroupedTable(columns, groups, width, fontSize)], fontSize, lineHeight: 1 };
}
