/** Every write to a record. Each resolves once it is stored on the device and shown, without waiting for the network. */
import { isSignedWork, useQueueStore, type Effect, type QueueItem, type QueueState } from '@/stores/queueStore';
import { useRecordStore } from '@/stores/recordStore';
import { useSessionStore } from '@/stores/sessionStore';
import type { BaseFields } from '@soleboard/core/records/definition';
import type { ListPage } from '@soleboard/core/records/protocol';
import {
  canRead,
  collections,
  getDefinition,
  getRecordPath,
  type Collection,
  type InputOf,
  type RecordOf,
} from '@soleboard/core/records/registry';
import { upperFirst } from 'lodash-es';
import { api } from './api';
import { RequestError } from './errors';
import { getEngine } from './sync/activeEngine';
import { buildDelete, buildSave, buildSign, planDeletion, type WriteContext } from './sync/buildWrites';

/** Server-set fields to show until the server's version arrives. */
type Preview<Name extends Collection> = Partial<RecordOf<Name>>;

export interface ActionRequest<Name extends Collection> {
  /** The last path segment of `POST /<records>/:id/<action>`. */
  action: string;
  label: string;
  body?: object;
  preview?: Preview<Name>;
  /** Effects on other records. */
  effects?: Effect[];
}

const DELIVERY_TIMEOUT_MS = 15_000;

function getWriteContext(): WriteContext {
  const { user } = useSessionStore.getState();
  if (!user) throw new Error('Cannot write a record: session user is null');
  return {
    user,
    visible: useRecordStore.getState(),
    confirmed: getEngine().cache.tables,
    queueItems: getEngine().queue.items,
    now: new Date().toISOString(),
  };
}

export function findRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return id ? useRecordStore.getState()[collection].get(id) : undefined;
}

/** Creates or updates a record. Throws a `UserError` with field messages if it is invalid. Resolves with null if nothing changed. */
export async function saveRecord<Name extends Collection>(
  collection: Name,
  id: string,
  values: Partial<InputOf<Name>>,
  preview?: Preview<Name>,
): Promise<QueueItem | null> {
  const write = buildSave(getWriteContext(), collection, id, values, preview);
  return write && getEngine().enqueue(write);
}

/** Saves and locks a record. Fields of `values` that are not input fields reach the server's `prepareSigning`. */
export async function signRecord<Name extends Collection>(
  collection: Name,
  id: string,
  values: Partial<InputOf<Name>> & Record<string, unknown>,
  preview?: Preview<Name>,
  otherEffects: readonly Effect[] = [],
): Promise<QueueItem> {
  const write = buildSign(getWriteContext(), collection, id, values, preview);
  return getEngine().enqueue({ ...write, effects: [...write.effects, ...otherEffects] });
}

export function canDeleteRecord(collection: Collection, id: string): boolean {
  return planDeletion(useRecordStore.getState(), collection, id) !== null;
}

export async function deleteRecord(collection: Collection, id: string): Promise<QueueItem> {
  return getEngine().enqueue(buildDelete(getWriteContext(), collection, id));
}

export function queueAction<Name extends Collection>(
  collection: Name,
  id: string,
  request: ActionRequest<Name>,
): Promise<QueueItem> {
  const { action, label, body = {}, preview = {}, effects = [] } = request;
  return getEngine().enqueue({
    label,
    method: 'POST',
    path: `${getRecordPath(collection, id)}/${action}`,
    body,
    effects: [{ collection, id, patch: preview }, ...effects],
  });
}

export function voidRecord(collection: Collection, id: string, reason: string): Promise<QueueItem> {
  const { user, now } = getWriteContext();
  const label = `${upperFirst(getDefinition(collection).label)} voided`;
  return queueAction(collection, id, {
    action: 'void',
    label,
    body: { reason },
    preview: { voidedAt: now, voidedBy: user.id, voidReason: reason },
  });
}

/** Resolves with the queue's state once `isSettled` holds, the connection drops or the timeout passes. */
function waitForQueue(isSettled: (state: QueueState) => boolean): Promise<QueueState> {
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve(useQueueStore.getState());
    };
    const checkState = (state: QueueState): void => {
      if (isSettled(state) || state.connection !== 'online') finishWaiting();
    };
    const timer = setTimeout(finishWaiting, DELIVERY_TIMEOUT_MS);
    const unsubscribe = useQueueStore.subscribe(checkState);
    checkState(useQueueStore.getState());
  });
}

/**
 * Resolves with true once the server's result of `item` is in the record store, or false if it is still queued.
 * A refusal is thrown for the caller to show and leaves the queue, except signed work, which stays in "Needs attention".
 */
export async function waitForDelivery(item: QueueItem | null): Promise<boolean> {
  if (!item) return true;
  const findItem = (state: QueueState): QueueItem | undefined => state.items.find(({ id }) => id === item.id);
  const latest = findItem(await waitForQueue((state) => (findItem(state)?.state ?? 'refused') === 'refused'));
  if (!latest?.error) return !latest;
  if (!isSignedWork(latest)) await getEngine().queue.remove([latest.id]);
  throw new RequestError(422, latest.error);
}

/** Resolves with true once every queued write has reached the server or been refused, or false if some still wait. */
export async function waitForEmptyQueue(): Promise<boolean> {
  const isEmpty = (state: QueueState): boolean => state.items.every((item) => item.state === 'refused');
  return isEmpty(await waitForQueue(isEmpty));
}

/** Downloads and stores every record of `collection` on the job. */
export async function fetchJobRecords(collection: Collection, jobId: string): Promise<void> {
  let after: string | null = null;
  do {
    const page: ListPage<BaseFields> = (
      await api.get(getRecordPath(collection), { params: { jobId, limit: 500, after } })
    ).data;
    await getEngine().storeFetchedRecords(page.items.map((record) => ({ collection, id: record.id, record })));
    after = page.next;
  } while (after);
}

/** Downloads the records that sync leaves out while a job is closed. */
export async function fetchJobArchive(jobId: string): Promise<void> {
  const { role } = getWriteContext().user;
  for (const collection of collections.filter((name) => getDefinition(name).archivesWithJob && canRead(name, role))) {
    await fetchJobRecords(collection, jobId);
  }
}
