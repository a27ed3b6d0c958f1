import type { KeyValueStorage } from '@/device/types';
import { chunk } from 'lodash-es';
import { STORAGE_FULL_MESSAGE, UserError } from '../errors';
import { Mutex } from './Mutex';
import { isChunkKey, listChunkKeys, splitIntoEntries } from './valueChunks';

/** Stays under SQLite's limit of 999 bound variables on older Android versions. */
const KEYS_PER_CALL = 900;

type Entry<Value> = [key: string, value: Value];

/** One account's JSON values, of any size. Writes are applied in call order. */
export class AccountStorage {
  private readonly prefix: string;
  private readonly writeMutex = new Mutex('storage');

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `v1/${userId}/`;
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    const [value] = await this.readMany<Value>([key]);
    return value;
  }

  /** Returns a value for each of `keys`, in their order. */
  async readMany<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    const storedKeys = keys.map((key) => this.prefix + key);
    const values = new Map(await this.readValues<Value>(storedKeys));
    return storedKeys.map((key) => values.get(key));
  }

  /** Returns the entries under `namespace`, keyed by the rest of their key. */
  async readAll<Value>(namespace: string): Promise<Entry<Value>[]> {
    const prefixLength = this.prefix.length + namespace.length;
    const keys = (await this.listKeys(namespace)).filter((key) => !isChunkKey(key));
    return (await this.readValues<Value>(keys)).map(([key, value]) => [key.slice(prefixLength), value]);
  }

  /** Atomic. Rejects with a `UserError` if the device is out of space. */
  write(values: Record<string, unknown>): Promise<void> {
    const entries = Object.fromEntries(
      Object.entries(values).flatMap(([key, value]) => splitIntoEntries(this.prefix + key, JSON.stringify(value))),
    );
    return this.writeMutex.runExclusive(() =>
      this.storage.setMany(entries).catch(() => Promise.reject(new UserError(STORAGE_FULL_MESSAGE))),
    );
  }

  remove(keys: string[]): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const entries = await this.readStoredEntries(keys.map((key) => this.prefix + key));
      await this.removeKeys(entries.flatMap(([key, storedValue]) => [key, ...listChunkKeys(key, storedValue)]));
    });
  }

  /** Removes the entries under `namespace`, except those whose key starts with one of `keptKeys`. */
  removeAll(namespace: string, keptKeys: string[] = []): Promise<void> {
    const isKept = (key: string): boolean => keptKeys.some((keptKey) => key.startsWith(this.prefix + keptKey));
    return this.writeMutex.runExclusive(async () =>
      this.removeKeys((await this.listKeys(namespace)).filter((key) => !isKept(key))),
    );
  }

  private async listKeys(namespace: string): Promise<string[]> {
    const prefix = this.prefix + namespace;
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** Returns the entries that exist, in the order of `keys`. */
  private async readStoredEntries(keys: string[]): Promise<Entry<string>[]> {
    const readBatch = async (batch: string[]): Promise<Entry<string | null>[]> => {
      const values = await this.storage.getMany(batch);
      return batch.map((key) => [key, values[key]]);
    };
    const batches = await Promise.all(chunk(keys, KEYS_PER_CALL).map(readBatch));
    return batches.flat().filter((entry): entry is Entry<string> => typeof entry[1] === 'string');
  }

  private async readValues<Value>(keys: string[]): Promise<Entry<Value>[]> {
    const entries: Entry<Value>[] = [];
    for (const [key, storedValue] of await this.readStoredEntries(keys)) {
      const chunkKeys = listChunkKeys(key, storedValue);
      entries.push([key, JSON.parse(chunkKeys.length > 0 ? await this.joinChunks(chunkKeys) : storedValue)]);
    }
    return entries;
  }

  private async joinChunks(chunkKeys: string[]): Promise<string> {
    return (await this.readStoredEntries(chunkKeys)).map(([, text]) => text).join('');
  }

  /** Removes chunks last, so that an interruption leaves no header without its chunks. */
  private async removeKeys(keys: string[]): Promise<void> {
    const orderedKeys = [...keys.filter((key) => !isChunkKey(key)), ...keys.filter(isChunkKey)];
    for (const batch of chunk(orderedKeys, KEYS_PER_CALL)) await this.storage.removeMany(batch);
  }
}
