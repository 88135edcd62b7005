import { desc, eq } from 'drizzle-orm';

import type { EntryRevision } from '@/domain/entry';

import type { Queryable } from '../Database';
import { entryRevisions } from '../schema/journal';

/** Returns the revisions of an entry, the most recently written first. */
export function listEntryRevisions(
  { client }: Queryable,
  entryId: string,
): Promise<EntryRevision[]> {
  return client
    .select()
    .from(entryRevisions)
    .where(eq(entryRevisions.entryId, entryId))
    .orderBy(desc(entryRevisions.writtenAt), entryRevisions.id);
}
