import type { TabService } from '@/device/types';
import { createEmptyTables, type RecordTables } from '@/stores/recordStore';
import { isAbridged } from '@soleboard/core/records/abridgement';
import type { Change } from '@soleboard/core/records/protocol';
import type { Collection } from '@soleboard/core/records/registry';
import type { Role } from '@soleboard/core/records/roles';
import { getLondonDate } from '@soleboard/core/rules/calendar';
import type { AccountStorage } from './AccountStorage';
import { CurrentWorkIndex } from './CurrentWorkIndex';
import { Mutex } from './Mutex';
import { RecordStorage } from './RecordStorage';

const POSITION_KEY = 'feedPosition';

export interface FeedPosition {
  cursor: number;
  /** The server's latest commit when the last page was read. */
  commitId: string | null;
  /** The role that the cached records were filtered for. */
  role: Role | null;
  syncedAt: string | null;
}

const INITIAL_POSITION: FeedPosition = { cursor: 0, commitId: null, role: null, syncedAt: null };

/** The device's copy of the server's records. */
export class RecordCache {
  tables: RecordTables = createEmptyTables();
  /** The position of `tables`. The stored position differs while another tab is ahead or is downloading afresh. */
  position: FeedPosition = INITIAL_POSITION;
  private readonly mutex: Mutex;
  private readonly recordStorage: RecordStorage;
  private readonly currentWorkIndex: CurrentWorkIndex;
  private isIndexStale = true;

  constructor(
    private readonly storage: AccountStorage,
    tabs?: TabService,
  ) {
    this.mutex = new Mutex('records', tabs);
    this.recordStorage = new RecordStorage(storage);
    this.currentWorkIndex = new CurrentWorkIndex(storage, this.recordStorage);
  }

  /** Reads only the current work, if it is indexed. It leaves `tables` and `position` for `load` to set. */
  readCurrentWork(): Promise<{ tables: RecordTables; syncedAt: string } | null> {
    return this.mutex.runExclusive(async () => {
      const [{ syncedAt }, tables] = await Promise.all([this.readStoredPosition(), this.currentWorkIndex.readTables()]);
      return syncedAt && tables ? { tables, syncedAt } : null;
    });
  }

  async indexCurrentWork(): Promise<void> {
    if (!this.isIndexStale) return;
    this.isIndexStale = false;
    await this.mutex.runExclusive(() => this.currentWorkIndex.rebuild(getLondonDate(new Date())));
  }

  load(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.position = await this.readStoredPosition();
      // An interrupted `clear` leaves records behind, and a download from cursor 0 reports no deletions.
      if (this.position.cursor === 0) return this.recordStorage.removeRecords();
      this.tables = await this.recordStorage.readTables();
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
      if (coversStoredCursor && hasStoredRole) {
        await this.recordStorage.writeChanges(changes, { [POSITION_KEY]: position });
      }
      this.updateTables(changes);
      this.position = position;
    });
  }

  /** Stores those of `changes` that are newer than the cached version or complete it, without moving the cursor. */
  applyFetchedRecords(changes: Change[]): Promise<void> {
    const isNewer = ({ collection, id, record }: Change): boolean => {
      const cached = this.tables[collection].get(id);
      const revision = record?.syncRevision ?? 0;
      return !cached || revision > cached.syncRevision || (revision === cached.syncRevision && isAbridged(cached));
    };
    return this.mutex.runExclusive(async () => {
      const newerChanges = changes.filter(isNewer);
      await this.recordStorage.writeChanges(newerChanges);
      this.updateTables(newerChanges);
    });
  }

  clear(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.remove([POSITION_KEY]);
      await this.recordStorage.removeRecords();
      this.tables = createEmptyTables();
      this.position = INITIAL_POSITION;
    });
  }

  private updateTables(changes: Change[]): void {
    if (changes.length > 0) this.isIndexStale = true;
    const copies: Partial<Record<Collection, Map<string, object>>> = {};
    for (const { collection, id, record } of changes) {
      const table = (copies[collection] ??= new Map<string, object>(this.tables[collection]));
      if (record) table.set(id, record);
      else table.delete(id);
    }
    this.tables = { ...this.tables, ...copies } as RecordTables;
  }
}
