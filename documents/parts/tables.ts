import { colors } from '@soleboard/core/brand/tokens';
import type { Content, CustomTableLayout, Size, TableCell } from 'pdfmake/interfaces';
import { breakLongWords } from './longWords';

export interface TableColumn {
  title: string;
  width: Size;
  alignment?: 'left' | 'right' | 'center';
}

const CELL_PADDING = 6;

export const ruledLayout: CustomTableLayout = {
  hLineWidth: (index) => (index === 0 ? 0 : 0.6),
  vLineWidth: () => 0,
  hLineColor: () => colors.border,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 5,
  paddingBottom: () => 4,
};

/** pdfmake drops an unbreakable row that is taller than the page, so rows with this much text may split. */
const UNBREAKABLE_ROW_LENGTH = 700;

function canKeepRowsWhole(rows: readonly Content[][]): boolean {
  return rows.every((row) => {
    const serialized = JSON.stringify(row);
    return serialized.length < UNBREAKABLE_ROW_LENGTH && serialized.split('\\n').length < 20;
  });
}

function buildCell(content: Content, alignment?: TableColumn['alignment']): TableCell {
  return { stack: [breakLongWords(content)], alignment };
}

/** A ruled table whose header repeats on each page. */
export function buildTable(columns: readonly TableColumn[], rows: readonly Content[][]): Content {
  const header = columns.map(({ title, alignment }): TableCell => ({
    text: title,
    alignment,
    style: 'label',
    fillColor: colors.page,
  }));
  const body = rows.map((row) => row.map((cell, index) => buildCell(cell, columns[index].alignment)));
  const dontBreakRows = canKeepRowsWhole(rows);
  return {
    table: {
      headerRows: 1,
      keepWithHeaderRows: dontBreakRows && rows.length > 0 ? 1 : 0,
      dontBreakRows,
      widths: columns.map((column) => column.width),
      body: [header, ...body],
    },
    layout: ruledLayout,
  };
}

/** Labelled values, one pair a row. */
export function buildFactTable(facts: readonly [label: string, value: Content][], labelWidth: number = 150): Content {
  return {
    table: {
      widths: [labelWidth, '*'],
      body: facts.map(([label, value]) => [{ text: label, color: colors.secondary }, buildCell(value)]),
    },
    layout: ruledLayout,
  };
}
