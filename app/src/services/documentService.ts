import type { SharedFile } from '@/device/types';
import type { QueueItem } from '@/stores/queueStore';
import { getDefinition, getRecordPath, type Collection } from '@soleboard/core/records/registry';
import { upperFirst } from 'lodash-es';
import { api } from './api';
import { UserError } from './errors';
import { queueAction, waitForEmptyQueue } from './recordService';

/** Names a record's PDF. Other properties are sent as its query string, for example `final: 'true'`. */
export type DocumentAddress = { collection: Collection; id: string } & Record<string, string>;

/** Waits for queued writes first, so that the PDF matches the screen. */
export async function fetchDocument({ collection, id, ...query }: DocumentAddress): Promise<SharedFile> {
  if (!(await waitForEmptyQueue()))
    throw new UserError('This PDF needs signal, because your latest changes have not synced yet.');
  const response = await api.get<ArrayBuffer>(`${getRecordPath(collection, id)}/pdf`, {
    params: query,
    responseType: 'arraybuffer',
  });
  const filename = /filename="(.+)"/.exec(String(response.headers['content-disposition']))?.[1] ?? 'Document.pdf';
  return { filename, contentType: 'application/pdf', bytes: new Uint8Array(response.data) };
}

export function emailDocument(
  { collection, id, ...query }: DocumentAddress,
  mail: { to: string; message: string },
): Promise<QueueItem> {
  const label = `${upperFirst(getDefinition(collection).label)} e-mailed to ${mail.to}`;
  return queueAction(collection, id, { action: 'email', label, body: { ...mail, query } });
}
