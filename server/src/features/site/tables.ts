import { defineRecordTable } from '../../database/recordTable';

export const scaffolds = defineRecordTable('scaffolds');
