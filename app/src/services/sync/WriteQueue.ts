import type { TabService } from '@/device/types';
import type { QueuedWrite, QueueItem, QueueState } from '@/stores/queueStore';
import { limits } from '@soleboard/core/rules/limits';
import { differenceBy, last, noop, sortBy } from 'lodash-es';
import type { StoreApi } from 'zustand';
import { UserError } from '../errors';
import { createId } from '../ids';
import type { AccountStorage } from './AccountStorage';
import { Mutex } from './Mutex';
import type { RecordCache } from './RecordCache';

const QUEUE_NAMESPACE = 'queue/';
/** Holds an id that is replaced with every change to the queue, so a tab can tell when to read it again. */
const VERSION_KEY = 'queueVersion';

export function getItemStorageKey(id: string): string {
  return QUEUE_NAMESPACE + id;
}

function countJsonBytes(value: object | undefined): number {
  return new TextEncoder().encode(JSON.stringify(value ?? {})).length;
}

/** The durable list of writes, shared by a browser's tabs: one storage key per item. */
export class WriteQueue {
  private readonly mutex: Mutex;
  /** Null until the first read. */
  private version: string | undefined | null = null;

  constructor(
    private readonly storage: AccountStorage,
    private readonly store: StoreApi<QueueState>,
    private readonly cache: RecordCache,
    private readonly tabs?: TabService,
  ) {
    this.mutex = new Mutex('queue', tabs);
  }

  get items(): QueueItem[] {
    return this.store.getState().items;
  }

  /** Brings `items` up to date with storage and runs `operation` while no tab can change the queue. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.readChanges();
      return operation();
    });
  }

  load(): Promise<void> {
    return this.mutex.runExclusive(() => this.readChanges());
  }

  /** Empties `items` without changing storage. */
  unload(): void {
    this.version = null;
    this.store.setState({ items: [] });
  }

  /** Resolves once the item is stored. Nothing changes on screen if storing fails. */
  async add(write: QueuedWrite): Promise<QueueItem> {
    if (countJsonBytes(write.body) > limits.jsonBodyBytes) {
      throw new UserError('There is too much text here to save. Shorten it and try again.');
    }
    return this.runExclusive(async () => {
      const item: QueueItem = {
        ...write,
        id: createId(),
        sequence: Math.max((last(this.items)?.sequence ?? 0) + 1, Date.now()),
        createdAt: new Date().toISOString(),
        state: 'pending',
      };
      await this.storeChange({ [getItemStorageKey(item.id)]: item });
      this.store.setState({ items: [...this.items, item] });
      return item;
    });
  }

  /** With full storage the change is kept in memory, so the queue still drains. Sending again after a restart is safe. */
  update(id: string, patch: Partial<QueueItem>): Promise<void> {
    return this.runExclusive(async () => {
      const item = this.items.find((candidate) => candidate.id === id);
      if (!item) return;
      const updated = { ...item, ...patch };
      await this.storeChange({ [getItemStorageKey(id)]: updated }).catch(noop);
      this.store.setState({ items: this.items.map((candidate) => (candidate.id === id ? updated : candidate)) });
    });
  }

  remove(ids: string[]): Promise<void> {
    return this.removeMatching((item) => ids.includes(item.id));
  }

  async removeMatching(isMatch: (item: QueueItem) => boolean): Promise<void> {
    if (!this.items.some(isMatch)) return;
    await this.runExclusive(async () => {
      await this.storage.remove(this.items.filter(isMatch).map((item) => getItemStorageKey(item.id)));
      await this.storeChange({}).catch(noop);
      this.store.setState({ items: this.items.filter((item) => !isMatch(item)) });
    });
  }

  private async storeChange(entries: Record<string, QueueItem>): Promise<void> {
    const version = createId();
    await this.storage.write({ ...entries, [VERSION_KEY]: version });
    this.version = version;
    this.tabs?.broadcast('queueChanged');
  }

  /** An item that another tab confirmed and removed keeps its effects here until this tab's feed has caught up. */
  private async readChanges(): Promise<void> {
    const version = await this.storage.read<string>(VERSION_KEY);
    if (version === this.version) return;
    const storedItems = (await this.storage.readAll<QueueItem>(QUEUE_NAMESPACE)).map(([, item]) => item);
    const { cursor } = await this.cache.readStoredPosition();
    const confirmedItems = differenceBy(this.version === null ? [] : this.items, storedItems, 'id')
      .filter((item) => item.state !== 'refused')
      .map((item): QueueItem => ({ ...item, state: 'delivered', revision: item.revision ?? cursor }));
    this.version = version;
    this.store.setState({ items: sortBy([...confirmedItems, ...storedItems], 'sequence') });
  }
}
