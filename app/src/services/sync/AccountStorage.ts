import type { KeyValueStorage } from '@/device/types';
import { chunk, noop } from 'lodash-es';
import { STORAGE_FULL_MESSAGE, UserError } from '../errors';

/** Stays under SQLite's limit of 999 bound variables on older Android versions. */
const KEYS_PER_CALL = 900;

/** One account's JSON values. Writes are applied in call order. */
export class AccountStorage {
  private readonly prefix: string;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `v1/${userId}/`;
  }

  /** Returns the entries under `namespace`, keyed by the rest of their key. */
  async readAll<Value>(namespace: string): Promise<[key: string, value: Value][]> {
    const prefixLength = this.prefix.length + namespace.length;
    const keys = await this.listKeys(namespace);
    const batches = await Promise.all(chunk(keys, KEYS_PER_CALL).map((batch) => this.storage.getMany(batch)));
    const entries: [string, Value][] = [];
    for (const batch of batches) {
      for (const [key, json] of Object.entries(batch))
        if (json !== null) entries.push([key.slice(prefixLength), JSON.parse(json)]);
    }
    return entries;
  }

  write(values: Record<string, unknown>): Promise<void> {
    const entries = Object.fromEntries(
      Object.entries(values).map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
    );
    return this.runInOrder(() =>
      this.storage.setMany(entries).catch(() => Promise.reject(new UserError(STORAGE_FULL_MESSAGE))),
    );
  }

  remove(keys: string[]): Promise<void> {
    return this.runInOrder(() => this.removeKeys(keys.map((key) => this.prefix + key)));
  }

  removeAll(namespace: string): Promise<void> {
    return this.runInOrder(async () => this.removeKeys(await this.listKeys(namespace)));
  }

  private async listKeys(namespace: string): Promise<string[]> {
    const prefix = this.prefix + namespace;
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const batch of chunk(keys, KEYS_PER_CALL)) await this.storage.removeMany(batch);
  }

  private runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(operation);
    this.lastWrite = result.catch(noop);
    return result;
  }
}
