import type { InputOf } from '../records/registry';
import { DuplicateIndex } from './duplicates';
import type { ImportCollection } from './importer';
import { importers } from './importers';
import type { ImportRow } from './readImport';

export type RowOutcome = 'add' | 'update' | 'duplicate' | 'error';

export interface PreviewRow {
  rowNumber: number;
  outcome: RowOutcome;
  name: string;
  detail: string;
  /** Present if `outcome` is `add` or `update`. */
  input?: object;
}

/** Says what importing each of `rows` would do, given the company's `existingRecords`. */
export function previewImport<Name extends ImportCollection>(
  collection: Name,
  rows: readonly ImportRow<Name>[],
  existingRecords: readonly InputOf<Name>[],
): PreviewRow[] {
  const importer = importers[collection];
  const earlierRows = new DuplicateIndex<Name, InputOf<Name> & { rowNumber: number }>(importer);
  const storedRecords = new DuplicateIndex(importer, existingRecords);

  return rows.map((row): PreviewRow => {
    const { rowNumber } = row;
    if ('error' in row) return { rowNumber, outcome: 'error', name: row.label, detail: row.error };
    const { input } = row;
    const identity = { rowNumber, name: input.name };
    const earlier = earlierRows.find(input);
    if (earlier?.changes) {
      return { ...identity, outcome: 'error', detail: `Row ${earlier.record.rowNumber} gives this a different price.` };
    }
    if (earlier) return { ...identity, outcome: 'duplicate', detail: `Same as row ${earlier.record.rowNumber}` };
    earlierRows.add({ ...input, rowNumber });

    const stored = storedRecords.find(input);
    const detail = importer.describeInput(input);
    if (!stored) return { ...identity, outcome: 'add', detail, input };
    if (!stored.changes) return { ...identity, outcome: 'duplicate', detail: 'Already in Soleboard' };
    const updatedDetail = importer.describeInput({ ...stored.record, ...stored.changes });
    return {
      ...identity,
      outcome: 'update',
      detail: `${updatedDetail} (was ${importer.describeInput(stored.record)})`,
      input,
    };
  });
}
