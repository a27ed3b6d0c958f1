import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** `spent`: the client answered. `replaced`: the record was revised. `revoked`: it was withdrawn or deleted. */
export type LinkState = 'open' | 'spent' | 'replaced' | 'revoked';

/** Closed links are kept, so that their pages can say what happened. */
export const clientLinks = pgTable(
  'client_links',
  {
    tokenHash: text('token_hash').primaryKey(),
    companyId: uuid('company_id').notNull(),
    /** The page's first path segment. A token is valid only under its own. */
    pathPrefix: text('path_prefix').notNull(),
    recordId: uuid('record_id').notNull(),
    state: text('state').$type<LinkState>().notNull(),
    createdAt: instant('created_at').notNull(),
    closedAt: instant('closed_at'),
  },
  (columns) => [index('client_links_record_index').on(columns.companyId, columns.recordId)],
);
