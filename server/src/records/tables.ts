import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** One row per company. Every write transaction locks it first, so revisions commit in order. */
export const revisionCounters = pgTable('revision_counters', {
  companyId: uuid('company_id').primaryKey(),
  revision: bigint('revision', { mode: 'number' }).notNull(),
  /** The commit that reached `revision`. */
  commitId: uuid('commit_id'),
});

/** One row for each transaction that changed a company's records. */
export const commits = pgTable(
  'commits',
  { companyId: uuid('company_id').notNull(), id: uuid('id').notNull() },
  (columns) => [primaryKey({ columns: [columns.companyId, columns.id] })],
);

export const numberCounters = pgTable(
  'number_counters',
  {
    companyId: uuid('company_id').notNull(),
    series: text('series').notNull(),
    lastNumber: bigint('last_number', { mode: 'number' }).notNull(),
  },
  (columns) => [primaryKey({ columns: [columns.companyId, columns.series] })],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    companyId: uuid('company_id').notNull(),
    /** SHA-256 of the user id, method, URL and `Idempotency-Key` header; for a refusal, also of the attempt id. */
    requestHash: text('request_hash').notNull(),
    statusCode: integer('status_code').notNull(),
    response: jsonb('response').$type<object>().notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (columns) => [primaryKey({ columns: [columns.companyId, columns.requestHash] })],
);

/** Who is, or once was, booked on each job. Derived from bookings and the job's inspector. */
export const jobAccess = pgTable(
  'job_access',
  {
    companyId: uuid('company_id').notNull(),
    userId: uuid('user_id').notNull(),
    jobId: uuid('job_id').notNull(),
    isCurrent: boolean('is_current').notNull(),
  },
  (columns) => [
    primaryKey({ columns: [columns.companyId, columns.userId, columns.jobId] }),
    index('job_access_job_index').on(columns.companyId, columns.jobId),
  ],
);
