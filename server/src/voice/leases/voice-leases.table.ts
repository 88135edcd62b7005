import { pgTable, primaryKey, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../auth/users.table.js';

/** One row for each live voice session. The primary key enforces the limit without a lock. */
export const voiceLeases = pgTable(
  'voice_leases',
  {
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    slotIndex: smallint('slot_index').notNull(),
    leaseId: uuid('lease_id').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.slotIndex] })],
);
