import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Entry } from '@/domain/entry';
import type { LifeArea } from '@/domain/lifeArea';
import type { Mood } from '@/domain/mood';
import { normalizeSearchText } from '@/domain/text';

import { recordColumns } from './recordColumns';

export const entries = sqliteTable(
  'entries',
  {
    ...recordColumns,
    area: text('area').$type<LifeArea>().notNull(),
    mood: text('mood').$type<Mood>().notNull(),
    source: text('source').$type<Entry['source']>().notNull(),
    voiceSessionId: text('voice_session_id'),
    hiddenFromCoach: integer('hidden_from_coach', { mode: 'boolean' }).notNull(),
    entryDate: text('entry_date').notNull(),
    createdAt: integer('created_at').notNull(),
    photoIds: text('photo_ids', { mode: 'json' }).$type<string[]>().notNull(),
    title: text('title'),
    body: text('body').notNull(),
    searchText: text('search_text').notNull(),
  },
  // One index for each combination of filters, so that a page never scans rows that it skips.
  ({ area, mood, entryDate, id }) => [
    index('entries_by_date').on(entryDate, id),
    index('entries_by_area').on(area, entryDate, id),
    index('entries_by_mood').on(mood, entryDate, id),
    index('entries_by_area_and_mood').on(area, mood, entryDate, id),
  ],
);

export function deriveEntryColumns(entry: Entry): { searchText: string } {
  return { searchText: normalizeSearchText(`${entry.title ?? ''}\n${entry.body}`) };
}

export const entryRevisions = sqliteTable(
  'entry_revisions',
  {
    ...recordColumns,
    entryId: text('entry_id').notNull(),
    writtenAt: integer('written_at').notNull(),
    photoIds: text('photo_ids', { mode: 'json' }).$type<string[]>().notNull(),
    title: text('title'),
    body: text('body').notNull(),
  },
  (table) => [index('entry_revisions_by_entry').on(table.entryId)],
);

export const photos = sqliteTable(
  'photos',
  {
    ...recordColumns,
    entryId: text('entry_id').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
  },
  (table) => [index('photos_by_entry').on(table.entryId)],
);
