import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from '../auth/users.table.js';
import { bytea } from '../database/bytea.js';

/** The JPEG bytes of `photo` records. A row exists only while its record is not deleted. */
export const photos = pgTable(
  'photos',
  {
    userId: text('user_id')
      .notNull()
      .references(() => users.id),
    id: text('id').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    encryptedContent: bytea('encrypted_content').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export type PhotoRow = typeof photos.$inferSelect;
