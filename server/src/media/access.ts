import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import { getReadableFields, type Collection } from '@soleboard/core/records/registry';
import { isOfficeRole } from '@soleboard/core/records/roles';
import { and, eq } from 'drizzle-orm';
import { createRuleError } from '../http/errors';
import type { CompanyRecords } from '../records/CompanyRecords';
import { buildVisibilityFilter, type Viewer } from '../records/visibility';
import { findMediaRow } from './storage';
import { mediaLinks } from './tables';

/** The office sees every file of its company. A site role sees its own uploads and the files in fields it can read. */
export async function canReadMedia(records: CompanyRecords, viewer: Viewer, key: string): Promise<boolean> {
  const row = await findMediaRow(records, key);
  if (!row) return false;
  if (isOfficeRole(viewer.user.role) || row.uploadedBy === viewer.user.id) return true;
  const links = await records.executor
    .select()
    .from(mediaLinks)
    .where(and(eq(mediaLinks.companyId, records.companyId), eq(mediaLinks.key, key)));
  for (const link of links) {
    const collection = link.collection as Collection;
    const where = buildVisibilityFilter(records.services, collection, viewer);
    const record = await records.find(collection, link.recordId, { where });
    if (record && collectMediaKeys(getReadableFields(collection, viewer.user, record)).includes(key)) return true;
  }
  return false;
}

/** Stops a record from naming a file that is missing, or from granting its writer access to a hidden one. */
export async function assertMediaVisible(
  records: CompanyRecords,
  viewer: Viewer,
  keys: readonly string[],
): Promise<void> {
  for (const key of keys) {
    if (!(await canReadMedia(records, viewer, key))) {
      throw createRuleError('missingMedia', 'A photo or signature on this has not been uploaded. Add it again.');
    }
  }
}
