import { parsePostcode } from '@soleboard/core/rules/identifiers';
import { parse } from 'csv-parse';
import { sql } from 'drizzle-orm';
import { pipeline, type Readable } from 'node:stream';
import { noop } from 'lodash-es';
import type { Database, Executor } from '../../database/connection';
import { postcodeLocations } from './tables';

type Row = typeof postcodeLocations.$inferInsert;

const REQUIRED_COLUMNS = ['pcds', 'lat', 'long'];
const BATCH_ROW_COUNT = 5000;
/** The directory gives this latitude to a postcode that has no grid reference. */
const UNLOCATED_LATITUDE = 99.999999;

function readHeader(header: string[]): string[] {
  const names = header.map((name) => name.toLowerCase());
  const missing = REQUIRED_COLUMNS.filter((name) => !names.includes(name));
  if (missing.length > 0) {
    throw new Error(
      `The first row has no ${missing.join(', ')} column. Use the ONS Postcode Directory CSV as downloaded.`,
    );
  }
  return names;
}

/** Returns null for a row that is skipped. Northern Ireland's (BT) rows need a separate licence for commercial use. */
function readRow(record: Record<string, string>, lineNumber: number): Row | null {
  const postcode = parsePostcode(record.pcds);
  const [lat, lng] = [record.lat, record.long].map((text) => (text === '' ? NaN : Number(text)));
  if (!postcode || postcode.startsWith('BT') || lat === UNLOCATED_LATITUDE) return null;
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new Error(`Line ${lineNumber}: lat "${record.lat}" and long "${record.long}" are not coordinates.`);
  }
  return { postcode, lat, lng };
}

async function upsertRows(executor: Executor, rows: Map<string, Row>): Promise<void> {
  if (rows.size === 0) return;
  await executor
    .insert(postcodeLocations)
    .values([...rows.values()])
    .onConflictDoUpdate({
      target: postcodeLocations.postcode,
      set: { lat: sql`excluded.lat`, lng: sql`excluded.lng` },
    });
}

/** Loads the ONS Postcode Directory in one transaction, so that a bad file changes nothing. */
export function importPostcodeDirectory(
  database: Database,
  csv: Readable,
): Promise<{ loadedCount: number; skippedCount: number }> {
  const parser = parse({
    columns: readHeader,
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    info: true,
  });
  // An error in either stream destroys `parser`, which rejects the loop below.
  pipeline(csv, parser, noop);
  return database.transaction(async (executor) => {
    const counts = { loadedCount: 0, skippedCount: 0 };
    const batch = new Map<string, Row>();
    for await (const { record, info } of parser) {
      const row = readRow(record, info.lines);
      counts[row ? 'loadedCount' : 'skippedCount'] += 1;
      if (row) batch.set(row.postcode, row);
      if (batch.size < BATCH_ROW_COUNT) continue;
      await upsertRows(executor, batch);
      batch.clear();
    }
    await upsertRows(executor, batch);
    return counts;
  });
}
