/** Revisions are reused after a backup is restored. Commit ids are random, so they show whether history was lost. */
import * as fields from '@soleboard/core/records/fields';
import { KNOWN_COMMITS_HEADER, RESTORED_ERROR_CODE } from '@soleboard/core/records/protocol';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { uniq } from 'lodash-es';
import * as z from 'zod';
import type { Executor } from '../database/connection';
import { ApiError, parseOrRefuse } from '../http/errors';
import { commits, revisionCounters } from '../records/tables';
import { CHANGE_CHANNEL } from './ChangeListener';

const commitIdsSchema = z.array(fields.id).max(10);

/** Logs the commit, advances the company's counter and notifies waiting devices, in one statement. */
export async function publishCommit(
  executor: Executor,
  { companyId, commitId, revision }: { companyId: string; commitId: string | null; revision: number },
): Promise<void> {
  await executor.execute(sql`
    with logged as (insert into ${commits} (company_id, id) values (${companyId}, ${commitId})),
      advanced as (
        update ${revisionCounters} set revision = ${revision}, commit_id = ${commitId} where company_id = ${companyId})
    select pg_notify(${CHANGE_CHANNEL}, ${companyId})`);
}

/** Throws 409 if `request` names a commit that the company's log lacks. */
export async function assertCommitsExist(request: FastifyRequest, companyId: string): Promise<void> {
  const header = request.headers[KNOWN_COMMITS_HEADER];
  if (!header) return;
  const ids = uniq(parseOrRefuse(commitIdsSchema, String(header).split(',')));
  const { database } = request.server.services;
  const foundCount = await database.$count(commits, and(eq(commits.companyId, companyId), inArray(commits.id, ids)));
  if (foundCount < ids.length) {
    throw new ApiError(409, RESTORED_ERROR_CODE, 'Your records were restored from a backup and must download again.');
  }
}
