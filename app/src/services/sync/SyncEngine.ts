import type { FileService, KeyValueStorage, TabService } from '@/device/types';
import type { QueuedWrite, QueueItem, QueueState } from '@/stores/queueStore';
import { createEmptyTables, type RecordTables } from '@/stores/recordStore';
import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import { RESTORED_ERROR_CODE, type Change, type SyncPage } from '@soleboard/core/records/protocol';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { AxiosInstance } from 'axios';
import { compact, maxBy, noop, uniq } from 'lodash-es';
import type { StoreApi } from 'zustand';
import { RequestError, UserError } from '../errors';
import { createId } from '../ids';
import { AccountStorage } from './AccountStorage';
import { applyEffects } from './applyEffects';
import { getMediaStorageKey, MediaLibrary } from './MediaLibrary';
import { Mutex } from './Mutex';
import { RecordCache } from './RecordCache';
import { redirectPayments } from './redirectPayments';
import { RetryLoop } from './RetryLoop';
import { fetchPage, sendItem, type RequestContext } from './syncRequests';
import { getItemStorageKey, WriteQueue } from './WriteQueue';

export interface SyncOptions {
  userId: string;
  http: AxiosInstance;
  storage: KeyValueStorage;
  files: FileService;
  tabs?: TabService;
  recordStore: StoreApi<RecordTables>;
  queueStore: StoreApi<QueueState>;
  backoff: { firstDelayMs: number; maxDelayMs: number };
  handleUser(user: RecordOf<'users'>): void;
  /** `deactivated` is reported only after the queue has delivered what it can. */
  handleSessionEnd(reason: 'expired' | 'deactivated'): void;
  reportError(error: unknown): void;
}

const LONG_POLL_SECONDS = 25;
/** An item that keeps failing while the feed works is set aside, so that it cannot block the queue. */
const MAX_SERVER_ERROR_COUNT = 6;

function isRestoredError(error: unknown): boolean {
  return error instanceof RequestError && error.body.code === RESTORED_ERROR_CODE;
}

function listMediaKeys(items: QueueItem[]): string[] {
  return collectMediaKeys(items.map((item) => item.body));
}

/** Sends one account's queued writes in order and follows the server's change feed. */
export class SyncEngine {
  readonly storage: AccountStorage;
  readonly cache: RecordCache;
  readonly queue: WriteQueue;
  readonly media: MediaLibrary;
  private readonly sendLoop: RetryLoop;
  private readonly feedLoop: RetryLoop;
  /** Held while an item is in flight, so that tabs take turns to send. */
  private readonly sendMutex: Mutex;
  private unsubscribers: (() => void)[] = [];
  /** Set until the stored data has been read. */
  private opening: Promise<void> | null = null;
  private serverErrorCount = 0;
  private isCaughtUp = false;
  private isDeactivated = false;

  constructor(private readonly options: SyncOptions) {
    this.storage = new AccountStorage(options.storage, options.userId);
    this.cache = new RecordCache(this.storage, options.tabs);
    this.queue = new WriteQueue(this.storage, options.queueStore, this.cache, options.tabs);
    this.media = new MediaLibrary(this.storage, options.files, options.queueStore, `${options.userId}-media`);
    this.sendMutex = new Mutex('send', options.tabs);
    this.sendLoop = new RetryLoop({
      ...options.backoff,
      runStep: (signal) => this.sendMutex.runExclusive(() => this.sendNextItem(signal), signal),
      handleError: (error) => this.handleSendError(error),
    });
    this.feedLoop = new RetryLoop({
      ...options.backoff,
      runStep: (signal) => this.followFeed(signal),
      handleError: (error) => this.handleFeedError(error),
    });
  }

  /**
   * Resolves once stored data is on screen; it does not wait for the network. With a long history, it first publishes
   * only the current work and calls `handleCurrentWork`.
   */
  async start(handleCurrentWork: () => void = noop): Promise<void> {
    this.opening = this.openStoredData(handleCurrentWork);
    await this.opening;
    this.opening = null;
    this.reconnect();
    this.media.removeExpiredFiles().catch(this.options.reportError);
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    await Promise.all([this.sendLoop.stop(), this.feedLoop.stop()]);
    this.resetStores();
  }

