import { desc, eq } from 'drizzle-orm';

import type { Entry } from '@/domain/entry';

import type { Queryable } from '../Database';
import { entries } from '../schema/journal';

/** Returns the newest `limit` entries that are not hidden from the coach. */
export function listEntriesForCoach(
  { client }: Queryable,
  limit: number,
): Promise<Pick<Entry, 'id' | 'title' | 'area' | 'mood' | 'body'>[]> {
  const { id, title, area, mood, body } = entries;
  return client
    .select({ id, title, area, mood, body })
    .from(entries)
    .where(eq(entries.hiddenFromCoach, false))
    .orderBy(desc(entries.entryDate), desc(entries.id))
    .limit(limit);
}
