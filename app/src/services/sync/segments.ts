/** Packs a collection's records into a few large storage values, which load far faster than one value per record. */
import type { BaseFields } from '@soleboard/core/records/definition';
import type { Change } from '@soleboard/core/records/protocol';
import { minBy, partition } from 'lodash-es';

/** The records that share one storage value. */
export type Segment = readonly BaseFields[];

/** In characters of the records' JSON, before encoding. A longer record has a segment to itself. */
export const MAX_SEGMENT_LENGTH = 250_000;
/** How many segments one call of `regroupSegments` repacks. */
const REGROUPED_SEGMENT_COUNTS = { min: 3, max: 10 };

export function createTable(segments: readonly Segment[]): Map<string, BaseFields> {
  const table = new Map<string, BaseFields>();
  for (const segment of segments) for (const record of segment) table.set(record.id, record);
  return table;
}

function packRecords(records: Iterable<BaseFields>): Segment[] {
  const segments: BaseFields[][] = [];
  let freeLength = 0;
  for (const record of records) {
    const { length } = JSON.stringify(record);
    if (length > freeLength) {
      segments.push([]);
      freeLength = MAX_SEGMENT_LENGTH;
    }
    segments[segments.length - 1].push(record);
    freeLength -= length;
  }
  return segments;
}

/** Packs `records` into the positions of the `replaced` segments and of empty ones, and then at the end. */
function replaceSegments(
  segments: readonly Segment[],
  replaced: ReadonlySet<Segment>,
  records: Iterable<BaseFields>,
): Segment[] {
  const packed = packRecords(records);
  const refilled = segments.map((segment) => {
    if (replaced.has(segment)) return packed.shift() ?? [];
    return segment.length === 0 ? (packed.shift() ?? segment) : segment;
  });
  return [...refilled, ...packed];
}

/**
 * Returns `segments` with `changes` applied. The segments that hold a changed record are repacked together with the
 * smallest one, which fills gaps. Every other segment keeps its index and identity, so it need not be stored again.
 */
export function updateSegments(segments: readonly Segment[], changes: readonly Change[]): Segment[] {
  const changedIds = new Set(changes.map(({ id }) => id));
  const repacked = new Set(segments.filter((segment) => segment.some(({ id }) => changedIds.has(id))));
  const smallest = minBy(
    segments.filter((segment) => segment.length > 0),
    'length',
  );
  if (smallest && changes.some(({ record }) => record)) repacked.add(smallest);

  const records = new Map([...repacked].flat().map((record) => [record.id, record]));
  for (const { id, record } of changes) {
    if (record) records.set(id, record);
    else records.delete(id);
  }
  return replaceSegments(segments, repacked, records.values());
}

/**
 * Returns `segments` with some of those that mix current and other records repacked, so that at most one of them is
 * still mixed. Returns null if too few are mixed to be worth it.
 */
export function regroupSegments(
  segments: readonly Segment[],
  isCurrent: (record: BaseFields) => boolean,
): Segment[] | null {
  const mixed = segments.filter((segment) => segment.some(isCurrent) && !segment.every(isCurrent));
  if (mixed.length < REGROUPED_SEGMENT_COUNTS.min) return null;
  const repacked = mixed.slice(0, REGROUPED_SEGMENT_COUNTS.max);
  return replaceSegments(segments, new Set(repacked), partition(repacked.flat(), isCurrent).flat());
}
