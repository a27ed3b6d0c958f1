import { createHttpClient } from '@/services/httpClient';
import { buildDelete, buildSave, buildSign } from '@/services/sync/buildWrites';
import { SyncEngine } from '@/services/sync/SyncEngine';
import { createQueueStore } from '@/stores/queueStore';
import { createRecordStore } from '@/stores/recordStore';
import { AxiosError, getAdapter } from 'axios';
import { noop } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { createMemoryFiles, createMemoryStorage } from './memoryDevice';

const SYNC_TIMEOUT_MS = 50_000;

/** The app's real sync engine, signed in as `member` (an `ApiClient`). Its storage and files survive `restart`. */
export class SyncedDevice {
  /** Receives each request's axios config. Returning true makes the request fail as it does without signal. */
  shouldDropRequest = () => false;
  /** The reason that the engine last gave for ending the session. */
  sessionEnd = null;

  constructor(member, options = {}) {
    const defaults = {
      storage: createMemoryStorage(),
      files: createMemoryFiles(),
      sendRequest: getAdapter('http'),
      backoff: { firstDelayMs: 50, maxDelayMs: 200 },
      reportError: console.error,
    };
    Object.assign(this, { member }, defaults, options);
    onTestFinished(() => this.engine?.stop());
  }

  /** Returns a device that has completed its first sync. */
  static async start(member, options) {
    const device = new SyncedDevice(member, options);
    await device.restart();
    await device.syncAll();
    return device;
  }

  async restart() {
    await this.engine?.stop();
    this.recordStore = createRecordStore();
    this.queueStore = createQueueStore();
    this.engine = new SyncEngine({
      userId: this.member.user.id,
      http: this.createHttp(),
      storage: this.storage,
      files: this.files,
      tabs: this.tabs,
      recordStore: this.recordStore,
      queueStore: this.queueStore,
      backoff: this.backoff,
      handleUser: noop,
      handleSessionEnd: (reason) => (this.sessionEnd = reason),
      reportError: this.reportError,
    });
    await this.engine.start();
  }

  loseSignal() {
    this.shouldDropRequest = () => true;
    this.engine.reconnect();
  }

  restoreSignal() {
    this.shouldDropRequest = () => false;
    this.engine.reconnect();
  }

  /** Restores the signal, and waits until the queue is empty and the device has every change. */
  async syncAll() {
    this.restoreSignal();
    await expect.poll(() => this.engine.queue.items, { timeout: SYNC_TIMEOUT_MS }).toEqual([]);
    const { cursor } = await this.member.send('GET', `/sync?since=${this.engine.cache.position.cursor}`);
    await expect
      .poll(() => this.engine.cache.position.cursor, { timeout: SYNC_TIMEOUT_MS })
      .toBeGreaterThanOrEqual(cursor);
  }

  listRecords(collection) {
    return [...this.recordStore.getState()[collection].values()];
  }

  /** Returns the new record's id. */
  async createRecord(collection, values) {
    const id = randomUUID();
    await this.saveRecord(collection, id, values);
    return id;
  }

  saveRecord(collection, id, values) {
    return this.engine.enqueue(buildSave(this.getWriteContext(), collection, id, values));
  }

  signRecord(collection, values, { id = randomUUID(), preview } = {}) {
    return this.engine.enqueue(buildSign(this.getWriteContext(), collection, id, values, preview));
  }

  deleteRecord(collection, id) {
    return this.engine.enqueue(buildDelete(this.getWriteContext(), collection, id));
  }

  /** Returns the media key. */
  importBytes(bytes, contentType) {
    return this.engine.media.importFile({ uri: `data:${contentType};base64,${bytes.toString('base64')}`, contentType });
  }

  getWriteContext() {
    return {
      user: this.member.user,
      visible: this.recordStore.getState(),
      confirmed: this.engine.cache.tables,
      queueItems: this.engine.queue.items,
      now: new Date().toISOString(),
    };
  }

  createHttp() {
    const http = createHttpClient(() => this.member);
    http.defaults.adapter = (config) =>
      this.shouldDropRequest(config)
        ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
        : this.sendRequest(config);
    return http;
  }
}
