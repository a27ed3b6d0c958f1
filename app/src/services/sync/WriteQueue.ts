import type { QueuedWrite, QueueItem, QueueState } from '@/stores/queueStore';
import { limits } from '@soleboard/core/rules/limits';
import { sortBy } from 'lodash-es';
import type { StoreApi } from 'zustand';
import { UserError } from '../errors';
import { createId } from '../ids';
import type { AccountStorage } from './AccountStorage';

const QUEUE_NAMESPACE = 'queue/';
/** Android cannot read back a stored value over about 2 MB. */
const MAX_STORED_ITEM_BYTES = 1_900_000;

function countJsonBytes(value: object | undefined): number {
  return new TextEncoder().encode(JSON.stringify(value ?? {})).length;
}

/** The durable list of writes: one storage key per item. */
export class WriteQueue {
  private lastSequence = 0;

  constructor(
    private readonly storage: AccountStorage,
    private readonly store: StoreApi<QueueState>,
  ) {}

  get items(): QueueItem[] {
    return this.store.getState().items;
  }

  async load(): Promise<void> {
    const items = sortBy(
      (await this.storage.readAll<QueueItem>(QUEUE_NAMESPACE)).map(([, item]) => item),
      'sequence',
    );
    this.lastSequence = items[items.length - 1]?.sequence ?? 0;
    this.store.setState({ items });
  }

  /** Resolves once the item is stored. Nothing changes on screen if storing fails. */
  async add(write: QueuedWrite): Promise<QueueItem> {
    this.lastSequence = Math.max(this.lastSequence + 1, Date.now());
    const item: QueueItem = {
      ...write,
      id: createId(),
      sequence: this.lastSequence,
      createdAt: new Date().toISOString(),
      state: 'pending',
    };
    if (countJsonBytes(item.body) > limits.jsonBodyBytes || countJsonBytes(item) > MAX_STORED_ITEM_BYTES) {
      throw new UserError('There is too much text here to save. Shorten it and try again.');
    }
    await this.storage.write({ [QUEUE_NAMESPACE + item.id]: item });
    this.store.setState({ items: [...this.items, item] });
    return item;
  }

  async update(id: string, patch: Partial<QueueItem>): Promise<void> {
    const item = this.items.find((candidate) => candidate.id === id);
    if (!item) return;
    const updated = { ...item, ...patch };
    await this.storage.write({ [QUEUE_NAMESPACE + id]: updated });
    this.store.setState({ items: this.items.map((candidate) => (candidate.id === id ? updated : candidate)) });
  }

  async remove(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    this.store.setState({ items: this.items.filter((item) => !ids.includes(item.id)) });
    await this.storage.remove(ids.map((id) => QUEUE_NAMESPACE + id));
  }
}
