import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ChatMessage } from '@/domain/chat';

import { recordColumns } from './recordColumns';

export const chatThreads = sqliteTable('chat_threads', {
  ...recordColumns,
  title: text('title').notNull(),
  createdAt: integer('created_at').notNull(),
});

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    ...recordColumns,
    threadId: text('thread_id').notNull(),
    role: text('role').$type<ChatMessage['role']>().notNull(),
    text: text('text').notNull(),
    state: text('state').$type<ChatMessage['state']>().notNull(),
    blockReason: text('block_reason').$type<ChatMessage['blockReason']>(),
    sources: text('sources', { mode: 'json' }).$type<ChatMessage['sources']>().notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    index('chat_messages_by_thread').on(table.threadId, table.createdAt, table.id),
    index('chat_messages_by_state').on(table.state),
  ],
);
