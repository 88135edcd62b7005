import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/users.table.js';

export const syncStates = pgTable('sync_states', {
  userId: text('user_id')
    .primaryKey()
    .references(() => users.id),
  epoch: uuid('epoch').notNull().defaultRandom(),
  lastChangeNumber: bigint('last_change_number', { mode: 'number' }).notNull().default(0),
  /** The size of the user's records and photos, which the storage quota limits. */
  storedBytes: bigint('stored_bytes', { mode: 'number' }).notNull().default(0),
});

export type SyncState = typeof syncStates.$inferSelect;
