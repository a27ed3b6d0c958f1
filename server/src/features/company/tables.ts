import { defineRecordTable } from '../../database/recordTable';

export const companies = defineRecordTable('companies');
export const messages = defineRecordTable('messages');
