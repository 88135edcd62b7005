import { integer, pgTable } from 'drizzle-orm/pg-core';
import { bytea } from '../database/bytea.js';

/** One row, encrypted with the key that this database was first used with. */
export const keyChecks = pgTable('key_checks', {
  id: integer('id').primaryKey(),
  encryptedValue: bytea('encrypted_value').notNull(),
});
