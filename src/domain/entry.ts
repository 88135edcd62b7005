import { z } from 'zod';

import { baseRecordSchema, recordIdSchema, timestampSchema } from './baseRecord';
import { LIFE_AREAS, type LifeArea } from './lifeArea';
import { MOODS, type Mood } from './mood';
import { truncateText } from './text';

export const ENTRY_TITLE_MAX_LENGTH = 80;
export const ENTRY_BODY_MAX_LENGTH = 10_000;
export const ENTRY_MAX_PHOTO_COUNT = 5;
const LABEL_MAX_LENGTH = 32;

const entryContentShape = {
  title: z.string().max(ENTRY_TITLE_MAX_LENGTH).nullable(),
  body: z.string().max(ENTRY_BODY_MAX_LENGTH).min(1),
  photoIds: z.array(recordIdSchema).max(ENTRY_MAX_PHOTO_COUNT),
};

export const entrySchema = baseRecordSchema.extend({
  ...entryContentShape,
  area: z.enum(LIFE_AREAS),
  mood: z.enum(MOODS),
  source: z.enum(['written', 'voice']),
  voiceSessionId: recordIdSchema.nullable(),
  hiddenFromCoach: z.boolean(),
  entryDate: z.iso.datetime({ offset: true, precision: 0 }),
  createdAt: timestampSchema,
});

/** The content of an entry version that lost a concurrent edit. */
export const entryRevisionSchema = baseRecordSchema.extend({
  ...entryContentShape,
  entryId: recordIdSchema,
  writtenAt: timestampSchema,
});

export type Entry = z.infer<typeof entrySchema>;
export type EntryRevision = z.infer<typeof entryRevisionSchema>;

/** What a list shows of an entry. `body` may hold only the start of the text. */
export type EntrySummary = Omit<Entry, 'voiceSessionId' | 'createdAt' | 'updatedAt'>;

export interface EntryFilter {
  area?: LifeArea;
  mood?: Mood;
  /** A calendar day, `YYYY-MM-DD`. */
  day?: string;
  /** Every word must occur in the title or the body. Case and accents are ignored. */
  searchText?: string;
}

export function isFilterActive(filter: EntryFilter): boolean {
  return Object.values(filter).some(Boolean);
}

/** A one-line name for links to the entry: its title, or the start of its body. */
export function getEntryLabel({ title, body }: Pick<Entry, 'title' | 'body'>): string {
  if (title) return title;
  const text = body.trim().replace(/\s+/g, ' ');
  const label = truncateText(text, LABEL_MAX_LENGTH);
  return label === text ? label : `${label.trimEnd()}…`;
}
