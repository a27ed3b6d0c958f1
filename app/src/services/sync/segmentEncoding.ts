/** Stores a segment by column, so that each field name and each repeated value is written and parsed once. */
import type { BaseFields } from '@soleboard/core/records/definition';
import { get, isObject, times } from 'lodash-es';
import type { Segment } from './segments';

interface Column {
  distinctValues: unknown[];
  /** For each record, an index into `distinctValues`, or `ABSENT_INDEX` if it lacks the field. */
  valueIndexes: number[];
}

interface ColumnarSegment {
  recordCount: number;
  /** The fields that every record has. One that varies is null here and has an entry in `columns`. */
  template: Record<string, unknown>;
  columns: Record<string, Column>;
}

/** Device format 1 stored the plain array, which stays until its segment is next written. */
export type StoredSegment = ColumnarSegment | Segment;

const ABSENT_INDEX = -1;

function encodeColumn(values: readonly unknown[]): Column {
  const distinctValues: unknown[] = [];
  // Objects are compared by their JSON. They have their own map, so that none matches a string of the same text.
  const objectIndexes = new Map<unknown, number>();
  const primitiveIndexes = new Map<unknown, number>();
  const valueIndexes = values.map((value) => {
    if (value === undefined) return ABSENT_INDEX;
    const indexes = isObject(value) ? objectIndexes : primitiveIndexes;
    const key = isObject(value) ? JSON.stringify(value) : value;
    let index = indexes.get(key);
    if (index === undefined) {
      index = distinctValues.length;
      indexes.set(key, index);
      distinctValues.push(value);
    }
    return index;
  });
  return { distinctValues, valueIndexes };
}

export function encodeSegment(segment: Segment): ColumnarSegment {
  const encoded: ColumnarSegment = { recordCount: segment.length, template: {}, columns: {} };
  for (const field of new Set(segment.flatMap(Object.keys))) {
    const column = encodeColumn(segment.map((record) => get(record, [field])));
    const isInEveryRecord = !column.valueIndexes.includes(ABSENT_INDEX);
    const isConstant = isInEveryRecord && column.distinctValues.length === 1;
    if (isInEveryRecord) encoded.template[field] = isConstant ? column.distinctValues[0] : null;
    if (!isConstant) encoded.columns[field] = column;
  }
  return encoded;
}

/** The records share their repeated values, which is safe because records are never mutated. */
export function decodeSegment(stored: StoredSegment): Segment {
  if (!('columns' in stored)) return stored;
  const records = times(stored.recordCount, () => ({ ...stored.template }));
  for (const [field, { distinctValues, valueIndexes }] of Object.entries(stored.columns)) {
    valueIndexes.forEach((valueIndex, recordIndex) => {
      if (valueIndex !== ABSENT_INDEX) records[recordIndex][field] = distinctValues[valueIndex];
    });
  }
  return records as unknown as BaseFields[];
}
