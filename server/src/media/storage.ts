import { createMediaKey } from '@soleboard/core/records/mediaKeys';
import { and, eq } from 'drizzle-orm';
import { createHash, randomUUID } from 'node:crypto';
import { signMessage, verifyMessage } from '../auth/tokens';
import { createNotFoundError } from '../http/errors';
import type { CompanyRecords } from '../records/CompanyRecords';
import type { FileContent } from './normalizeUpload';
import { media } from './tables';

const URL_LIFETIME_SECONDS = 15 * 60;

/** Stores a file and returns its key. If `key` already exists, its first content is kept. */
export async function storeMedia(
  records: CompanyRecords,
  file: FileContent,
  options: { key?: string; uploadedBy?: string } = {},
): Promise<string> {
  const { companyId, services } = records;
  const { key = createMediaKey(randomUUID()), uploadedBy } = options;
  const sha256 = createHash('sha256').update(file.bytes).digest('hex');
  await services.fileStore.write(`${companyId}/${sha256}`, file.bytes);
  await records.executor
    .insert(media)
    .values({ companyId, key, sha256, uploadedBy, contentType: file.contentType, createdAt: records.now })
    .onConflictDoNothing();
  return key;
}

export async function findMediaRow(
  records: CompanyRecords,
  key: string,
): Promise<typeof media.$inferSelect | undefined> {
  const [row] = await records.executor
    .select()
    .from(media)
    .where(and(eq(media.companyId, records.companyId), eq(media.key, key)));
  return row;
}

export async function readMedia(records: CompanyRecords, key: string): Promise<FileContent> {
  const row = await findMediaRow(records, key);
  if (!row) throw createNotFoundError('file');
  return {
    bytes: await records.services.fileStore.read(`${row.companyId}/${row.sha256}`),
    contentType: row.contentType,
  };
}

/** Returns a short-lived URL that needs no session. The caller has already checked access. */
export function createMediaUrl({ services, companyId, now }: CompanyRecords, key: string): string {
  const expires = Math.floor(Date.parse(now) / 1000) + URL_LIFETIME_SECONDS;
  const signature = signMessage(services.settings.appSecret, `file ${companyId} ${key} ${expires}`);
  return `${services.settings.publicUrl}/files/${companyId}/${key}?expires=${expires}&signature=${signature}`;
}

export function isValidMediaUrl(
  { services, companyId, now }: CompanyRecords,
  key: string,
  query: { expires: number; signature: string },
): boolean {
  const message = `file ${companyId} ${key} ${query.expires}`;
  return query.expires * 1000 > Date.parse(now) && verifyMessage(services.settings.appSecret, message, query.signature);
}
