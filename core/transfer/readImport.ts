import { countBy, maxBy, truncate } from 'lodash-es';
import { getDefinition, type InputOf } from '../records/registry';
import { ImportError, normalizeKeyword, readCsvTable, type CsvRow, type CsvTable } from './csvTable';
import type { ImportCollection, RowCells } from './importer';
import { importers } from './importers';

export type ImportRow<Name extends ImportCollection> =
  { rowNumber: number; input: InputOf<Name> } | { rowNumber: number; label: string; error: string };

export interface ImportFile<Name extends ImportCollection> {
  rows: ImportRow<Name>[];
  /** Headings of the columns that hold data but are not imported. */
  unusedHeadings: string[];
}

const QUOTED_VALUE_LENGTH = 60;
const TOTAL_PATTERN = /^(grand |sub ?)?totals?:?$/i;
/** The replacement character, or UTF-8 that an earlier program decoded as Windows-1252. */
const GARBLED_TEXT_PATTERN = /\ufffd|[ÂÃ][\u00a1-\u00bf]|â€/;

/** "Price (£, ex VAT)" is the same column as "Price". */
function normalizeHeading(heading: string): string {
  return normalizeKeyword(heading).replace(/(gbp|(ex|exc|excl|excluding|before)vat)+$/, '');
}

function assertColumns(collection: ImportCollection, header: readonly string[]): void {
  const { headings, requiredColumns } = importers[collection];
  const keys = header.map(normalizeHeading);
  const missingColumn = requiredColumns.find((column) => !column.headings.some((heading) => keys.includes(heading)));
  if (missingColumn) throw new ImportError(missingColumn.message);
  const repeatedIndex = keys.findIndex((key, index) => headings.includes(key) && keys.indexOf(key) < index);
  if (repeatedIndex >= 0) {
    throw new ImportError(`Two columns are headed “${header[repeatedIndex]}”. Rename or remove one.`);
  }
}

/** Returns the rows of a report's footer: lone cells that end the file, after a blank row. */
function listFooterRows({ header, rows }: CsvTable): CsvRow[] {
  if (header.filter(Boolean).length === 1) return [];
  let startIndex = rows.length;
  while (startIndex > 0 && rows[startIndex - 1].cells.filter(Boolean).length === 1) startIndex -= 1;
  const footerIndex = rows.findIndex(
    (row, index) => index > 0 && index >= startIndex && row.rowNumber > rows[index - 1].rowNumber + 1,
  );
  return footerIndex < 0 ? [] : rows.slice(footerIndex);
}

/** Returns a function that throws an `ImportError` for a row that is not a well-formed record of `table`. */
function createRowValidator(table: CsvTable): (row: CsvRow) => void {
  const footerRows = listFooterRows(table);
  const rowCountsByLength = countBy(table.rows, ({ cells }) => cells.length);
  const usualLength = Number(maxBy(Object.keys(rowCountsByLength), (length) => rowCountsByLength[length]));
  return (row) => {
    const { cells } = row;
    const firstText = cells.find(Boolean) ?? '';
    if (footerRows.includes(row)) {
      throw new ImportError('This looks like a note. If it is not, remove the blank row above it.');
    }
    if (TOTAL_PATTERN.test(firstText) || firstText.startsWith('# ')) {
      throw new ImportError('This looks like a total or a note.');
    }
    if (cells.slice(table.header.length).some(Boolean) || cells.length > Math.max(table.header.length, usualLength)) {
      throw new ImportError(
        'This row has more cells than there are headings. Put quotation marks round any value with a comma in it.',
      );
    }
  };
}

function parseRow<Name extends ImportCollection>(collection: Name, cells: RowCells, delimiter: string): InputOf<Name> {
  if (GARBLED_TEXT_PATTERN.test(Object.values(cells).join())) {
    throw new ImportError('Some letters in this row were garbled when the file was saved. Type them again.');
  }
  const values: Record<string, unknown> = importers[collection].readRow(cells, delimiter);
  const result = getDefinition(collection).input.safeParse(values);
  if (result.success) return result.data as InputOf<Name>;
  const messages = result.error.issues.map(({ path, message }) => {
    const value = values[String(path[0])];
    return value && typeof value === 'string'
      ? `“${truncate(value, { length: QUOTED_VALUE_LENGTH })}”: ${message}`
      : message;
  });
  throw new ImportError(messages.join(' '));
}

/** Reads a CSV file. A problem with one row is reported on it; a problem with the file throws an `ImportError`. */
export function readImport<Name extends ImportCollection>(collection: Name, bytes: Uint8Array): ImportFile<Name> {
  const { headings, requiredColumns, maxRowCount } = importers[collection];
  const isKnownHeading = (heading: string): boolean => headings.includes(normalizeHeading(heading));
  const table = readCsvTable(bytes, isKnownHeading, maxRowCount);
  if (!table) throw new ImportError(requiredColumns[0].message);
  assertColumns(collection, table.header);
  if (table.rows.length === 0) throw new ImportError('This file has headings but no rows under them.');

  const columns = table.header.map((heading, index) => ({ heading, index, key: normalizeHeading(heading) }));
  const knownColumns = columns.filter(({ heading }) => isKnownHeading(heading));
  const validateRow = createRowValidator(table);
  const rows = table.rows.map((row): ImportRow<Name> => {
    const { rowNumber, cells } = row;
    try {
      validateRow(row);
      const rowCells = Object.fromEntries(knownColumns.map(({ key, index }) => [key, cells[index] ?? '']));
      return { rowNumber, input: parseRow(collection, rowCells, table.delimiter) };
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      return { rowNumber, label: cells.find(Boolean) ?? '', error: error.message };
    }
  });
  const unusedHeadings = columns
    .filter((column) => !knownColumns.includes(column) && table.rows.some(({ cells }) => cells[column.index]))
    .map(({ heading, index }) => heading || `Column ${index + 1}`);
  return { rows, unusedHeadings };
}
