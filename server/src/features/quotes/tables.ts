import { uniqueIndex } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

export const prices = defineRecordTable('prices');
export const quotes = defineRecordTable('quotes', (columns) => [
  uniqueIndex('quotes_number_unique').on(columns.companyId, columns.number),
]);
