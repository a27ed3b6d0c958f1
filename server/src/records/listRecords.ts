import * as fields from '@soleboard/core/records/fields';
import type { ListPage } from '@soleboard/core/records/protocol';
import { getDefinition, getReadableFields, type Collection } from '@soleboard/core/records/registry';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { mapValues } from 'lodash-es';
import * as z from 'zod';
import type { User } from '../auth/sessions';
import { parseOrRefuse } from '../http/errors';
import { getRecordColumns, type CompanyRecords } from './CompanyRecords';
import { buildVisibilityFilter } from './visibility';

export interface ListQuery {
  limit: number;
  after?: string;
  /** Any foreign key of the collection, and `jobId` if it archives with its job. */
  [referenceField: string]: unknown;
}

const cursorSchema = z.object({
  after: z.tuple([fields.instant, fields.id], 'Pass the `next` value of the previous page.'),
});

export function createListQuerySchema(collection: Collection): z.ZodType<ListQuery> {
  const { references = {}, archivesWithJob } = getDefinition(collection);
  return z.object({
    ...mapValues(references, () => fields.id.optional()),
    ...(archivesWithJob && { jobId: fields.id.optional() }),
    limit: z.coerce.number().int().min(1).max(500).default(50),
    after: z.string().optional(),
  });
}

function buildCursorFilter(collection: Collection, after: string): SQL {
  const columns = getRecordColumns(collection);
  const [createdAt, id] = parseOrRefuse(cursorSchema, { after: after.split('_') }).after;
  return sql`(${columns.createdAt}, ${columns.id}) < (${createdAt}::timestamptz, ${id}::uuid)`;
}

/** Returns one page of the records that `user` may see, newest first. */
export async function listRecords(
  records: CompanyRecords,
  user: User,
  collection: Collection,
  query: ListQuery,
): Promise<ListPage<object>> {
  const { limit, after, ...references } = query;
  const columns = getRecordColumns(collection);
  const rows = await records.select(collection, {
    where: and(
      buildVisibilityFilter(records.services, collection, { user }),
      after ? buildCursorFilter(collection, after) : undefined,
      ...Object.entries(references).map(([field, id]) => eq(columns[field], id)),
    ),
    orderBy: [desc(columns.createdAt), desc(columns.id)],
    limit: limit + 1,
  });
  const last = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map((row) => getReadableFields(collection, user, row)),
    next: last && `${last.createdAt}_${last.id}`,
  };
}
