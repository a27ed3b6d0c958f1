import type { FileService, KeyValueStorage } from '@/device/types';
import type { QueuedWrite, QueueItem, QueueState } from '@/stores/queueStore';
import { createEmptyTables, type RecordTables } from '@/stores/recordStore';
import { IDEMPOTENCY_HEADER, REVISION_HEADER, type Change, type SyncPage } from '@soleboard/core/records/protocol';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand';
import { RequestError, UserError } from '../errors';
import { AccountStorage } from './AccountStorage';
import { applyEffects } from './applyEffects';
import { MediaLibrary } from './MediaLibrary';
import { RecordCache } from './RecordCache';
import { RetryLoop } from './RetryLoop';
import { WriteQueue } from './WriteQueue';

export interface SyncOptions {
  userId: string;
  http: AxiosInstance;
  storage: KeyValueStorage;
  files: FileService;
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

/** Sends one account's queued writes in order and follows the server's change feed. */
export class SyncEngine {
  readonly storage: AccountStorage;
  readonly cache: RecordCache;
  readonly queue: WriteQueue;
  readonly media: MediaLibrary;
  private readonly sendLoop: RetryLoop;
  private readonly feedLoop: RetryLoop;
  private unsubscribe: (() => void) | undefined;
  private serverErrorCount = 0;
  private isCaughtUp = false;
  private isDeactivated = false;

  constructor(private readonly options: SyncOptions) {
    this.storage = new AccountStorage(options.storage, options.userId);
    this.cache = new RecordCache(this.storage);
    this.queue = new WriteQueue(this.storage, options.queueStore);
    this.media = new MediaLibrary(this.storage, options.files, options.queueStore, options.userId);
    this.sendLoop = new RetryLoop({
      ...options.backoff,
      runStep: (signal) => this.sendNextItem(signal),
      handleError: (error) => this.handleSendError(error),
    });
    this.feedLoop = new RetryLoop({
      ...options.backoff,
      runStep: (signal) => this.readNextPage(signal),
      handleError: (error) => this.handleFeedError(error),
    });
  }

  /** Resolves once stored data is on screen; it does not wait for the network. */
  async start(): Promise<void> {
    const { queueStore } = this.options;
    await Promise.all([this.cache.load(), this.queue.load(), this.media.load()]);
    queueStore.setState({ syncedAt: this.cache.position.syncedAt, connection: 'online' });
    this.publishRecords();
    this.unsubscribe = queueStore.subscribe((state, previous) => {
      if (state.items !== previous.items) this.publishRecords();
    });
    this.reconnect();
    this.media.removeExpiredFiles().catch(this.options.reportError);
  }

  async stop(): Promise<void> {
    await Promise.all([this.sendLoop.stop(), this.feedLoop.stop()]);
    this.unsubscribe?.();
    this.options.recordStore.setState(createEmptyTables());
    this.options.queueStore.setState(this.options.queueStore.getInitialState());
  }

  /** Removes everything that this account stored on the device. Call `stop` first. */
  async eraseData(): Promise<void> {
    await this.storage.removeAll('');
    await this.options.files.remove(this.options.userId);
  }

  reconnect(): void {
    this.isCaughtUp = false;
    this.sendLoop.wake();
    this.feedLoop.restart();
  }

  async enqueue(write: QueuedWrite): Promise<QueueItem> {
    const item = await this.queue.add(write);
    this.sendLoop.wake();
    return item;
  }

  async retryItem(id: string): Promise<void> {
    await this.queue.update(id, { state: 'pending', error: undefined });
    this.reconnect();
  }

  /** Stores records fetched outside the feed, such as a closed job's archive. */
  async storeFetchedRecords(changes: Change[]): Promise<void> {
    const isNewer = ({ collection, id, record }: Change): boolean =>
      (record?.syncRevision ?? 0) > (this.cache.tables[collection].get(id)?.syncRevision ?? 0);
    await this.cache.applyChanges(changes.filter(isNewer));
    this.publishRecords();
  }

  private publishRecords(): void {
    this.options.recordStore.setState(applyEffects(this.cache.tables, this.queue.items));
  }

  private removeConfirmedItems(): Promise<void> {
    const { cursor } = this.cache.position;
    const confirmed = this.queue.items.filter((item) => item.state === 'delivered' && (item.revision ?? 0) <= cursor);
    return this.queue.remove(confirmed.map((item) => item.id));
  }

  private async sendNextItem(signal: AbortSignal): Promise<boolean> {
    const item = this.queue.items.find((candidate) => candidate.state === 'pending');
    if (!item) {
      if (this.isDeactivated) this.options.handleSessionEnd('deactivated');
      return false;
    }
    try {
      await this.queue.update(item.id, { state: 'delivered', revision: await this.deliverItem(item, signal) });
    } catch (error) {
      if (!(error instanceof RequestError) || !this.isRefusal(error)) throw error;
      await this.queue.update(item.id, { state: 'refused', error: error.body });
    }
    this.serverErrorCount = 0;
    if (this.options.queueStore.getState().connection === 'offline') this.reconnect();
    await this.removeConfirmedItems();
    return true;
  }

  /** Returns the revision at which the feed includes the write. */
  private async deliverItem(item: QueueItem, signal: AbortSignal): Promise<number> {
    const { http } = this.options;
    await this.media.uploadFiles(http, item.body, signal);
    const response = await http.request({
      method: item.method,
      url: item.path,
      data: item.body,
      headers: { [IDEMPOTENCY_HEADER]: item.id },
      signal,
    });
    const revision = Number(response.headers[REVISION_HEADER]);
    // A captive portal can answer 200 to anything, so only the API's own header counts as delivery.
    if (Number.isNaN(revision)) throw new Error(`Response to ${item.method} has no ${REVISION_HEADER} header`);
    return revision;
  }

  private isRefusal(error: RequestError): boolean {
    if (error.status === 401) return error.body.code === 'deactivated';
    if (error.status === 500 && this.isCaughtUp) this.serverErrorCount += 1;
    return !error.isRetryable || this.serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  }

  private async readNextPage(signal: AbortSignal): Promise<boolean> {
    const { cursor, role, syncedAt } = this.cache.position;
    const params = { since: cursor, wait: this.isCaughtUp ? LONG_POLL_SECONDS : 0 };
    const { data: page } = await this.options.http.get<SyncPage>('/sync', { params, signal });
    const hasNewRole = role !== null && role !== page.user.role;
    const needsFullSync = hasNewRole || page.cursor < cursor;
    if (needsFullSync) await this.cache.clear();
    else
      await this.cache.applyChanges(page.changes, {
        cursor: page.cursor,
        role: page.user.role,
        syncedAt: page.hasMore ? syncedAt : new Date().toISOString(),
      });

    this.isCaughtUp = !needsFullSync && !page.hasMore && !signal.aborted;
    this.options.handleUser(page.user);
    if (needsFullSync || page.changes.length > 0) this.publishRecords();
    this.options.queueStore.setState({ connection: 'online', syncedAt: this.cache.position.syncedAt });
    await this.removeConfirmedItems();
    return true;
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
