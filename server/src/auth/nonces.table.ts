import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const nonces = pgTable(
  'nonces',
  {
    nonceHash: text('nonce_hash').primaryKey(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
