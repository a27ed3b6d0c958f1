import { deburr } from 'lodash-es';
import type { InputOf } from '../records/registry';
import { buildSearchText } from '../rules/search';

export const IMPORT_COLLECTIONS = ['clients', 'prices'] as const;
export type ImportCollection = (typeof IMPORT_COLLECTIONS)[number];

/** Rows in one `POST /imports/<collection>`. It keeps the body under the JSON limit and the company's lock short. */
export const IMPORT_BATCH_SIZE = 200;

export interface ImportResult {
  addedCount: number;
  updatedCount: number;
}

/** One row's text by normalised heading. A column that the file lacks is undefined. */
export type RowCells = Partial<Record<string, string>>;

export interface Importer<Name extends ImportCollection> {
  maxRowCount: number;
  /** Every normalised heading that `readRow` uses. */
  headings: readonly string[];
  /** The file needs one of each entry's `headings`. */
  requiredColumns: readonly { headings: readonly string[]; message: string }[];
  /** Returns values for the collection's schema to validate, or throws an `ImportError`. */
  readRow(cells: RowCells, delimiter: string): Partial<InputOf<Name>>;
  /** Compares two records that have the same `getNameKey`. */
  isSameRecord(first: InputOf<Name>, second: InputOf<Name>): boolean;
  /** Returns the fields of `existing` that importing `input` overwrites. */
  getChanges(input: InputOf<Name>, existing: InputOf<Name>): Partial<InputOf<Name>>;
  describeInput(input: InputOf<Name>): string;
}

/** Returns the first cell under `headings` that is not blank. */
export function findCellText(cells: RowCells, headings: readonly string[]): string {
  return headings.map((heading) => cells[heading]).find(Boolean) ?? '';
}

export function getNameKey(name: string): string {
  return buildSearchText([
    deburr(name)
      .replace(/&/g, 'and')
      .replace(/\blimited\b/i, 'ltd'),
  ]);
}
