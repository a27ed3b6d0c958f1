import { getDevice } from '@/device/current';
import type { PickedFile } from '@/device/types';
import { assertImportSize } from '@soleboard/core/transfer/csvTable';
import { IMPORT_BATCH_SIZE, type ImportCollection, type ImportResult } from '@soleboard/core/transfer/importer';
import { chunk } from 'lodash-es';
import { api } from './api';
import { UserError } from './errors';
import { createId } from './ids';
import { waitForEmptyQueue } from './recordService';

export async function readPickedFile(file: PickedFile): Promise<Uint8Array> {
  assertImportSize(file.byteCount ?? 0);
  const { files } = getDevice();
  const path = `imports/${createId()}`;
  try {
    await files.importFile(file.uri, path);
    return await files.readBytes(path);
  } finally {
    await files.remove(path);
  }
}

/** The server must hold this device's queued records before it looks for duplicates or builds an archive. */
async function requireEmptyQueue(): Promise<void> {
  if (!(await waitForEmptyQueue())) {
    throw new UserError('This needs signal, because your latest changes have not synced yet.');
  }
}

/** Sends `rows` in batches. After a failure, sending them all again adds only the remainder. */
export async function importRows(
  collection: ImportCollection,
  rows: readonly object[],
  onProgress: (sentCount: number) => void,
): Promise<ImportResult> {
  await requireEmptyQueue();
  const total = { addedCount: 0, updatedCount: 0 };
  for (const [batchIndex, batch] of chunk(rows, IMPORT_BATCH_SIZE).entries()) {
    onProgress(batchIndex * IMPORT_BATCH_SIZE);
    const { data } = await api.post<ImportResult>(`/imports/${collection}`, { rows: batch });
    total.addedCount += data.addedCount;
    total.updatedCount += data.updatedCount;
  }
  return total;
}

/** Returns a short-lived URL of the company's archive. */
export async function fetchExportUrl(): Promise<string> {
  await requireEmptyQueue();
  return (await api.post<{ url: string }>('/exports', {})).data.url;
}
