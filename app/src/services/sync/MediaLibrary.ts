import type { FileService } from '@/device/types';
import type { LocalMedia, QueueState } from '@/stores/queueStore';
import { collectMediaKeys, createMediaKey } from '@soleboard/core/records/mediaKeys';
import type { AxiosInstance } from 'axios';
import { noop, omit } from 'lodash-es';
import type { StoreApi } from 'zustand';
import { RequestError, STORAGE_FULL_MESSAGE, UserError } from '../errors';
import { createId } from '../ids';
import type { AccountStorage } from './AccountStorage';

const MEDIA_NAMESPACE = 'media/';
const UPLOAD_TIMEOUT_MS = 180_000;
/** Uploaded files stay this long, so that recent work can be viewed and printed offline. */
const RETENTION_MS = 30 * 86_400_000;
/** iOS needs a file extension to load a local picture. */
const EXTENSIONS: Record<string, string | undefined> = { 'image/png': 'png', 'application/pdf': 'pdf' };

export function getMediaStorageKey(key: string): string {
  return MEDIA_NAMESPACE + key;
}

/** The photos, signatures and PDFs held on this device. */
export class MediaLibrary {
  constructor(
    private readonly storage: AccountStorage,
    private readonly files: FileService,
    private readonly store: StoreApi<QueueState>,
    private readonly directory: string,
  ) {}

  async load(): Promise<void> {
    this.store.setState({ media: Object.fromEntries(await this.storage.readAll<LocalMedia>(MEDIA_NAMESPACE)) });
  }

  /** Reads the entries of files that another tab has imported or uploaded. */
  async loadEntries(keys: string[]): Promise<void> {
    for (const key of keys) {
      const media = this.store.getState().media[key];
      if (media?.state === 'uploaded') continue;
      const stored = await this.storage.read<LocalMedia>(getMediaStorageKey(key));
      if (stored && (!media || stored.state === 'uploaded')) this.publishEntry(key, stored);
    }
  }

  /** Returns the relative path of a file on this device, or null. */
  findPath(key: string): string | null {
    const media = this.store.getState().media[key];
    return media ? this.buildPath(key, media.contentType) : null;
  }

  /** Copies a temporary file into the app's directory and returns its new key. */
  async importFile({ uri, contentType }: { uri: string; contentType: string }): Promise<string> {
    const key = createMediaKey(createId());
    await this.files
      .importFile(uri, this.buildPath(key, contentType))
      .catch(() => Promise.reject(new UserError(STORAGE_FULL_MESSAGE)));
    const media: LocalMedia = { contentType, createdAt: new Date().toISOString(), state: 'waiting' };
    await this.storage.write({ [getMediaStorageKey(key)]: media });
    this.publishEntry(key, media);
    return key;
  }

  /** Uploads each file that `body` names and the server does not have yet. */
  async uploadFiles(http: AxiosInstance, body: unknown, signal: AbortSignal): Promise<void> {
    const keys = collectMediaKeys(body);
    await this.loadEntries(keys);
    for (const key of keys) {
      const media = this.store.getState().media[key];
      if (!media || media.state === 'uploaded') continue;
      try {
        const form = await this.files
          .createUploadBody(this.buildPath(key, media.contentType), media.contentType)
          .catch(() => {
            throw new RequestError(422, {
              code: 'missingMedia',
              message: 'A photo or signature on this is no longer on the device. Add it again.',
            });
          });
        await http.post('/media', form, {
          params: { key },
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          signal,
        });
      } catch (error) {
        this.publishEntry(key, { ...media, state: 'failed' });
        throw error;
      }
      await this.updateEntry(key, { ...media, state: 'uploaded' });
    }
  }

  /** Makes the files upload again with the next write that names them. */
  async markWaiting(keys: string[]): Promise<void> {
    await this.loadEntries(keys);
    for (const key of keys) {
      const media = this.store.getState().media[key];
      if (media) await this.updateEntry(key, { ...media, state: 'waiting' });
    }
  }

  async removeFilesExcept(keptKeys: string[]): Promise<void> {
    if (keptKeys.length === 0) return this.files.remove(this.directory);
    for (const [key, media] of await this.storage.readAll<LocalMedia>(MEDIA_NAMESPACE)) {
      if (!keptKeys.includes(key)) await this.files.remove(this.buildPath(key, media.contentType));
    }
  }

  async removeExpiredFiles(): Promise<void> {
    for (const [key, media] of Object.entries(this.store.getState().media)) {
      if (media?.state !== 'uploaded' || Date.now() - Date.parse(media.createdAt) < RETENTION_MS) continue;
      this.store.setState((state) => ({ media: omit(state.media, key) }));
      await this.storage.remove([getMediaStorageKey(key)]);
      await this.files.remove(this.buildPath(key, media.contentType));
    }
  }

  private buildPath(key: string, contentType: string): string {
    return `${this.directory}/${key}.${EXTENSIONS[contentType] ?? 'jpg'}`;
  }

  /** With full storage the change is kept in memory, so uploads carry on. Uploading again after a restart is safe. */
  private async updateEntry(key: string, media: LocalMedia): Promise<void> {
    await this.storage.write({ [getMediaStorageKey(key)]: media }).catch(noop);
    this.publishEntry(key, media);
  }

  private publishEntry(key: string, media: LocalMedia): void {
    this.store.setState((state) => ({ media: { ...state.media, [key]: media } }));
  }
}
