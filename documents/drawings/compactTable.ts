import { colors } from '@soleboard/core/brand/tokens';
import { sumBy } from 'lodash-es';
import type { ContentTable, CustomTableLayout, TableCell } from 'pdfmake/interfaces';
import { ruledLayout, type TableColumn } from '../parts/tables';
import { buildCellText } from './cellText';

export interface CompactColumn extends TableColumn {
  /** One column takes the remaining width. */
  width: number | '*';
}

const CELL_PADDING = 4;

const compactLayout: CustomTableLayout = {
  ...ruledLayout,
  hLineColor: (index) => (index === 1 ? colors.ink : colors.border),
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 2.4,
  paddingBottom: () => 2.2,
};

function markSingleLines(cell: TableCell, width: number, fontSize: number): TableCell {
  if (typeof cell === 'string') return buildCellText(cell, width, fontSize);
  if (typeof cell !== 'object' || !('text' in cell) || typeof cell.text !== 'string') return cell;
  return Object.assign(buildCellText(cell.text, width, fontSize), cell);
}

/** A closely ruled table for short rows, whose cells may span columns and carry a fill. */
export function buildCompactTable(
  columns: readonly CompactColumn[],
  rows: readonly TableCell[][],
  tableWidth: number,
  fontSize: number,
): ContentTable {
  const header = columns.map(({ title, alignment }) => ({
    text: title,
    alignment,
    bold: true,
    color: colors.secondary,
  }));
  // A long word wraps in a column of fixed width, but would widen a star column past the page.
  const remainingWidth = tableWidth - sumBy(columns, ({ width }) => (width === '*' ? 0 : width) + 2 * CELL_PADDING);
  const widths = columns.map(({ width }) => (width === '*' ? remainingWidth : width));
  const body = rows.map((row) => row.map((cell, index) => markSingleLines(cell, widths[index], fontSize)));
  return { table: { headerRows: 1, dontBreakRows: true, widths, body: [header, ...body] }, layout: compactLayout };
}

/** A compact table of groups of two or more rows, in which a group's first row never ends a page. */
export function buildGroupedTable(
  columns: readonly CompactColumn[],
  groups: readonly TableCell[][][],
  tableWidth: number,
  fontSize: number,
): ContentTable {
  // pdfmake keeps the rows under one spanning cell together, so an empty last column ties a heading to the next row.
  const rows = groups.flatMap((group) =>
    group.map((row, index) => [...row, { text: '', rowSpan: index === 0 ? 2 : 1 }]),
  );
  const getPadding = (columnIndex: number): number => (columnIndex < columns.length ? CELL_PADDING : 0);
  return {
    table: buildCompactTable([...columns, { title: '', width: 0 }], rows, tableWidth + 2 * CELL_PADDING, fontSize)
      .table,
    layout: { ...compactLayout, paddingLeft: getPadding, paddingRight: getPadding },
  };
}
