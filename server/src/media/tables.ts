import { foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const media = pgTable(
  'media',
  {
    companyId: uuid('company_id').notNull(),
    key: text('key').notNull(),
    contentType: text('content_type').notNull(),
    /** Names the file in the store, so stored bytes can never be replaced by different ones. */
    sha256: text('sha256').notNull(),
    /** Null for a file that the server made or a client page received. */
    uploadedBy: uuid('uploaded_by'),
    createdAt: instant('created_at').notNull(),
  },
  (columns) => [primaryKey({ columns: [columns.companyId, columns.key] })],
);

/** Which records name each file. A file is readable by anyone who can read one of them. */
export const mediaLinks = pgTable(
  'media_links',
  {
    companyId: uuid('company_id').notNull(),
    key: text('key').notNull(),
    collection: text('collection').notNull(),
    recordId: uuid('record_id').notNull(),
  },
  (columns) => [
    primaryKey({
      name: 'media_links_pk',
      columns: [columns.companyId, columns.key, columns.collection, columns.recordId],
    }),
    index('media_links_record_index').on(columns.companyId, columns.recordId),
    foreignKey({
      name: 'media_links_media_fk',
      columns: [columns.companyId, columns.key],
      foreignColumns: [media.companyId, media.key],
    }),
  ],
);
