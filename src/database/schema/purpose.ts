import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { OnboardingTag } from '@/domain/onboarding';
import type { Purpose } from '@/domain/purpose';

import { recordColumns } from './recordColumns';

export const onboardingAnswers = sqliteTable('onboarding_answers', {
  ...recordColumns,
  passions: text('passions').notNull(),
  talents: text('talents').notNull(),
  values: text('values').notNull(),
  vision: text('vision').notNull(),
  tags: text('tags', { mode: 'json' }).$type<OnboardingTag[]>().notNull(),
  completed: integer('completed', { mode: 'boolean' }).notNull(),
});

export const purposes = sqliteTable('purposes', {
  ...recordColumns,
  version: integer('version').notNull(),
  statement: text('statement').notNull(),
  analysis: text('analysis', { mode: 'json' }).$type<Purpose['analysis']>().notNull(),
  sourceEntryIds: text('source_entry_ids', { mode: 'json' }).$type<string[]>().notNull(),
  createdAt: integer('created_at').notNull(),
});
