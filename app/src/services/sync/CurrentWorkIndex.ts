import type { RecordTables } from '@/stores/recordStore';
import { createCurrentWorkFilter, type RecordLister } from '@soleboard/core/jobs/currentWork';
import type { BaseFields } from '@soleboard/core/records/definition';
import { collections, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import { flatten, isEqual, range, sumBy } from 'lodash-es';
import type { AccountStorage } from './AccountStorage';
import { readEachCollection, SEGMENT_NAMESPACE, type RecordStorage } from './RecordStorage';
import { createTable } from './segments';

const INDEX_KEY = `${SEGMENT_NAMESPACE}currentWork`;
/** With less history than this, opening in two steps would be slower than opening in one. */
export const MIN_HISTORY_SEGMENT_COUNT = 40;

interface IndexEntry {
  /** The segment versions that the entry describes. */
  versions: string[];
  /** For each segment, the indexes of its records that are current work. */
  recordIndexes: number[][];
}

type StoredIndex = Partial<Record<Collection, IndexEntry>>;

/** Locates the current work in the stored segments, so that it can be read first. Needs the lock of `RecordStorage`. */
export class CurrentWorkIndex {
  constructor(
    private readonly storage: AccountStorage,
    private readonly recordStorage: RecordStorage,
  ) {}

  /** Also regroups the segments if the current work is scattered among them. */
  async rebuild(today: CalendarDate): Promise<void> {
    if (this.recordStorage.countKnownSegments() < MIN_HISTORY_SEGMENT_COUNT) return;
    const stored = await readEachCollection((collection) => this.recordStorage.readCollection(collection));
    const listRecords: RecordLister = (name) => flatten(stored[name].segments) as RecordOf<typeof name>[];
    const isCurrentWork = createCurrentWorkFilter(listRecords, today);

    const index: StoredIndex = {};
    let historySegmentCount = 0;
    for (const collection of collections) {
      const isCurrent = (record: BaseFields): boolean => isCurrentWork(collection, record);
      const { segments, versions } = await this.recordStorage.regroupCollection(
        collection,
        stored[collection],
        isCurrent,
      );
      const recordIndexes = segments.map((segment) =>
        range(segment.length).filter((recordIndex) => isCurrent(segment[recordIndex])),
      );
      index[collection] = { versions, recordIndexes };
      historySegmentCount += sumBy(recordIndexes, ({ length }) => (length === 0 ? 1 : 0));
    }
    if (historySegmentCount >= MIN_HISTORY_SEGMENT_COUNT) await this.storage.write({ [INDEX_KEY]: index });
  }

  /** Returns null if there is no index, or if any segment has been written since it was built. */
  async readTables(): Promise<RecordTables | null> {
    const index = await this.storage.read<StoredIndex>(INDEX_KEY);
    if (!index) return null;
    const versions = await readEachCollection((collection) => this.recordStorage.readVersions(collection));
    if (!collections.every((collection) => isEqual(index[collection]?.versions, versions[collection]))) return null;

    const tables = await readEachCollection(async (collection) => {
      const recordIndexes = index[collection]?.recordIndexes ?? [];
      const segmentIndexes = range(recordIndexes.length).filter(
        (segmentIndex) => recordIndexes[segmentIndex].length > 0,
      );
      const segments = await this.recordStorage.readSegments(collection, versions[collection], segmentIndexes);
      return createTable(
        segments.map((segment, position) =>
          recordIndexes[segmentIndexes[position]].map((recordIndex) => segment[recordIndex]),
        ),
      );
    });
    return tables as unknown as RecordTables;
  }
}
