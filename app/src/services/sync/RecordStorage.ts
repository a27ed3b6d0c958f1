import type { RecordTables } from '@/stores/recordStore';
import type { BaseFields } from '@soleboard/core/records/definition';
import type { Change } from '@soleboard/core/records/protocol';
import { collections, type Collection } from '@soleboard/core/records/registry';
import { chunk, groupBy, isEqual, sumBy, zipObject } from 'lodash-es';
import { createId } from '../ids';
import type { AccountStorage } from './AccountStorage';
import { decodeSegment, encodeSegment, type StoredSegment } from './segmentEncoding';
import { createTable, regroupSegments, updateSegments, type Segment } from './segments';

export const SEGMENT_NAMESPACE = 'segments/';
/** Each read has a fixed cost, and holds all of its text in memory at once. */
const SEGMENTS_PER_READ = 20;

export interface StoredCollection {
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

/** Calls `read` for every collection at once. */
export async function readEachCollection<Value>(
  read: (collection: Collection) => Promise<Value>,
): Promise<Record<Collection, Value>> {
  return zipObject(collections, await Promise.all(collections.map(read))) as Record<Collection, Value>;
}

/** Stores records in segments. The caller must hold a lock that excludes other calls and other tabs. */
export class RecordStorage {
  /** Each collection's decoded segments, by version. */
  private readonly knownSegments = new Map<Collection, Map<string, Segment>>();

  constructor(private readonly storage: AccountStorage) {}

  countKnownSegments(): number {
    return sumBy([...this.knownSegments.values()], 'size');
  }

  async readTables(): Promise<RecordTables> {
    const tables = await readEachCollection(async (name) => createTable((await this.readCollection(name)).segments));
    return tables as unknown as RecordTables;
  }

  async readVersions(collection: Collection): Promise<string[]> {
    return (await this.storage.read<string[]>(getVersionsKey(collection))) ?? [];
  }

  async readCollection(collection: Collection): Promise<StoredCollection> {
    const versions = await this.readVersions(collection);
    return { versions, segments: await this.readSegments(collection, versions, [...versions.keys()]) };
  }

  /** Returns the segments at `indexes`, and forgets the others. It reads only those that are not already in memory. */
  async readSegments(collection: Collection, versions: readonly string[], indexes: number[]): Promise<Segment[]> {
    const known = new Map(this.knownSegments.get(collection));
    const readBatch = async (batch: number[]): Promise<void> => {
      const values = await this.storage.readMany<StoredSegment>(batch.map((index) => getSegmentKey(collection, index)));
      batch.forEach((index, position) => known.set(versions[index], decodeSegment(values[position] ?? [])));
    };
    const unknownIndexes = indexes.filter((index) => !known.has(versions[index]));
    await Promise.all(chunk(unknownIndexes, SEGMENTS_PER_READ).map(readBatch));
    const readVersions = indexes.map((index) => versions[index]);
    const segments = readVersions.map((version) => known.get(version) ?? []);
    this.rememberSegments(collection, { versions: readVersions, segments });
    return segments;
  }

  /** Stores `changes` and `otherEntries` in one atomic write. */
  async writeChanges(changes: Change[], otherEntries: Record<string, unknown> = {}): Promise<void> {
    const entries = { ...otherEntries };
    for (const collectionChanges of Object.values(groupBy(changes, 'collection'))) {
      const [{ collection }] = collectionChanges;
      const previous = await this.readCollection(collection);
      Object.assign(
        entries,
        this.stageSegments(collection, previous, updateSegments(previous.segments, collectionChanges)),
      );
    }
    await this.storage.write(entries);
  }

  /** Moves the records that match `isCurrent` into segments of their own, in small atomic writes. Returns the result. */
  async regroupCollection(
    collection: Collection,
    previous: StoredCollection,
    isCurrent: (record: BaseFields) => boolean,
  ): Promise<StoredCollection> {
    const segments = regroupSegments(previous.segments, isCurrent);
    // A tab that was suspended between writes may have lost its lock to one that has written since.
    if (!segments || !isEqual(await this.readVersions(collection), previous.versions)) return previous;
    await this.storage.write(this.stageSegments(collection, previous, segments));
    return this.regroupCollection(collection, await this.readCollection(collection), isCurrent);
  }

  removeRecords(): Promise<void> {
    this.knownSegments.clear();
    return this.storage.removeAll(SEGMENT_NAMESPACE);
  }

  /** Returns the storage entries that turn `previous` into `segments`. */
  private stageSegments(
    collection: Collection,
    previous: StoredCollection,
    segments: Segment[],
  ): Record<string, unknown> {
    const entries: Record<string, unknown> = {};
    const versions = [...previous.versions];
    for (const [index, segment] of segments.entries()) {
      if (segment === previous.segments[index]) continue;
      versions[index] = createId();
      entries[getSegmentKey(collection, index)] = encodeSegment(segment);
      entries[getVersionsKey(collection)] = versions;
    }
    // If the write fails, the stored versions differ from these, so the next call reads those segments again.
    this.rememberSegments(collection, { segments, versions });
    return entries;
  }

  private rememberSegments(collection: Collection, { segments, versions }: StoredCollection): void {
    this.knownSegments.set(collection, new Map(versions.map((version, index) => [version, segments[index]])));
  }
}
