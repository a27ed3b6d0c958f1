import type { ErrorBody } from '@soleboard/core/records/protocol';
import type { Collection } from '@soleboard/core/records/registry';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

/** How a queued write changes one record on screen until the server's version arrives. */
export interface Effect {
  collection: Collection;
  id: string;
  /** Null hides the record. */
  patch: object | null;
  /** The record to show if the server has none yet. */
  fallback?: object;
}

export interface QueuedWrite {
  /** Names the write in the waiting and "Needs attention" lists. */
  label: string;
  method: 'PUT' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  effects: Effect[];
}

export interface QueueItem extends QueuedWrite {
  /** Also the `Idempotency-Key`. */
  id: string;
  sequence: number;
  createdAt: string;
  /** A delivered item keeps its effects until the feed reaches `revision`. */
  state: 'pending' | 'delivered' | 'refused';
  revision?: number;
  /** The server's commit that reached `revision`. */
  commitId?: string;
  error?: ErrorBody;
  /** Replaced when the user sends a refused item again. The server repeats its refusal to the same attempt. */
  attemptId?: string;
}

export interface LocalMedia {
  contentType: string;
  createdAt: string;
  /** `failed` is retried with the write that names the file. */
  state: 'waiting' | 'failed' | 'uploaded';
}

export interface QueueState {
  items: QueueItem[];
  /** Files held on this device, by media key. */
  media: Record<string, LocalMedia | undefined>;
  /** `storageFull`: the server answers, but its changes cannot be stored. */
  connection: 'online' | 'offline' | 'storageFull';
  /** When the device last held every change. Null until the first sync completes. */
  syncedAt: string | null;
  /** True while the record store holds only the current work, and the rest is being read from the device. */
  isHistoryLoading: boolean;
}

export function createQueueStore(): UseBoundStore<StoreApi<QueueState>> {
  return create<QueueState>(() => ({
    items: [],
    media: {},
    connection: 'online',
    syncedAt: null,
    isHistoryLoading: false,
  }));
}

export const useQueueStore = createQueueStore();

export function isSignedWork(item: QueuedWrite): boolean {
  return item.path.endsWith('/sign');
}

export function countItems(state: QueueState, itemState: QueueItem['state']): number {
  return state.items.filter((item) => item.state === itemState).length;
}
