import { collections, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

/** Each collection's records by id. A map is replaced when it changes and never mutated. */
export type RecordTables = { [Name in Collection]: ReadonlyMap<string, RecordOf<Name>> };

export function createEmptyTables(): RecordTables {
  return Object.fromEntries(collections.map((collection) => [collection, new Map()])) as unknown as RecordTables;
}

export function createRecordStore(): UseBoundStore<StoreApi<RecordTables>> {
  return create<RecordTables>(createEmptyTables);
}

/** The server's records with the queued writes applied over them. */
export const useRecordStore = createRecordStore();
