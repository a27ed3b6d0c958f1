import { getDevice } from '@/device/current';
import type { PickedFile } from '@/device/types';
import { limits } from '@soleboard/core/rules/limits';
import { api } from './api';
import { UserError } from './errors';
import { getEngine } from './sync/activeEngine';

/** Keeps a picked file on the device and returns its key. It uploads with the first queued write that names the key. */
export async function importMedia(
  file: Pick<PickedFile, 'uri' | 'contentType'> & Partial<PickedFile>,
): Promise<string> {
  if ((file.byteCount ?? 0) > limits.uploadBytes) throw new UserError('That file is over 25 MB. Choose a smaller one.');
  return getEngine().media.importFile(file);
}

export async function pickPhotoKeys(source: 'camera' | 'library', maxCount: number): Promise<string[]> {
  const files = await getDevice().picker.pickPhotos(source, maxCount);
  if (files.length > maxCount) throw new UserError(`There is only room for ${maxCount} more. Choose fewer photos.`);
  return Promise.all(files.map(importMedia));
}

/** Returns a short-lived address of the server's copy. */
export async function fetchMediaUrl(key: string): Promise<string> {
  return (await api.get<{ url: string }>(`/media/${key}`)).data.url;
}

/** Returns a URI for the device's copy if there is one, or else the server's. */
export function getMediaUri(key: string): Promise<string> {
  const path = getEngine().media.findPath(key);
  return path ? getDevice().files.getUri(path) : fetchMediaUrl(key);
}
