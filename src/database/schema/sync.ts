import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/records';
import type { VersionVector } from '@/domain/versionVector';

/** The push queue and the tombstones. Content tables hold only records that exist. */
export const syncMetadata = sqliteTable(
  'sync_metadata',
  {
    recordType: text('record_type').$type<RecordType>().notNull(),
    recordId: text('record_id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    pending: integer('pending', { mode: 'boolean' }).notNull(),
    /** The version that local edits build on. Null until the record is first pushed or pulled. */
    baseVersion: text('base_version', { mode: 'json' }).$type<VersionVector>(),
    /** When this device first stored the record, by its own clock. */
    storedAt: integer('stored_at').notNull(),
    /** Why the server refused the record. The push skips it until the next sync. */
    pushError: text('push_error'),
    /** The state of a photo's file. Null when this device has nothing to upload. */
    uploadState: text('upload_state', { enum: ['pending', 'synced', 'error'] }),
  },
  (table) => [
    primaryKey({ columns: [table.recordType, table.recordId] }),
    index('sync_metadata_pending')
      .on(table.recordType)
      .where(sql`pending = 1`),
    index('sync_metadata_deleted')
      .on(table.recordType)
      .where(sql`deleted = 1`),
  ],
);

/** One row: how far this device has synced. */
export const syncCheckpoints = sqliteTable('sync_checkpoints', {
  id: text('id').primaryKey(),
  tag: text('tag'),
  dataDeletedAt: integer('data_deleted_at'),
  lastSyncedAt: integer('last_synced_at'),
  /** Set from the arrival of pulled records until their child records have been reconciled. */
  needsReconciliation: integer('needs_reconciliation', { mode: 'boolean' }).notNull(),
});

export type SyncMetadata = typeof syncMetadata.$inferSelect;
export type SyncCheckpoint = Omit<typeof syncCheckpoints.$inferSelect, 'id'>;
