import { uniqueIndex } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

export const equipmentItems = defineRecordTable('equipmentItems');
export const safetyDocs = defineRecordTable('safetyDocs', (columns) => [
  uniqueIndex('safety_docs_number_unique').on(columns.companyId, columns.kind, columns.number),
]);
export const trainingRecords = defineRecordTable('trainingRecords');
