import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';

import type { RecordType } from '@/domain/records';

import type { Queryable, Transaction } from '../Database';
import { syncMetadata, type SyncMetadata } from '../schema/sync';
import { upsertTableRows } from '../upsertTableRows';

// These conditions have no parameters, so that SQLite matches them to the partial indexes.
export const IS_PENDING = sql`${syncMetadata.pending} = 1`;
export const IS_DELETED = sql`${syncMetadata.deleted} = 1`;

/** The metadata of a record that this device has never stored. */
export function createInitialMetadata(recordType: RecordType, recordId: string): SyncMetadata {
  return {
    recordType,
    recordId,
    updatedAt: 0,
    deleted: false,
    pending: false,
    baseVersion: null,
    storedAt: Date.now(),
    pushError: null,
    uploadState: null,
  };
}

/** Returns the metadata that exists among `ids`, by record id. */
export async function findMetadata(
  { client }: Queryable,
  type: RecordType,
  ids: string[],
): Promise<Map<string, SyncMetadata>> {
  const rows = await client
    .select()
    .from(syncMetadata)
    .where(and(eq(syncMetadata.recordType, type), inArray(syncMetadata.recordId, ids)));
  return new Map(rows.map((row) => [row.recordId, row]));
}

export function saveMetadata(transaction: Transaction, rows: SyncMetadata[]): Promise<void> {
  return upsertTableRows(transaction, syncMetadata, rows);
}

/** Returns pending records that the server has not refused during this sync. */
export function listPushableMetadata(
  { client }: Queryable,
  limit: number,
  type?: RecordType,
): Promise<SyncMetadata[]> {
  const hasType = type && eq(syncMetadata.recordType, type);
  return client
    .select()
    .from(syncMetadata)
    .where(and(IS_PENDING, isNull(syncMetadata.pushError), hasType))
    .limit(limit);
}

export async function clearPushErrors({ client }: Queryable): Promise<void> {
  await client
    .update(syncMetadata)
    .set({ pushError: null })
    .where(and(IS_PENDING, isNotNull(syncMetadata.pushError)));
}

/** Queues every record, tombstone and photo file again. */
export async function markAllPending({ client }: Transaction): Promise<void> {
  await client.update(syncMetadata).set({ pending: true });
  await client
    .update(syncMetadata)
    .set({ uploadState: 'pending' })
    .where(and(eq(syncMetadata.recordType, 'photo'), eq(syncMetadata.deleted, false)));
}
