import { canRead, getDefinition, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import { isOfficeRole } from '@soleboard/core/records/roles';
import { and, eq, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { User } from '../auth/sessions';
import { findColumn, getTable } from '../database/recordTable';
import type { Services } from '../services';
import { listBehaviours } from './behaviour';
import type { CompanyRecords } from './CompanyRecords';
import { jobAccess } from './tables';

export interface Viewer {
  user: User;
  /** Widens the scope to jobs the user has been taken off, for work that was signed offline. */
  includesFormerJobs?: boolean;
}

/** True for rows whose `jobIdColumn` names a job that the viewer is booked on. */
export function buildJobScope({ user, includesFormerJobs }: Viewer, jobIdColumn: PgColumn): SQL {
  const condition = and(
    eq(jobAccess.companyId, user.companyId),
    eq(jobAccess.userId, user.id),
    includesFormerJobs ? undefined : eq(jobAccess.isCurrent, true),
  );
  return sql`${jobIdColumn} in (select ${jobAccess.jobId} from ${jobAccess} where ${condition})`;
}

/** Returns the condition for rows that `viewer` may read, or undefined for all rows. */
export function buildVisibilityFilter(services: Services, collection: Collection, viewer: Viewer): SQL | undefined {
  if (!canRead(collection, viewer.user.role)) return sql`false`;
  if (isOfficeRole(viewer.user.role)) return undefined;
  const behaviour = listBehaviours(services, collection).find((candidate) => candidate.buildSiteFilter);
  if (behaviour?.buildSiteFilter) {
    const filter = behaviour.buildSiteFilter(viewer);
    return filter && sql`(${filter})`;
  }
  const jobIdColumn = findColumn(collection, 'jobId');
  return jobIdColumn && buildJobScope(viewer, jobIdColumn);
}

/**
 * True for rows of a closed job. A job with a scaffold still standing is never archived, because a tag's state is
 * derived from its inspections. Nor is a row written since the job was, which would vanish from its writer's screen.
 */
export function buildArchivedFilter(companyId: string, collection: Collection): SQL {
  const jobs = getTable('jobs');
  const scaffolds = getTable('scaffolds');
  // A scalar subquery probes the index for each row. With `exists`, PostgreSQL hashes every job for each page of the feed.
  return sql`((
    select true from ${jobs}
    where ${jobs.companyId} = ${companyId} and ${jobs.id} = ${findColumn(collection, 'jobId')} and ${jobs.status} = 'closed'
      and ${jobs.updatedAt} >= ${getTable(collection).updatedAt}
      and not exists (
        select 1 from ${scaffolds}
        where ${scaffolds.companyId} = ${companyId} and ${scaffolds.jobId} = ${jobs.id}
          and ${scaffolds.status} <> 'struck' and ${scaffolds.deletedAt} is null)) is true)`;
}

/** Returns the condition for rows that stay on devices, or undefined for all rows. */
export function buildUnarchivedFilter(services: Services, companyId: string, collection: Collection): SQL | undefined {
  if (!getDefinition(collection).archivesWithJob) return undefined;
  return or(
    not(buildArchivedFilter(companyId, collection)),
    ...listBehaviours(services, collection).map((behaviour) => behaviour.buildArchiveExemption?.()),
  );
}

/** Throws 404 for a record that is missing, deleted or hidden from `viewer`. */
export function getVisibleRecord<Name extends Collection>(
  records: CompanyRecords,
  viewer: Viewer,
  collection: Name,
  id: string,
): Promise<RecordOf<Name>> {
  return records.get(collection, id, { where: buildVisibilityFilter(records.services, collection, viewer) });
}
