import { pgTable, text } from 'drizzle-orm/pg-core';
import { bytea } from '../database/bytea.js';
import { users } from './users.table.js';

/** Apple's refresh token, kept only so that account deletion can revoke it. */
export const providerTokens = pgTable('provider_tokens', {
  userId: text('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  encryptedRefreshToken: bytea('encrypted_refresh_token').notNull(),
});
