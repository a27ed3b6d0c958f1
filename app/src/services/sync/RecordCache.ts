import { createEmptyTables, type RecordTables } from '@/stores/recordStore';
import type { BaseFields } from '@soleboard/core/records/definition';
import type { Change } from '@soleboard/core/records/protocol';
import type { Collection } from '@soleboard/core/records/registry';
import type { Role } from '@soleboard/core/records/roles';
import type { AccountStorage } from './AccountStorage';

const RECORD_NAMESPACE = 'record/';
const POSITION_KEY = 'position';

export interface FeedPosition {
  cursor: number;
  /** The role that the cached records were filtered for. */
  role: Role | null;
  syncedAt: string | null;
}

const INITIAL_POSITION: FeedPosition = { cursor: 0, role: null, syncedAt: null };

function getStorageKey({ collection, id }: Change): string {
  return `${RECORD_NAMESPACE}${collection}/${id}`;
}

/** The device's copy of the server's records: one storage key per record. */
export class RecordCache {
  tables: RecordTables = createEmptyTables();
  position: FeedPosition = INITIAL_POSITION;

  constructor(private readonly storage: AccountStorage) {}

  async load(): Promise<void> {
    const [positionEntry] = await this.storage.readAll<FeedPosition>(POSITION_KEY);
    const entries = await this.storage.readAll<BaseFields>(RECORD_NAMESPACE);
    this.position = positionEntry?.[1] ?? INITIAL_POSITION;
    this.updateTables(
      entries.map(([key, record]) => ({
        collection: key.slice(0, key.indexOf('/')) as Collection,
        id: record.id,
        record,
      })),
    );
  }

  /** Stores the cursor last, so that an interrupted page is read again. */
  async applyChanges(changes: Change[], position?: FeedPosition): Promise<void> {
    const updates = changes.filter((change) => change.record).map((change) => [getStorageKey(change), change.record]);
    await this.storage.remove(changes.filter((change) => !change.record).map(getStorageKey));
    await this.storage.write({ ...Object.fromEntries(updates), ...(position && { [POSITION_KEY]: position }) });
    this.updateTables(changes);
    if (position) this.position = position;
  }

  async clear(): Promise<void> {
    await this.storage.remove([POSITION_KEY]);
    await this.storage.removeAll(RECORD_NAMESPACE);
    this.tables = createEmptyTables();
    this.position = INITIAL_POSITION;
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
