import { createInvalidError } from '../http/errors';
import type { CompanyRecords } from '../records/CompanyRecords';
import { findMediaRow } from './storage';

/** Throws 400 for `field` unless every key names an image. A PDF cannot embed any other upload. */
export async function assertPictures(records: CompanyRecords, field: string, keys: readonly string[]): Promise<void> {
  for (const key of keys) {
    const row = await findMediaRow(records, key);
    if (!row?.contentType.startsWith('image/')) throw createInvalidError({ [field]: 'This has to be a picture.' });
  }
}
