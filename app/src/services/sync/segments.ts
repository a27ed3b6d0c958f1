/** Packs a collection's records into a few large storage values, which load far faster than one value per record. */
import type { BaseFields } from '@soleboard/core/records/definition';
import type { Change } from '@soleboard/core/records/protocol';
import { minBy } from 'lodash-es';

/** The records that share one storage value. */
export type Segment = readonly BaseFields[];

/** In characters of the records' JSON, before encoding. A longer record has a segment to itself. */
export const MAX_SEGMENT_LENGTH = 250_000;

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
  const packed = packRecords(records.values());
  const refilled = segments.map((segment) => {
    if (repacked.has(segment)) return packed.shift() ?? [];
    return segment.length === 0 ? (packed.shift() ?? segment) : segment;
  });
  return [...refilled, ...packed];
}
