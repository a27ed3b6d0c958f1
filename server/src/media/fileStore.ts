import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export interface FileStore {
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Buffer>;
}

export function createDiskFileStore(directory: string): FileStore {
  return {
    /** Flushes a temporary file and renames it, so a reader never sees a partial file. */
    async write(path, bytes) {
      const target = join(directory, path);
      const temporary = `${target}.${randomUUID()}.tmp`;
      await mkdir(dirname(target), { recursive: true });
      await writeFile(temporary, bytes, { flush: true });
      await rename(temporary, target);
    },
    read: (path) => readFile(join(directory, path)),
  };
}
