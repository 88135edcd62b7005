import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordByType, RecordType } from '@/domain/records';

import { aiConsents, profiles } from './schema/account';
import { chatMessages, chatThreads } from './schema/chat';
import { goals } from './schema/goals';
import { deriveEntryColumns, entries, entryRevisions, photos } from './schema/journal';
import { onboardingAnswers, purposes } from './schema/purpose';
import { voiceSessions } from './schema/voice';

interface RecordTable<Row> {
  table: SQLiteTable & { id: SQLiteColumn; $inferSelect: Row };
  /** The columns that form the record, when the table also has derived columns. */
  selection?: Record<string, SQLiteColumn>;
  deriveColumns?: (record: Row) => object;
}

const { searchText: _searchText, ...entryColumns } = getTableColumns(entries);

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<RecordByType[Type]> } = {
  profile: { table: profiles },
  aiConsent: { table: aiConsents },
  onboardingAnswers: { table: onboardingAnswers },
  purpose: { table: purposes },
  entry: { table: entries, selection: entryColumns, deriveColumns: deriveEntryColumns },
  entryRevision: { table: entryRevisions },
  photo: { table: photos },
  voiceSession: { table: voiceSessions },
  chatThread: { table: chatThreads },
  chatMessage: { table: chatMessages },
  goal: { table: goals },
};

/** The record types that exist only as part of a parent record. */
export const CHILD_RELATIONS = [
  { type: 'entryRevision', parentType: 'entry', parentIdColumn: entryRevisions.entryId },
  { type: 'photo', parentType: 'entry', parentIdColumn: photos.entryId },
  { type: 'voiceSession', parentType: 'entry', parentIdColumn: voiceSessions.entryId },
  { type: 'chatMessage', parentType: 'chatThread', parentIdColumn: chatMessages.threadId },
] as const;

export type ChildRelation = (typeof CHILD_RELATIONS)[number];
