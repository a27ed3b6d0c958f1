import { colors } from '@soleboard/core/brand/tokens';
import type { Line } from '@soleboard/core/records/lines';
import { formatQuantity } from '@soleboard/core/rules/lineText';
import { formatPence } from '@soleboard/core/rules/money';
import { calculateTotals, type PricedDocument } from '@soleboard/core/rules/totals';
import { listTotalRows, type TotalRow } from '@soleboard/core/rules/totalRows';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { pointSizes } from './page';
import { buildTable, type TableColumn } from './tables';

export function buildTotalRows(rows: readonly TotalRow[]): Content {
  const body = rows.map(({ label, pence, isEmphasised }): TableCell[] => {
    const style = isEmphasised ? { bold: true, fontSize: pointSizes.heading } : { color: colors.secondary };
    return [
      { text: label, alignment: 'right', ...style },
      { text: formatPence(pence), alignment: 'right', ...style, color: colors.ink },
    ];
  });
  return { unbreakable: true, table: { widths: ['*', 100], body }, layout: 'noBorders', margin: [0, 8, 6, 0] };
}

/** The lines and totals of a quote or an invoice. VAT is hidden unless `showsVat`. */
export function buildPricedLines(document: PricedDocument & { lines: readonly Line[] }, showsVat: boolean): Content[] {
  const totals = calculateTotals(document);
  const lines: readonly Line[] = document.lines;
  const vatColumns: TableColumn[] = showsVat ? [{ title: 'VAT', width: 30, alignment: 'right' }] : [];
  const figureColumns: TableColumn[] = [
    { title: 'Quantity', width: 62, alignment: 'right' },
    { title: 'Price', width: 68, alignment: 'right' },
    ...vatColumns,
    { title: 'Amount', width: 82, alignment: 'right' },
  ];
  const table = buildTable(
    [{ title: 'Description', width: '*' }, ...figureColumns],
    lines.map((line, index) => [
      line.isMaterials ? [line.desc, { text: 'Materials', style: 'muted' }] : line.desc,
      formatQuantity(line),
      formatPence(line.unitPence),
      ...(showsVat ? [`${line.vatRate ?? document.vatRate}%`] : []),
      { text: formatPence(totals.linePence[index]), bold: true },
    ]),
  );
  return [table, buildTotalRows(listTotalRows(document, showsVat))];
}
