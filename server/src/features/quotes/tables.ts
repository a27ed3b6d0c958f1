import { defineRecordTable } from '../../database/recordTable';

export const quotes = defineRecordTable('quotes');
