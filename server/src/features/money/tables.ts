import { sql } from 'drizzle-orm';
import { check, uniqueIndex } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

export const invoices = defineRecordTable('invoices', (columns) => [
  uniqueIndex('invoices_number_unique').on(columns.companyId, columns.number),
  uniqueIndex('invoices_quote_unique')
    .on(columns.companyId, columns.quoteId)
    .where(sql`deleted_at is null`),
  check('invoices_not_overpaid', sql`paid_pence between 0 and total_pence`),
]);
export const cancelledInvoices = defineRecordTable('cancelledInvoices');
export const payments = defineRecordTable('payments');
