import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PersonaId } from '@/domain/persona';
import type { Settings } from '@/domain/profile';

import { recordColumns } from './recordColumns';

export const profiles = sqliteTable('profiles', {
  ...recordColumns,
  appearance: text('appearance').$type<Settings['appearance']>().notNull(),
  language: text('language').$type<Settings['language']>().notNull(),
  hapticsOn: integer('haptics_on', { mode: 'boolean' }).notNull(),
  defaultPersonaId: text('default_persona_id').$type<PersonaId>().notNull(),
});

export const aiConsents = sqliteTable('ai_consents', {
  ...recordColumns,
  granted: integer('granted', { mode: 'boolean' }).notNull(),
  providerName: text('provider_name').notNull(),
});
