import Papa from 'papaparse';

/** A string is always text. Pass an amount as `{ pence }` so that it stays a number with two decimals. */
export type CsvCell = string | number | { pence: number } | null;

const CSV_CONTENT_TYPE = 'text/csv';

/** Without it, Excel decodes the file with the system code page. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function formatCell(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'object') return (cell.pence / 100).toFixed(2);
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
}

/** Formats one or more rows, for appending to the result of `buildCsv`. */
export function formatCsvRows(rows: readonly (readonly CsvCell[])[]): string {
  return `${Papa.unparse(rows.map((row) => row.map(formatCell)))}\r\n`;
}

/** Returns CSV text for Excel. A string that a spreadsheet would evaluate as a formula gets a leading apostrophe. */
export function buildCsv(header: readonly string[], rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([header, ...rows]);
}

/** Encodes the result of `buildCsv` as a UTF-8 file for the device's share service. */
export function createCsvFile(
  filename: string,
  csv: string,
): { filename: string; contentType: string; bytes: Uint8Array } {
  return { filename, contentType: CSV_CONTENT_TYPE, bytes: new TextEncoder().encode(csv) };
}
