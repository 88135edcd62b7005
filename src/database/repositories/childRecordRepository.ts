import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Photo } from '@/domain/photo';
import type { RecordType } from '@/domain/records';

import type { Queryable } from '../Database';
import { RECORD_TABLES, type ChildRelation } from '../recordTables';
import { photos } from '../schema/journal';
import { syncMetadata } from '../schema/sync';
import { IS_DELETED } from './syncMetadataRepository';

/** Returns the children whose parent has a tombstone on the server. */
export async function listOrphanIds(
  { client }: Queryable,
  { type, parentType, parentIdColumn }: ChildRelation,
): Promise<string[]> {
  const { table } = RECORD_TABLES[type];
  const rows = await client
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(inArray(parentIdColumn, selectSyncedTombstoneIds(parentType)));
  return rows.map(({ id }) => id);
}

/** Returns the photos that still have a row although their tombstone was pulled. */
export function listRemotelyDeletedPhotos({ client }: Queryable): Promise<Photo[]> {
  return client
    .select()
    .from(photos)
    .where(inArray(photos.id, selectSyncedTombstoneIds('photo')));
}

function selectSyncedTombstoneIds(type: RecordType): SQL {
  const { recordId, recordType, pending } = syncMetadata;
  const condition = and(IS_DELETED, eq(recordType, type), eq(pending, false));
  return sql`(select ${recordId} from ${syncMetadata} where ${condition})`;
}
