import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import type { Collection } from '@soleboard/core/records/registry';
import { and, eq, inArray } from 'drizzle-orm';
import { difference } from 'lodash-es';
import type { CompanyRecords } from '../records/CompanyRecords';
import { mediaLinks } from './tables';

/** Keeps `media_links` equal to the keys that the record names. */
export async function updateMediaLinks(
  { companyId, executor }: CompanyRecords,
  collection: Collection,
  recordId: string,
  change: { previous: object | null; current: object | null },
): Promise<void> {
  const previousKeys = collectMediaKeys(change.previous);
  const currentKeys = collectMediaKeys(change.current);
  const addedKeys = difference(currentKeys, previousKeys);
  const removedKeys = difference(previousKeys, currentKeys);
  if (addedKeys.length > 0) {
    await executor
      .insert(mediaLinks)
      .values(addedKeys.map((key) => ({ companyId, key, collection, recordId })))
      .onConflictDoNothing();
  }
  if (removedKeys.length > 0) {
    await executor
      .delete(mediaLinks)
      .where(
        and(
          eq(mediaLinks.companyId, companyId),
          eq(mediaLinks.collection, collection),
          eq(mediaLinks.recordId, recordId),
          inArray(mediaLinks.key, removedKeys),
        ),
      );
  }
}
