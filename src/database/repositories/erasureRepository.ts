import { and, eq, isNotNull, lte, notInArray, or } from 'drizzle-orm';

import { RECORD_TYPES } from '@/domain/records';

import type { Transaction } from '../Database';
import { CHILD_RELATIONS, RECORD_TABLES } from '../recordTables';
import { photos } from '../schema/journal';
import { syncMetadata } from '../schema/sync';

/**
 * Removes every record, without tombstones, except the never-pushed ones created after `cutoff`.
 * Returns the ids of the remaining photos.
 */
export async function eraseRecords(transaction: Transaction, cutoff: number): Promise<string[]> {
  const { client, changedTypes } = transaction;
  const { recordId, recordType, baseVersion, storedAt } = syncMetadata;
  await client.delete(syncMetadata).where(or(isNotNull(baseVersion), lte(storedAt, cutoff)));

  for (const type of RECORD_TYPES) {
    const { table } = RECORD_TABLES[type];
    const keptIds = client.select({ recordId }).from(syncMetadata).where(eq(recordType, type));
    await client.delete(table).where(notInArray(table.id, keptIds));
    changedTypes.add(type);
  }

  for (const { type, parentType, parentIdColumn } of CHILD_RELATIONS) {
    const { table } = RECORD_TABLES[type];
    const { table: parentTable } = RECORD_TABLES[parentType];
    const parentIds = client.select({ id: parentTable.id }).from(parentTable);
    await client.delete(table).where(notInArray(parentIdColumn, parentIds));
    const keptIds = client.select({ id: table.id }).from(table);
    await client
      .delete(syncMetadata)
      .where(and(eq(recordType, type), notInArray(recordId, keptIds)));
  }

  const keptPhotos = await client.select({ id: photos.id }).from(photos);
  return keptPhotos.map(({ id }) => id);
}
