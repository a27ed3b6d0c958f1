import { index } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

export const companies = defineRecordTable('companies');
export const messages = defineRecordTable('messages', (columns) => [
  index('messages_job_id_index').on(columns.companyId, columns.jobId),
]);