  /**
   * Removes what this account stored on the device, except undelivered items that match `isKept` and their files.
   * Returns how many items it kept. Call `stop` first.
   */
  async eraseData(isKept: (item: QueueItem) => boolean): Promise<number> {
    await this.cache.clear();
    await this.options.files.remove(this.options.userId);
    return this.queue.runExclusive(async () => {
      const items = this.queue.items.filter((item) => item.state !== 'delivered' && isKept(item));
      const mediaKeys = listMediaKeys(items);
      const keptKeys = [...items.map((item) => getItemStorageKey(item.id)), ...mediaKeys.map(getMediaStorageKey)];
      this.resetStores();
      await this.media.removeFilesExcept(mediaKeys);
      await this.storage.removeAll('', keptKeys);
      return items.length;
    });
  }

  reconnect(): void {
    if (this.opening) return;
    this.isCaughtUp = false;
    this.sendLoop.wake();
    this.feedLoop.restart();
  }

  async enqueue(write: QueuedWrite): Promise<QueueItem> {
    const item = await this.queue.add(write);
    await this.opening;
    this.sendLoop.wake();
    return item;
  }

  async retryItem(id: string): Promise<void> {
    await this.queue.update(id, { state: 'pending', error: undefined, attemptId: createId() });
    this.reconnect();
  }

  /** Stores records fetched outside the feed, such as a closed job's archive. */
  async storeFetchedRecords(changes: Change[]): Promise<void> {
    await this.cache.applyFetchedRecords(changes);
    this.publishRecords();
    await this.indexCurrentWork();
  }

  private async openStoredData(handleCurrentWork: () => void): Promise<void> {
    const { recordStore, queueStore, tabs, reportError } = this.options;
    const [currentWork] = await Promise.all([this.cache.readCurrentWork(), this.queue.load(), this.media.load()]);
    // A queued write could make an old job current again.
    if (currentWork && this.queue.items.length === 0) {
      queueStore.setState({ syncedAt: currentWork.syncedAt, isHistoryLoading: true });
      recordStore.setState(currentWork.tables);
      handleCurrentWork();
    }
    await this.cache.load();
    this.publishRecords();
    queueStore.setState({ syncedAt: this.cache.position.syncedAt, connection: 'online', isHistoryLoading: false });
    this.unsubscribers = compact([
      queueStore.subscribe((state, previous) => {
        if (state.items !== previous.items) this.publishRecords();
      }),
      tabs?.subscribe('queueChanged', () => void this.followSharedQueue().catch(reportError)),
    ]);
  }

  /** Without the index the next start is only slower, so a full device is not reported. */
  private async indexCurrentWork(): Promise<void> {
    try {
      await this.cache.indexCurrentWork();
    } catch (error) {
      if (!(error instanceof UserError)) this.options.reportError(error);
    }
  }

  private publishRecords(): void {
    this.options.recordStore.setState(applyEffects(this.cache.tables, this.queue.items));
  }

  private resetStores(): void {
    this.queue.unload();
    this.options.recordStore.setState(createEmptyTables());
    this.options.queueStore.setState(this.options.queueStore.getInitialState());
  }

  private removeConfirmedItems(): Promise<void> {
    const { cursor } = this.cache.position;
    return this.queue.removeMatching((item) => item.state === 'delivered' && (item.revision ?? 0) <= cursor);
  }

  /** Shows what another tab changed in the queue, and sends it in case that tab closes first. */
  private async followSharedQueue(): Promise<void> {
    await this.queue.load();
    await this.media.loadEntries(listMediaKeys(this.queue.items));
    await this.removeConfirmedItems();
    this.sendLoop.wake();
  }

  private async getRequestContext(signal: AbortSignal, unstoredPage?: SyncPage): Promise<RequestContext> {
    const checkpoints = [
      unstoredPage ?? this.cache.position,
      await this.cache.readStoredPosition(),
      maxBy(this.queue.items, 'revision'),
    ];
    const knownCommitIds = uniq(compact(checkpoints.map((checkpoint) => checkpoint?.commitId)));
    return { http: this.options.http, knownCommitIds, signal };
  }

  private async sendNextItem(signal: AbortSignal): Promise<boolean> {
    await this.queue.load();
    const item = this.queue.items.find((candidate) => candidate.state === 'pending');
    if (!item) {
      if (this.isDeactivated) this.options.handleSessionEnd('deactivated');
      return false;
    }
    try {
      await this.media.uploadFiles(this.options.http, item.body, signal);
      const receipt = await sendItem(await this.getRequestContext(signal), item);
      await this.queue.update(item.id, { state: 'delivered', ...receipt });
    } catch (error) {
      if (!(error instanceof RequestError) || !this.isRefusal(error)) throw error;
      // This precedes the refusal, so that a restart between the two repeats both.
      await redirectPayments(this.queue, item, error.body);
      await this.queue.update(item.id, { state: 'refused', error: error.body });
    }
    this.serverErrorCount = 0;
    if (this.options.queueStore.getState().connection === 'offline') this.reconnect();
    await this.removeConfirmedItems();
    return true;
  }

