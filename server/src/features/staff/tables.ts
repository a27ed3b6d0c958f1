import { sql } from 'drizzle-orm';
import { uniqueIndex } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

export const users = defineRecordTable('users', (columns) => [
  uniqueIndex('users_login_unique')
    .on(columns.email)
    .where(sql`active and deleted_at is null`),
]);

export const invites = defineRecordTable('invites', (columns) => [
  uniqueIndex('invites_email_unique')
    .on(columns.email, columns.companyId)
    .where(sql`deleted_at is null`),
]);
