import type { FileService } from '@/device/types';
import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

function toAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}

/** Creates the parent directory and returns the absolute path. */
async function prepareTarget(path: string): Promise<string> {
  const target = toAbsolutePath(path);
  await mkdir(target.slice(0, target.lastIndexOf('/')));
  return target;
}

export const files: FileService = {
  async importFile(sourceUri, path) {
    const target = await prepareTarget(path);
    if (sourceUri.startsWith('data:')) return writeFile(target, sourceUri.slice(sourceUri.indexOf(',') + 1), 'base64');
    // On iOS, copying fails if the target exists.
    await files.remove(path);
    await copyFile(decodeURIComponent(sourceUri), target);
  },

  writeBytes: async (path, bytes) => writeFile(await prepareTarget(path), fromByteArray(bytes), 'base64'),
  readBytes: async (path) => toByteArray(await readFile(toAbsolutePath(path), 'base64')),
  getUri: async (path) => toFileUri(toAbsolutePath(path)),

  async createUploadBody(path, contentType) {
    // React Native reports a missing file as a network error, which would be retried for ever.
    if (!(await exists(toAbsolutePath(path)))) throw new Error(`No stored file at path "${path}"`);
    const body = new FormData();
    body.append('file', { uri: await files.getUri(path), type: contentType, name: 'upload' });
    return body;
  },

  async remove(path) {
    if (await exists(toAbsolutePath(path))) await unlink(toAbsolutePath(path));
  },
};