  private isRefusal(error: RequestError): boolean {
    if (isRestoredError(error)) return false;
    if (error.status === 401) return error.body.code === 'deactivated';
    if (error.status === 500 && this.isCaughtUp) this.serverErrorCount += 1;
    return !error.isRetryable || this.serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  }

  private async followFeed(signal: AbortSignal): Promise<boolean> {
    try {
      await this.readPages(signal);
    } catch (error) {
      if (!isRestoredError(error)) throw error;
      await this.sendMutex.runExclusive(() => this.recoverFromRestore(), signal);
    }
    return true;
  }

  /** The server has lost commits that this device saw, so it downloads afresh and sends its unconfirmed writes again. */
  private async recoverFromRestore(): Promise<void> {
    this.isCaughtUp = false;
    await this.queue.load();
    await this.media.markWaiting(listMediaKeys(this.queue.items));
    await this.cache.clear();
    for (const item of this.queue.items.filter(({ state }) => state === 'delivered')) {
      await this.queue.update(item.id, { state: 'pending', revision: undefined, commitId: undefined });
    }
    this.options.queueStore.setState({ syncedAt: null });
    this.publishRecords();
    this.sendLoop.wake();
  }

  /** Reads the feed to its end, or until the user's role changes. Each page downloads while the last is being stored. */
  private async readPages(signal: AbortSignal): Promise<void> {
    const params = { since: this.cache.position.cursor, wait: this.isCaughtUp ? LONG_POLL_SECONDS : 0 };
    let page = await fetchPage(await this.getRequestContext(signal), params);
    while (page.hasMore && !this.hasNewRole(page)) {
      const nextPage = fetchPage(await this.getRequestContext(signal, page), { since: page.cursor, wait: 0 });
      // Nothing awaits the request if storing fails.
      nextPage.catch(noop);
      await this.storePage(page, signal);
      page = await nextPage;
    }
    await this.storePage(page, signal);
  }

  private hasNewRole({ user }: SyncPage): boolean {
    const { role } = this.cache.position;
    return role !== null && role !== user.role;
  }

  private async storePage(page: SyncPage, signal: AbortSignal): Promise<void> {
    const { syncedAt } = this.cache.position;
    const hasNewRole = this.hasNewRole(page);
    if (hasNewRole) await this.cache.clear();
    else {
      await this.cache.applyPage(page.changes, {
        cursor: page.cursor,
        commitId: page.commitId,
        role: page.user.role,
        syncedAt: page.hasMore ? syncedAt : new Date().toISOString(),
      });
    }

    this.isCaughtUp = !hasNewRole && !page.hasMore && !signal.aborted;
    this.options.handleUser(page.user);
    if (hasNewRole || page.changes.length > 0) this.publishRecords();
    // This precedes `syncedAt`, so the regrouping after a first sync is done before any screen opens.
    if (this.isCaughtUp) await this.indexCurrentWork();
    this.options.queueStore.setState({ connection: 'online', syncedAt: this.cache.position.syncedAt });
    await this.removeConfirmedItems();
  }

  /** Restarts the feed, whose result tells a failed item from a lost connection or an ended session. */
  private handleSendError(error: unknown): void {
    if (!(error instanceof RequestError) || error.status === 500) this.options.reportError(error);
    this.isCaughtUp = false;
    this.feedLoop.restart();
  }

  private handleFeedError(error: unknown): void {
    this.isCaughtUp = false;
    const isRequestError = error instanceof RequestError;
    if (isRequestError && error.body.code === 'deactivated') {
      if (!this.isDeactivated) {
        this.isDeactivated = true;
        this.sendLoop.wake();
      }
    } else if (isRequestError && error.status === 401) {
      this.options.handleSessionEnd('expired');
    } else {
      this.options.queueStore.setState({
        connection: error instanceof UserError && !isRequestError ? 'storageFull' : 'offline',
      });
      if (!isRequestError || error.status !== null) this.options.reportError(error);
    }
  }
}
