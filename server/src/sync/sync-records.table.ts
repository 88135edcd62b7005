import { bigint, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytea } from '../database/bytea.js';
import type { RecordType } from './sync.schemas.js';
import type { VersionVector } from './version-vector.js';

export const syncRecords = pgTable(
  'sync_records',
  {
    // No foreign key: every writer has locked the user's row, and a check for each row is slow.
    userId: text('user_id').notNull(),
    type: text('type').$type<RecordType>().notNull(),
    id: text('id').notNull(),
    updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
    version: jsonb('version').$type<VersionVector>().notNull(),
    changeNumber: bigint('change_number', { mode: 'number' }).notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    /** Null for a tombstone. */
    encryptedPayload: bytea('encrypted_payload'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.type] }),
    index('sync_records_change_index').on(table.userId, table.changeNumber),
  ],
);

export type SyncRecordRow = typeof syncRecords.$inferSelect;
