import type { Change, SyncPage } from '@soleboard/core/records/protocol';
import { canRead, collections, getReadableFields, type Collection } from '@soleboard/core/records/registry';
import type { Role } from '@soleboard/core/records/roles';
import { and, eq, getTableName, gt, lte, sql, type SQL } from 'drizzle-orm';
import { memoize } from 'lodash-es';
import type { User } from '../auth/sessions';
import { runTransaction, type Connection, type Executor } from '../database/connection';
import { getTable } from '../database/recordTable';
import { CompanyRecords } from '../records/CompanyRecords';
import { revisionCounters } from '../records/tables';
import type { Services } from '../services';
import { selectSyncedRecords } from './selectSyncedRecords';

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

/** Returns SQL whose parameters are the company id and the range's two bounds. */
const buildPlanStatement = memoize((role: Role): string => {
  const selections = collections
    .filter((collection) => canRead(collection, role))
    .map(
      (collection) => `(select '${collection}' as collection, sync_revision as revision
        from "${getTableName(getTable(collection))}"
        where company_id = $1 and sync_revision > $2 and sync_revision <= $3 order by revision limit ${PAGE_ROW_COUNT})`,
    );
  return `${selections.join(' union all ')} order by revision fetch first ${PAGE_ROW_COUNT} rows with ties`;
});

/** Finds where the page ends and which collections change in it. Every commit runs it per device, so it is prepared. */
async function planPage(
  connection: Connection,
  user: User,
  range: RevisionRange,
): Promise<{ upTo: number; changed: Collection[] }> {
  const { rows } = await connection.$client.query<{ collection: Collection; revision: string }>({
    name: `plan_page_${user.role}`,
    text: buildPlanStatement(user.role),
    values: [user.companyId, range.after, range.upTo],
  });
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
  const visibleRecords = await selectSyncedRecords(records, user, collection, inRange);
  const updates = visibleRecords.map((record) => ({
    collection,
    id: record.id,
    record: getReadableFields(collection, user, record) as Change['record'],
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

export async function readCounter(
  executor: Executor,
  companyId: string,
): Promise<typeof revisionCounters.$inferSelect> {
  const [counter] = await executor.select().from(revisionCounters).where(eq(revisionCounters.companyId, companyId));
  return counter;
}

/** Reads the changes after revision `since` from one snapshot. */
export function readFeed(services: Services, caller: User, since: number): Promise<SyncPage> {
  return runTransaction(
    services.database,
    async (connection) => {
      const records = new CompanyRecords(services, caller.companyId, connection);
      // The role may have changed while a long poll waited.
      const user = await records.get('users', caller.id);
      const { revision, commitId } = await readCounter(connection, user.companyId);
      if (revision <= since) return { changes: [], cursor: revision, commitId, hasMore: false, user };

      const { upTo, changed } = await planPage(connection, user, { after: since, upTo: revision });
      const changes: Change[] = [];
      for (const collection of changed) {
        changes.push(...(await readChanges(records, user, collection, { after: since, upTo })));
      }
      return { changes, cursor: upTo, commitId, hasMore: upTo < revision, user };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
