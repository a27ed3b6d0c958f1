import { sql } from 'drizzle-orm';
import { index, uniqueIndex } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

export const timesheets = defineRecordTable('timesheets', (columns) => [
  index('timesheets_week_index').on(columns.companyId, columns.weekStart),
  uniqueIndex('timesheets_user_week_unique')
    .on(columns.companyId, columns.userId, columns.weekStart)
    .where(sql`deleted_at is null and voided_at is null`),
]);
