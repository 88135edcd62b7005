import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

/** A row outlives account deletion, so that a stale device cannot upload deleted records again. */
export const users = pgTable('users', {
  id: text('id').primaryKey(),
  dataDeletedAt: bigint('data_deleted_at', { mode: 'number' }),
});
