import { isSigned } from '@soleboard/core/records/definition';
import type { Collection, RecordOf } from '@soleboard/core/records/registry';
import { createNotFoundError } from '../http/errors';
import { readMedia, storeMedia } from '../media/storage';
import { listBehaviours, type DocumentSource } from '../records/behaviour';
import { CompanyRecords } from '../records/CompanyRecords';
import { runRecordTransaction } from '../records/RecordTransaction';
import type { RecordAddress } from '../records/references';
import type { Viewer } from '../records/visibility';
import type { Services } from '../services';
import type { Task } from '../tasks/TaskQueue';
import { loadDocumentImages } from './images';

export interface Pdf {
  filename: string;
  bytes: Buffer;
}

export function hasDocument(services: Services, collection: Collection): boolean {
  return listBehaviours(services, collection).some((behaviour) => behaviour.buildDocument);
}

export function buildDocumentSource(
  records: CompanyRecords,
  collection: Collection,
  record: RecordOf<Collection>,
  query: Record<string, string>,
  viewer?: Viewer,
): Promise<DocumentSource> {
  const behaviour = listBehaviours(records.services, collection).find((candidate) => candidate.buildDocument);
  if (!behaviour?.buildDocument) throw createNotFoundError('PDF');
  return behaviour.buildDocument(records, record, query, viewer);
}

/** Renders `source`, or reads it if it is already stored. Call it outside a `RecordTransaction`. */
export async function loadDocument(records: CompanyRecords, source: DocumentSource): Promise<Pdf> {
  if ('mediaKey' in source) {
    return { filename: source.filename, bytes: (await readMedia(records, source.mediaKey)).bytes };
  }
  const images = await loadDocumentImages(records, source.data);
  return {
    filename: source.filename,
    bytes: Buffer.from(await records.services.renderPdf({ request: source, images })),
  };
}

/**
 * Returns the key of a signed record's PDF, rendering it first if needed. The first rendering to commit is kept, unless
 * the record changed while it rendered (a later signature, for example); then it is rendered again.
 */
async function ensureStoredPdf(records: CompanyRecords, { collection, id }: RecordAddress): Promise<string> {
  const record = await records.get(collection, id);
  if (isSigned(record) && record.pdfKey) return record.pdfKey;
  const { bytes } = await loadDocument(records, await buildDocumentSource(records, collection, record, {}));
  const pdfKey = await storeMedia(records, { bytes, contentType: 'application/pdf' });
  const storedKey = await runRecordTransaction(
    records.services,
    { companyId: records.companyId },
    async (transaction) => {
      const latest = await transaction.get(collection, id);
      if (isSigned(latest) && latest.pdfKey) return latest.pdfKey;
      if (latest.syncRevision !== record.syncRevision) return null;
      await transaction.update(collection, id, { pdfKey });
      return pdfKey;
    },
  );
  return storedKey ?? ensureStoredPdf(records, { collection, id });
}

/** A signed record gives its stored bytes. A void one gives a watermarked copy; its original stays under `pdfKey`. */
export async function getRecordPdf(
  records: CompanyRecords,
  address: RecordAddress,
  query: Record<string, string> = {},
  viewer?: Viewer,
): Promise<Pdf> {
  const record = await records.get(address.collection, address.id);
  const source = await buildDocumentSource(records, address.collection, record, query, viewer);
  if (!isSigned(record) || 'mediaKey' in source) return loadDocument(records, source);
  if (record.voidedAt) {
    return loadDocument(records, {
      ...source,
      watermark: 'VOID',
      filename: source.filename.replace(/\.pdf$/, '-void.pdf'),
    });
  }
  return loadDocument(records, { filename: source.filename, mediaKey: await ensureStoredPdf(records, address) });
}

export const storePdfTask: Task<RecordAddress & { companyId: string }> = {
  name: 'store-pdf',
  retryLimit: 15,
  async run(services, data) {
    if (hasDocument(services, data.collection)) {
      await ensureStoredPdf(new CompanyRecords(services, data.companyId), data);
    }
  },
};
