import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const signInLinks = pgTable('sign_in_links', {
  tokenHash: text('token_hash').primaryKey(),
  email: text('email').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    email: text('email').notNull(),
    /** Null until the person creates or joins a company. */
    companyId: uuid('company_id'),
    userId: uuid('user_id'),
    expiresAt: instant('expires_at').notNull(),
  },
  (columns) => [index('sessions_email_index').on(columns.email)],
);
