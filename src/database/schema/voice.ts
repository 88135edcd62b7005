import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PersonaId } from '@/domain/persona';
import type { VoiceSession } from '@/domain/voiceSession';

import { recordColumns } from './recordColumns';

export const voiceSessions = sqliteTable(
  'voice_sessions',
  {
    ...recordColumns,
    personaId: text('persona_id').$type<PersonaId>().notNull(),
    entryId: text('entry_id'),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at'),
    state: text('state').$type<VoiceSession['state']>().notNull(),
    summary: text('summary'),
    transcript: text('transcript', { mode: 'json' }).$type<VoiceSession['transcript']>().notNull(),
  },
  (table) => [index('voice_sessions_by_entry').on(table.entryId)],
);
