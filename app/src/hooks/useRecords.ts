import { useRecordStore } from '@/stores/recordStore';
import type { Collection, RecordOf } from '@soleboard/core/records/registry';
import { useCallback } from 'react';

type Table<Name extends Collection> = ReadonlyMap<string, RecordOf<Name>>;
export type RecordIndex<Name extends Collection> = ReadonlyMap<unknown, readonly RecordOf<Name>[]>;

// Keyed by table identity, so each list and index is computed once per change however many components read it.
const sortedLists = new WeakMap<object, unknown>();
const fieldIndexes = new WeakMap<object, Map<PropertyKey, unknown>>();
const NO_RECORDS: readonly never[] = [];

function getSortedList<Name extends Collection>(table: Table<Name>): readonly RecordOf<Name>[] {
  if (!sortedLists.has(table)) {
    sortedLists.set(
      table,
      [...table.values()].sort(
        (first, second) => Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt),
      ),
    );
  }
  return sortedLists.get(table) as RecordOf<Name>[];
}

function getFieldIndex<Name extends Collection>(table: Table<Name>, field: keyof RecordOf<Name>): RecordIndex<Name> {
  const indexes = fieldIndexes.get(table) ?? new Map<PropertyKey, unknown>();
  fieldIndexes.set(table, indexes);
  if (!indexes.has(field)) {
    const index = new Map<unknown, RecordOf<Name>[]>();
    for (const record of getSortedList(table)) {
      const group = index.get(record[field]);
      if (group) group.push(record);
      else index.set(record[field], [record]);
    }
    indexes.set(field, index);
  }
  return indexes.get(field) as Map<unknown, RecordOf<Name>[]>;
}

export function useRecordMap<Name extends Collection>(collection: Name): Table<Name> {
  return useRecordStore(useCallback((tables) => tables[collection], [collection]));
}

export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useRecordStore((tables) => (id ? tables[collection].get(id) : undefined));
}

/** Returns every record of `collection`, newest first. */
export function useRecords<Name extends Collection>(collection: Name): readonly RecordOf<Name>[] {
  return getSortedList(useRecordMap(collection));
}

/** Groups the records by the value of `field`, newest first in each group. */
export function useRecordIndex<Name extends Collection>(
  collection: Name,
  field: keyof RecordOf<Name>,
): RecordIndex<Name> {
  return getFieldIndex(useRecordMap(collection), field);
}

/** Returns the records whose `field` equals `value`, newest first. */
export function useRecordsWhere<Name extends Collection>(
  collection: Name,
  field: keyof RecordOf<Name>,
  value: unknown,
): readonly RecordOf<Name>[] {
  return useRecordIndex(collection, field).get(value) ?? NO_RECORDS;
}
