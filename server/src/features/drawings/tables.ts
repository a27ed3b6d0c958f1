import { defineRecordTable } from '../../database/recordTable';

export const drawings = defineRecordTable('drawings');
