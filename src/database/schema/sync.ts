import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/records';

/** The push queue and the tombstones. Content tables hold only records that exist. */
export const syncMetadata = sqliteTable(
  'sync_metadata',
  {
    recordType: text('record_type').$type<RecordType>().notNull(),
    recordId: text('record_id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    pending: integer('pending', { mode: 'boolean' }).notNull(),
    changeTag: text('change_tag'),
  },
  (table) => [
    primaryKey({ columns: [table.recordType, table.recordId] }),
    index('sync_metadata_by_pending').on(table.pending),
  ],
);
