import { defineRecordTable } from '../../database/recordTable';

export const invoices = defineRecordTable('invoices');
