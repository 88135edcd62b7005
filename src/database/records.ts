import { getTableColumns, inArray } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import {
  isLocalOnly,
  type RecordByType,
  type RecordInput,
  type RecordType,
} from '@/domain/records';

import type { Queryable, Transaction } from './Database';
import { RECORD_TABLES } from './recordTables';
import {
  createInitialMetadata,
  findMetadata,
  saveMetadata,
} from './repositories/syncMetadataRepository';
import type { SyncMetadata } from './schema/sync';
import { upsertTableRows } from './upsertTableRows';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

export async function findRecord<Type extends RecordType>(
  database: Queryable,
  type: Type,
  id: string,
): Promise<RecordByType[Type] | null> {
  const [record] = await findRecords(database, type, [id]);
  return record ?? null;
}

/** Returns the records that exist among `ids`, in no particular order. */
export async function findRecords<Type extends RecordType>(
  { client }: Queryable,
  type: Type,
  ids: string[],
): Promise<RecordByType[Type][]> {
  const { table, selection = getTableColumns(table) } = RECORD_TABLES[type as RecordType];
  const rows = await client.select(selection).from(table).where(inArray(table.id, ids));
  return rows as RecordByType[Type][];
}

/** Creates or replaces records, and queues the finished ones for sync. */
export function saveRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  inputs: RecordInput<Type>[],
): Promise<void> {
  const records = inputs.map(
    (input) => ({ ...input, updatedAt: Date.now() }) as RecordByType[Type],
  );
  return saveTimestampedRecords(transaction, type, records);
}

/** Like `saveRecords`, for records whose `updatedAt` is already known, such as imported ones. */
export async function saveTimestampedRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: RecordByType[Type][],
): Promise<void> {
  for (const batch of splitIntoBatches(records)) {
    const ids = batch.map(({ id }) => id);
    const metadataById = await findMetadata(transaction, type, ids);
    const changes = batch.map((record) => {
      const previous = metadataById.get(record.id) ?? createInitialMetadata(type, record.id);
      const metadata = createPendingMetadata(previous, record.updatedAt);
      return { metadata, record: { ...record, updatedAt: metadata.updatedAt } };
    });
    await upsertRows(
      transaction,
      type,
      changes.map(({ record }) => record),
    );
    await saveMetadata(
      transaction,
      changes.filter(({ record }) => !isLocalOnly(type, record)).map(({ metadata }) => metadata),
    );
  }
}

/** Deletes records, and queues a tombstone for each one that was ever queued for sync. */
export async function deleteRecords(
  transaction: Transaction,
  type: RecordType,
  ids: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    const metadataById = await findMetadata(transaction, type, batch);
    const tombstones = [...metadataById.values()]
      .filter(({ deleted }) => !deleted)
      .map((previous) => ({
        ...createPendingMetadata(previous, Date.now()),
        deleted: true,
        uploadState: null,
      }));
    await deleteRows(transaction, type, batch);
    await saveMetadata(transaction, tombstones);
  }
}

/** Writes content rows without queueing them. Features call `saveRecords` instead. */
export async function upsertRows<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: RecordByType[Type][],
): Promise<void> {
  if (records.length === 0) return;
  const { table, deriveColumns } = RECORD_TABLES[type];
  const rows = records.map((record) => ({ ...record, ...deriveColumns?.(record) }));
  await upsertTableRows<SQLiteTable>(transaction, table, rows);
  transaction.changedTypes.add(type);
}

/** Deletes content rows without a tombstone. Features call `deleteRecords` instead. */
export async function deleteRows(
  transaction: Transaction,
  type: RecordType,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const { table } = RECORD_TABLES[type];
  await transaction.client.delete(table).where(inArray(table.id, ids));
  transaction.changedTypes.add(type);
}

function createPendingMetadata(previous: SyncMetadata, updatedAt: number): SyncMetadata {
  return {
    ...previous,
    // A new version is always later than the one it replaces, even if the device clock is behind.
    updatedAt: Math.max(updatedAt, previous.updatedAt + 1),
    deleted: false,
    pending: true,
    pushError: null,
    uploadState: previous.recordType === 'photo' ? 'pending' : null,
  };
}

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
