import type { FileService } from '@/device/types';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('soleboard-files', 'files');
const objectUrls = new Map<string, string>();

function revokeObjectUrl(path: string): void {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`No stored file at path "${path}"`);
  return blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, store);
  revokeObjectUrl(path);
}

export const files: FileService = {
  importFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
  writeBytes: (path, bytes, contentType) => writeBlob(path, new Blob([bytes.slice()], { type: contentType })),
  readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),

  async getUri(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(await readBlob(path));
    objectUrls.set(path, url);
    return url;
  },

  async createUploadBody(path) {
    const body = new FormData();
    body.set('file', await readBlob(path), 'upload');
    return body;
  },

  async remove(path) {
    const paths = (await keys<string>(store)).filter(
      (candidate) => candidate === path || candidate.startsWith(`${path}/`),
    );
    paths.forEach(revokeObjectUrl);
    await delMany(paths, store);
  },
};
