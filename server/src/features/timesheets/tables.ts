import { sql } from 'drizzle-orm';
import { date, index, jsonb, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

export const timesheets = defineRecordTable('timesheets', (columns) => [
  index('timesheets_week_index').on(columns.companyId, columns.weekStart),
  uniqueIndex('timesheets_user_week_unique')
    .on(columns.companyId, columns.userId, columns.weekStart)
    .where(sql`deleted_at is null and voided_at is null`),
]);

/** Each gang that a booking had before it was changed, moved to another week, cancelled or deleted. */
export const formerGangs = pgTable(
  'former_gangs',
  {
    companyId: uuid('company_id').notNull(),
    weekStart: date('week_start').notNull(),
    userIds: jsonb('user_ids').$type<string[]>().notNull(),
  },
  (columns) => [index('former_gangs_week_index').on(columns.companyId, columns.weekStart)],
);
