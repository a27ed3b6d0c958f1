import { abridgeRecord, listAbridgedFields } from '@soleboard/core/records/abridgement';
import type { Collection, RecordOf } from '@soleboard/core/records/registry';
import { and, not, type SQL } from 'drizzle-orm';
import type { User } from '../auth/sessions';
import type { CompanyRecords } from '../records/CompanyRecords';
import { buildArchivedFilter, buildUnarchivedFilter, buildVisibilityFilter } from '../records/visibility';

/** Returns the records that match `filter` and belong on the devices of `user`, in the form that devices store. */
export async function selectSyncedRecords(
  records: CompanyRecords,
  user: User,
  collection: Collection,
  filter: SQL | undefined,
): Promise<RecordOf<Collection>[]> {
  const where = and(
    filter,
    buildVisibilityFilter(records.services, collection, { user }),
    buildUnarchivedFilter(records.services, user.companyId, collection),
  );
  const omittedFields = listAbridgedFields(collection);
  if (omittedFields.length === 0) return records.select(collection, { where });

  const isArchived = buildArchivedFilter(user.companyId, collection);
  const current = await records.select(collection, { where: and(where, not(isArchived)) });
  const archived = await records.select(collection, { where: and(where, isArchived), omittedFields });
  return [...current, ...archived.map((record) => abridgeRecord(collection, record))];
}
