import { getDevice } from '@/device/current';
import type { SharedFile } from '@/device/types';
import { useQueueStore, type QueueItem } from '@/stores/queueStore';
import { getDefinition, getRecordPath, type Collection } from '@soleboard/core/records/registry';
import { upperFirst } from 'lodash-es';
import { api } from './api';
import { RequestError, UserError } from './errors';
import { queueAction, waitForEmptyQueue } from './recordService';

/** Names a record's PDF. Other properties are sent as its query string, for example `final: 'true'`. */
export type DocumentAddress = { collection: Collection; id: string } & Record<string, string>;

async function downloadDocument({ collection, id, ...query }: DocumentAddress): Promise<SharedFile> {
  const response = await api.get<ArrayBuffer>(`${getRecordPath(collection, id)}/pdf`, {
    params: query,
    responseType: 'arraybuffer',
  });
  const filename = /filename="(.+)"/.exec(String(response.headers['content-disposition']))?.[1] ?? 'Document.pdf';
  return { filename, contentType: 'application/pdf', bytes: new Uint8Array(response.data) };
}

/** Throws `serverError` if the device cannot make this document. */
async function renderFallback(
  { collection, id, ...query }: DocumentAddress,
  serverError: UserError,
): Promise<SharedFile> {
  const { renderOnDevice } = await import('./documents/renderOnDevice');
  const file = await renderOnDevice(collection, id, query).catch(getDevice().crashReporter.reportError);
  if (!file) throw serverError;
  return file;
}

/**
 * Returns the server's copy, which is the record, once queued writes have reached it so that it matches the screen.
 * Without signal, the device renders the same definition.
 */
export async function fetchDocument(address: DocumentAddress): Promise<SharedFile> {
  if (!(await waitForEmptyQueue())) {
    return renderFallback(
      address,
      new UserError('This PDF needs signal, because your latest changes have not synced yet.'),
    );
  }
  if (useQueueStore.getState().connection === 'offline') {
    return renderFallback(address, new UserError('This PDF needs signal. Try again when you have some.'));
  }
  try {
    return await downloadDocument(address);
  } catch (error) {
    if (error instanceof RequestError && error.isRetryable) return renderFallback(address, error);
    throw error;
  }
}

export function emailDocument(
  { collection, id, ...query }: DocumentAddress,
  mail: { to: string; message: string },
): Promise<QueueItem> {
  const label = `${upperFirst(getDefinition(collection).label)} e-mailed to ${mail.to}`;
  return queueAction(collection, id, { action: 'email', label, body: { ...mail, query } });
}
