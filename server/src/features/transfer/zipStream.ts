import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  chunks: Iterable<string | Uint8Array> | AsyncIterable<string>;
  compress: boolean;
}

/** Zips `entries`, taking each only after the previous one has been read, so a slow client holds back the producer. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const abortController = new AbortController();
  output.once('close', () => abortController.abort());

  const writeEntries = async (): Promise<void> => {
    for await (const { path, chunks, compress } of entries) {
      const source = Readable.from(chunks, { objectMode: false });
      zipFile.addReadStream(source, path, { compress });
      await finished(source, { signal: abortController.signal });
    }
    zipFile.end();
  };
  // Destroying the output aborts the response, so a partial archive never looks complete.
  writeEntries().catch((error: Error) => output.destroy(error));
  return output;
}
