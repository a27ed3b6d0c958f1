import type { FileService } from '@/device/types';
import type { LocalMedia, QueueState } from '@/stores/queueStore';
import { collectMediaKeys, createMediaKey } from '@soleboard/core/records/mediaKeys';
import type { AxiosInstance } from 'axios';
import { omit } from 'lodash-es';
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
    await this.saveEntry(key, { contentType, createdAt: new Date().toISOString(), state: 'waiting' });
    return key;
  }

  /** Uploads each file that `body` names and the server does not have yet. */
  async uploadFiles(http: AxiosInstance, body: unknown, signal: AbortSignal): Promise<void> {
    for (const key of collectMediaKeys(body)) {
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
        this.store.setState((state) => ({ media: { ...state.media, [key]: { ...media, state: 'failed' } } }));
        throw error;
      }
      await this.saveEntry(key, { ...media, state: 'uploaded' });
    }
  }

  async removeExpiredFiles(): Promise<void> {
    for (const [key, media] of Object.entries(this.store.getState().media)) {
      if (media?.state !== 'uploaded' || Date.now() - Date.parse(media.createdAt) < RETENTION_MS) continue;
      this.store.setState((state) => ({ media: omit(state.media, key) }));
      await this.storage.remove([MEDIA_NAMESPACE + key]);
      await this.files.remove(this.buildPath(key, media.contentType));
    }
  }

  private buildPath(key: string, contentType: string): string {
    return `${this.directory}/${key}.${EXTENSIONS[contentType] ?? 'jpg'}`;
  }

  private async saveEntry(key: string, media: LocalMedia): Promise<void> {
    await this.storage.write({ [MEDIA_NAMESPACE + key]: media });
    this.store.setState((state) => ({ media: { ...state.media, [key]: media } }));
  }
}
