import type { RecordTables } from '@/stores/recordStore';
import type { Change } from '@soleboard/core/records/protocol';
import { collections, type Collection } from '@soleboard/core/records/registry';
import { chunk, groupBy, zipObject } from 'lodash-es';
import { createId } from '../ids';
import type { AccountStorage } from './AccountStorage';
import { decodeSegment, encodeSegment, type StoredSegment } from './segmentEncoding';
import { updateSegments, type Segment } from './segments';

const SEGMENT_NAMESPACE = 'segments/';
/** Each read has a fixed cost, and holds all of its text in memory at once. */
const SEGMENTS_PER_READ = 20;

interface StoredCollection {
  segments: Segment[];
  /** An id for each segment, replaced when it is written. A tab reads again the segments that another tab wrote. */
  versions: string[];
}

function getSegmentKey(collection: Collection, index: number): string {
  return `${SEGMENT_NAMESPACE}${collection}/${index}`;
}

function getVersionsKey(collection: Collection): string {
  return `${SEGMENT_NAMESPACE}${collection}/versions`;
}

/** Stores records in segments. The caller must hold a lock that excludes other calls and other tabs. */
export class RecordStorage {
  private readonly knownCollections = new Map<Collection, StoredCollection>();

  constructor(private readonly storage: AccountStorage) {}

  async readTables(): Promise<RecordTables> {
    const tables = await Promise.all(collections.map((collection) => this.readTable(collection)));
    return zipObject(collections, tables) as unknown as RecordTables;
  }

  /** Stores `changes` and `otherEntries` in one atomic write. */
  async writeChanges(changes: Change[], otherEntries: Record<string, unknown> = {}): Promise<void> {
    const entries = { ...otherEntries };
    for (const collectionChanges of Object.values(groupBy(changes, 'collection'))) {
      const [{ collection }] = collectionChanges;
      const previous = await this.readCollection(collection);
      const segments = updateSegments(previous.segments, collectionChanges);
      const versions = [...previous.versions];
      for (const [index, segment] of segments.entries()) {
        if (segment === previous.segments[index]) continue;
        versions[index] = createId();
        entries[getSegmentKey(collection, index)] = encodeSegment(segment);
        entries[getVersionsKey(collection)] = versions;
      }
      // If the write fails, the stored versions differ from these, so the next call reads those segments again.
      this.knownCollections.set(collection, { segments, versions });
    }
    await this.storage.write(entries);
  }

  removeRecords(): Promise<void> {
    this.knownCollections.clear();
    return this.storage.removeAll(SEGMENT_NAMESPACE);
  }

  private async readTable(collection: Collection): Promise<Map<string, object>> {
    const table = new Map<string, object>();
    const { segments } = await this.readCollection(collection);
    for (const segment of segments) for (const record of segment) table.set(record.id, record);
    return table;
  }

  /** Reads only the segments whose stored version is not already in memory. */
  private async readCollection(collection: Collection): Promise<StoredCollection> {
    const known = this.knownCollections.get(collection);
    const versions = (await this.storage.read<string[]>(getVersionsKey(collection))) ?? [];
    const segments = known?.segments.slice(0, versions.length) ?? [];
    const readSegments = async (indexes: number[]): Promise<void> => {
      const keys = indexes.map((index) => getSegmentKey(collection, index));
      const values = await this.storage.readMany<StoredSegment>(keys);
      indexes.forEach((index, position) => (segments[index] = decodeSegment(values[position] ?? [])));
    };
    const staleIndexes = [...versions.keys()].filter((index) => known?.versions[index] !== versions[index]);
    await Promise.all(chunk(staleIndexes, SEGMENTS_PER_READ).map(readSegments));
    const stored = { versions, segments };
    this.knownCollections.set(collection, stored);
    return stored;
  }
}
