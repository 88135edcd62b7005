import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { EntryFilter, EntrySummary } from '@/domain/entry';
import { normalizeSearchText } from '@/domain/text';

import type { Queryable, Transaction } from '../Database';
import { deleteRecords } from '../records';
import { entries, entryRevisions, photos } from '../schema/journal';
import { voiceSessions } from '../schema/voice';

export const ENTRY_PAGE_SIZE = 30;
const EXCERPT_LENGTH = 240;

/** The last entry of the previous page. */
export type EntryCursor = Pick<EntrySummary, 'entryDate' | 'id'>;

const summaryColumns = {
  id: entries.id,
  area: entries.area,
  mood: entries.mood,
  source: entries.source,
  hiddenFromCoach: entries.hiddenFromCoach,
  entryDate: entries.entryDate,
  photoIds: entries.photoIds,
  title: entries.title,
  body: sql<string>`substr(${entries.body}, 1, ${EXCERPT_LENGTH})`,
};

/** Returns the next `ENTRY_PAGE_SIZE` entries that match `filter`, the newest first. */
export function listEntryPage(
  { client }: Queryable,
  filter: EntryFilter = {},
  cursor?: EntryCursor,
): Promise<EntrySummary[]> {
  const isAfterCursor =
    cursor && sql`(${entries.entryDate}, ${entries.id}) < (${cursor.entryDate}, ${cursor.id})`;
  return client
    .select(summaryColumns)
    .from(entries)
    .where(and(buildFilterCondition(filter), isAfterCursor))
    .orderBy(desc(entries.entryDate), desc(entries.id))
    .limit(ENTRY_PAGE_SIZE);
}

export async function listPhotoIds({ client }: Queryable): Promise<string[]> {
  const rows = await client.select({ id: photos.id }).from(photos);
  return rows.map(({ id }) => id);
}

/**
 * Deletes an entry with its revisions, photo records and voice session.
 * Returns the ids of the photos, whose files the caller deletes after the commit.
 */
export async function deleteEntryRecords(
  transaction: Transaction,
  entryId: string,
): Promise<string[]> {
  async function listChildIds(
    table: typeof entryRevisions | typeof photos | typeof voiceSessions,
  ): Promise<string[]> {
    const rows = await transaction.client
      .select({ id: table.id })
      .from(table)
      .where(eq(table.entryId, entryId));
    return rows.map(({ id }) => id);
  }

  const photoIds = await listChildIds(photos);
  await deleteRecords(transaction, 'photo', photoIds);
  await deleteRecords(transaction, 'entryRevision', await listChildIds(entryRevisions));
  await deleteRecords(transaction, 'voiceSession', await listChildIds(voiceSessions));
  await deleteRecords(transaction, 'entry', [entryId]);
  return photoIds;
}

function buildFilterCondition({ area, mood, day, searchText = '' }: EntryFilter): SQL | undefined {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  return and(
    area && eq(entries.area, area),
    mood && eq(entries.mood, mood),
    day ? between(entries.entryDate, `${day}T00`, `${day}T24`) : undefined,
    // Unlike LIKE, instr() has no wildcard characters.
    ...words.map((word) => sql`instr(${entries.searchText}, ${word}) > 0`),
  );
}
