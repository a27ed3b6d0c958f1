import { sql } from 'drizzle-orm';
import { uniqueIndex } from 'drizzle-orm/pg-core';
import { defineRecordTable } from '../../database/recordTable';

export const walletItems = defineRecordTable('walletItems');
export const walletLinks = defineRecordTable('walletLinks', (columns) => [
  uniqueIndex('wallet_links_company_unique')
    .on(columns.companyId)
    .where(sql`deleted_at is null`),
]);
