import { maxBy, uniq } from 'lodash-es';
import Papa from 'papaparse';
import { groupThousands } from '../rules/money';

/** A problem with an imported file or one of its rows. `message` is shown to the user. */
export class ImportError extends Error {}

export interface CsvRow {
  /** One-based, as a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  delimiter: string;
  header: string[];
  /** The rows below the header that are neither blank nor a repeat of it. */
  rows: CsvRow[];
}

export const MAX_IMPORT_MEGABYTES = 5;
const DELIMITERS = [',', ';', '\t', '|'];
/** Reports put titles above the header. */
const HEADER_SEARCH_ROW_COUNT = 20;
/** Bounds the pattern matching on one cell. It exceeds every field's limit, so a cut value still fails validation. */
const MAX_CELL_LENGTH = 1000;
/** A blank cell, or one that only draws a line. */
const DECORATION_PATTERN = /^[`=_*~.\s-]*$/;
const ENCODING_MESSAGE =
  'This file is not saved as UTF-8 text, so it cannot be read. Open it in Excel, choose Save As, and pick “CSV UTF-8”.';

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
    throw new ImportError(`This file is over ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`);
  }
}

/** Reduces a heading or keyword to lower-case letters and digits. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(ENCODING_MESSAGE);
  }
}

/** Removes invisible characters, placeholders for a blank, and the wrappers that keep a spreadsheet cell as text. */
function normalizeCell(cell: string): string {
  return cell
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d=+\-@])/, '')
    .replace(/^(#?n\/a|null|none|[-–—]+)$/i, '');
}

/** Picks the delimiter and row that give the most known headings. */
function findHeader(
  text: string,
  isKnownHeading: (heading: string) => boolean,
): { delimiter: string; rowIndex: number } | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      matchCount: uniq(cells.filter(isKnownHeading)).length,
    })),
  );
  return maxBy(
    candidates.filter(({ matchCount }) => matchCount > 0),
    'matchCount',
  );
}

/** Returns null if no row has a known heading. Throws an `ImportError` for a file that cannot be read. */
export function readCsvTable(
  bytes: Uint8Array,
  isKnownHeading: (heading: string) => boolean,
  maxRowCount: number,
): CsvTable | null {
  assertImportSize(bytes.length);
  const text = decodeText(bytes).replace(/\r+\n?/g, '\n');
  if (text.includes('\0')) throw new ImportError(ENCODING_MESSAGE);
  if (text.trim() === '') throw new ImportError('This file is empty.');
  const headerPosition = findHeader(text, isKnownHeading);
  if (!headerPosition) return null;

  const { delimiter, rowIndex } = headerPosition;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors.length > 0) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new ImportError(`Row ${rowNumber} has a stray quotation mark ("), so the rows after it cannot be read.`);
  }
  const header = data[rowIndex].map(normalizeCell);
  const filledRows = data.flatMap((cells, index) =>
    index > rowIndex && cells.some((cell) => cell.trim()) ? [{ rowNumber: index + 1, cells }] : [],
  );
  if (filledRows.length > maxRowCount) {
    throw new ImportError(
      `This file has ${groupThousands(filledRows.length)} rows and the limit is ${groupThousands(maxRowCount)}. Split it and import each part.`,
    );
  }
  const rows = filledRows
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(normalizeCell) }))
    .filter(({ cells }) => cells.some((cell, index) => !DECORATION_PATTERN.test(cell) && cell !== header[index]));
  return { delimiter, header, rows };
}
