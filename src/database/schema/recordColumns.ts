import { integer, text } from 'drizzle-orm/sqlite-core';

export const recordColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
};
