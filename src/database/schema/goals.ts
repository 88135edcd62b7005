import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Goal } from '@/domain/goal';

import { recordColumns } from './recordColumns';

export const goals = sqliteTable(
  'goals',
  {
    ...recordColumns,
    title: text('title').notNull(),
    specific: text('specific').notNull(),
    measurable: text('measurable').notNull(),
    achievable: text('achievable').notNull(),
    relevant: text('relevant').notNull(),
    timeBound: text('time_bound').notNull(),
    progress: integer('progress').notNull(),
    status: text('status').$type<Goal['status']>().notNull(),
    origin: text('origin').$type<Goal['origin']>().notNull(),
    createdAt: integer('created_at').notNull(),
    completedAt: integer('completed_at'),
  },
  (table) => [index('goals_by_status').on(table.status, table.timeBound)],
);
