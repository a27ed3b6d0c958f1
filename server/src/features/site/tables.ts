import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { date, index, pgTable, primaryKey, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

/** The SQL equivalent of `normalizeTagCode`. */
export function buildNormalizedTagCode(tagCodeColumn: SQLWrapper): SQL {
  return sql`upper(regexp_replace(${tagCodeColumn}, '[^A-Za-z0-9]', '', 'g'))`;
}

export const scaffolds = defineRecordTable('scaffolds', (columns) => [
  uniqueIndex('scaffolds_tag_code_unique').on(buildNormalizedTagCode(columns.tagCode)),
]);
export const handovers = defineRecordTable('handovers', (columns) => [
  index('handovers_job_id_index').on(columns.companyId, columns.jobId),
]);
export const inspections = defineRecordTable('inspections', (columns) => [
  index('inspections_job_id_index').on(columns.companyId, columns.jobId),
]);
export const alterations = defineRecordTable('alterations', (columns) => [
  index('alterations_job_id_index').on(columns.companyId, columns.jobId),
]);
export const photos = defineRecordTable('photos');
export const reminderPreferences = defineRecordTable('reminderPreferences');

/** The last London date on which each person's list of due inspections was queued. */
export const dueListMails = pgTable(
  'due_list_mails',
  {
    companyId: uuid('company_id').notNull(),
    userId: uuid('user_id').notNull(),
    lastDate: date('last_date').notNull(),
  },
  (columns) => [primaryKey({ columns: [columns.companyId, columns.userId] })],
);
