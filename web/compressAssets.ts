/** Writes a `.gz` copy of each compressible file in the built website, for the server to send as it is. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

const OUTPUT_DIRECTORY = new URL('dist/', import.meta.url);

async function compressFile(path: string): Promise<void> {
  const bytes = await readFile(new URL(path, OUTPUT_DIRECTORY));
  const compressed = await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION });
  await writeFile(new URL(`${path}.gz`, OUTPUT_DIRECTORY), compressed);
}

const paths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(paths.filter((path) => /\.(m?js|css|html|ttf)$/.test(path)).map(compressFile));
