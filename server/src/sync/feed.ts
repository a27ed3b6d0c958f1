import type { Change, SyncPage } from '@soleboard/core/records/protocol';
import { canRead, collections, omitHiddenFields, type Collection } from '@soleboard/core/records/registry';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { User } from '../auth/sessions';
import { getTable } from '../database/recordTable';
import { CompanyRecords } from '../records/CompanyRecords';
import { revisionCounters } from '../records/tables';
import { buildUnarchivedFilter, buildVisibilityFilter } from '../records/visibility';
import type { Services } from '../services';

/** A page ends at a revision boundary, so it can exceed this row count when rows share a revision. */
const PAGE_ROW_COUNT = 2000;

interface RevisionRange {
  after: number;
  upTo: number;
}

function buildRangeFilter(collection: Collection, companyId: string, range: RevisionRange): SQL | undefined {
  const table = getTable(collection);
  return and(eq(table.companyId, companyId), gt(table.syncRevision, range.after), lte(table.syncRevision, range.upTo));
}

/** Finds where the page ends and which collections have changes in it, in one query. */
async function planPage(
  records: CompanyRecords,
  user: User,
  range: RevisionRange,
): Promise<{ upTo: number; changed: Collection[] }> {
  const selections = collections
    .filter((collection) => canRead(collection, user.role))
    .map((collection) => {
      const table = getTable(collection);
      return sql`(select ${collection}::text as collection, ${table.syncRevision} as revision from ${table}
        where ${buildRangeFilter(collection, user.companyId, range)} order by revision limit ${PAGE_ROW_COUNT})`;
    });
  const { rows } = await records.executor.execute<{ collection: Collection; revision: string }>(
    sql`${sql.join(selections, sql` union all `)} order by revision fetch first (${PAGE_ROW_COUNT}) rows with ties`,
  );
  return {
    upTo: rows.length < PAGE_ROW_COUNT ? range.upTo : Number(rows[rows.length - 1].revision),
    changed: [...new Set(rows.map((row) => row.collection))],
  };
}

async function readChanges(
  records: CompanyRecords,
  user: User,
  collection: Collection,
  range: RevisionRange,
): Promise<Change[]> {
  const table = getTable(collection);
  const inRange = buildRangeFilter(collection, user.companyId, range);
  const visibleRecords = await records.select(collection, {
    where: and(
      inRange,
      buildVisibilityFilter(records.services, collection, { user }),
      buildUnarchivedFilter(records.services, user.companyId, collection),
    ),
  });
  const updates = visibleRecords.map((record) => ({
    collection,
    id: record.id,
    record: omitHiddenFields(collection, user.role, record) as Change['record'],
  }));
  if (range.after === 0) return updates;

  const visibleIds = new Set(visibleRecords.map((record) => record.id));
  const changedRows = await records.executor
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(inRange);
  const removals = changedRows
    .filter(({ id }) => !visibleIds.has(id))
    .map(({ id }) => ({ collection, id, record: null }));
  return [...updates, ...removals];
}

/** Reads the changes after revision `since` from one snapshot. A `cursor` below `since` means the database was restored. */
export function readFeed(services: Services, caller: User, since: number): Promise<SyncPage> {
  return services.database.transaction(
    async (executor) => {
      const records = new CompanyRecords(services, caller.companyId, executor);
      // The role may have changed while a long poll waited.
      const user = await records.get('users', caller.id);
      const [{ revision }] = await executor
        .select()
        .from(revisionCounters)
        .where(eq(revisionCounters.companyId, user.companyId));
      if (revision <= since) return { changes: [], cursor: revision, hasMore: false, user };

      const { upTo, changed } = await planPage(records, user, { after: since, upTo: revision });
      const changes: Change[] = [];
      for (const collection of changed)
        changes.push(...(await readChanges(records, user, collection, { after: since, upTo })));
      return { changes, cursor: upTo, hasMore: upTo < revision, user };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
