import type { TabService } from '@/device/types';
import { createEmptyTables, type RecordTables } from '@/stores/recordStore';
import type { BaseFields } from '@soleboard/core/records/definition';
import type { Change } from '@soleboard/core/records/protocol';
import type { Collection } from '@soleboard/core/records/registry';
import type { Role } from '@soleboard/core/records/roles';
import type { AccountStorage } from './AccountStorage';
import { Mutex } from './Mutex';

const RECORD_NAMESPACE = 'record/';
const POSITION_KEY = 'position';

export interface FeedPosition {
  cursor: number;
  /** The server's latest commit when the last page was read. */
  commitId: string | null;
  /** The role that the cached records were filtered for. */
  role: Role | null;
  syncedAt: string | null;
}

const INITIAL_POSITION: FeedPosition = { cursor: 0, commitId: null, role: null, syncedAt: null };

function getStorageKey({ collection, id }: Change): string {
  return `${RECORD_NAMESPACE}${collection}/${id}`;
}

/** The device's copy of the server's records: one storage key per record. */
export class RecordCache {
  tables: RecordTables = createEmptyTables();
  /** The position of `tables`. The stored position differs while another tab is ahead or is downloading afresh. */
  position: FeedPosition = INITIAL_POSITION;
  private readonly mutex: Mutex;

  constructor(
    private readonly storage: AccountStorage,
    tabs?: TabService,
  ) {
    this.mutex = new Mutex('records', tabs);
  }

  load(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.position = await this.readStoredPosition();
      // An interrupted `clear` leaves records behind, and a download from cursor 0 reports no deletions.
      if (this.position.cursor === 0) return this.storage.removeAll(RECORD_NAMESPACE);
      const entries = await this.storage.readAll<BaseFields>(RECORD_NAMESPACE);
      this.updateTables(
        entries.map(([key, record]) => ({
          collection: key.slice(0, key.indexOf('/')) as Collection,
          id: record.id,
          record,
        })),
      );
    });
  }

  async readStoredPosition(): Promise<FeedPosition> {
    return (await this.storage.read<FeedPosition>(POSITION_KEY)) ?? INITIAL_POSITION;
  }

  /** Applies the page that follows `this.position`. It is stored only if it also continues the stored copy. */
  applyPage(changes: Change[], position: FeedPosition): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const stored = await this.readStoredPosition();
      const coversStoredCursor = this.position.cursor <= stored.cursor && stored.cursor <= position.cursor;
      const hasStoredRole = stored.role === null || stored.role === position.role;
      if (coversStoredCursor && hasStoredRole) await this.storeChanges(changes, { [POSITION_KEY]: position });
      this.updateTables(changes);
      this.position = position;
    });
  }

  /** Stores those of `changes` that are newer than the cached version, without moving the cursor. */
  applyFetchedRecords(changes: Change[]): Promise<void> {
    const isNewer = ({ collection, id, record }: Change): boolean =>
      (record?.syncRevision ?? 0) > (this.tables[collection].get(id)?.syncRevision ?? 0);
    return this.mutex.runExclusive(async () => {
      const newerChanges = changes.filter(isNewer);
      await this.storeChanges(newerChanges);
      this.updateTables(newerChanges);
    });
  }

  clear(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.remove([POSITION_KEY]);
      await this.storage.removeAll(RECORD_NAMESPACE);
      this.tables = createEmptyTables();
      this.position = INITIAL_POSITION;
    });
  }

  /** Stores `positionEntry` last, so that an interrupted page is read again. */
  private async storeChanges(changes: Change[], positionEntry: Record<string, FeedPosition> = {}): Promise<void> {
    const updates = changes.filter((change) => change.record).map((change) => [getStorageKey(change), change.record]);
    await this.storage.remove(changes.filter((change) => !change.record).map(getStorageKey));
    await this.storage.write({ ...Object.fromEntries(updates), ...positionEntry });
  }

  private updateTables(changes: Change[]): void {
    const copies: Partial<Record<Collection, Map<string, object>>> = {};
    for (const { collection, id, record } of changes) {
      const table = (copies[collection] ??= new Map<string, object>(this.tables[collection]));
      if (record) table.set(id, record);
      else table.delete(id);
    }
    this.tables = { ...this.tables, ...copies } as RecordTables;
  }
}
