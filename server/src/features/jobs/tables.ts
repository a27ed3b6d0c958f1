import { uniqueIndex } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

export const clients = defineRecordTable('clients');
export const jobs = defineRecordTable('jobs', (columns) => [
  uniqueIndex('jobs_number_unique').on(columns.companyId, columns.number),
]);
