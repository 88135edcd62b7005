import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import {
  isLocalOnly,
  type RecordByType,
  type RecordInput,
  type RecordType,
} from '@/domain/records';

import type { Queryable, Transaction } from './Database';
import { RECORD_TABLES } from './recordTables';
import { syncMetadata } from './schema/sync';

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
export async function saveRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  inputs: RecordInput<Type>[],
): Promise<void> {
  for (const batch of splitIntoBatches(inputs)) {
    const getUpdatedAt = await loadVersionClock(
      transaction,
      type,
      batch.map(({ id }) => id),
    );
    const records = batch.map(
      (input) => ({ ...input, updatedAt: getUpdatedAt(input.id) }) as RecordByType[Type],
    );
    await upsertRows(transaction, type, records);
    const syncedRecords = records.filter((record) => !isLocalOnly(type, record));
    await markPending(transaction, type, syncedRecords, { deleted: false });
  }
}

/** Deletes records, and queues a tombstone for each one that is not local-only. */
export async function deleteRecords(
  transaction: Transaction,
  type: RecordType,
  ids: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    const getUpdatedAt = await loadVersionClock(transaction, type, batch);
    const tombstones = (await findRecords(transaction, type, batch))
      .filter((record) => !isLocalOnly(type, record))
      .map(({ id }) => ({ id, updatedAt: getUpdatedAt(id) }));
    await deleteRows(transaction, type, batch);
    await markPending(transaction, type, tombstones, { deleted: true });
  }
}

/** Writes content rows without queueing them. Features call `saveRecords` instead. */
export async function upsertRows<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: RecordByType[Type][],
): Promise<void> {
  const { deriveColumns } = RECORD_TABLES[type];
  const { table } = RECORD_TABLES[type as RecordType];
  const assignments = Object.entries(getTableColumns(table)).map(
    ([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`] as const,
  );
  await transaction.client
    .insert(table)
    .values(records.map((record) => ({ ...record, ...deriveColumns?.(record) })))
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(assignments) });
  transaction.changedTypes.add(type);
}

/** Deletes content rows without a tombstone. Features call `deleteRecords` instead. */
export async function deleteRows(
  transaction: Transaction,
  type: RecordType,
  ids: string[],
): Promise<void> {
  const { table } = RECORD_TABLES[type];
  await transaction.client.delete(table).where(inArray(table.id, ids));
  transaction.changedTypes.add(type);
}

/** A new version is always later than the one it replaces, even if the device clock is behind. */
async function loadVersionClock(
  { client }: Queryable,
  type: RecordType,
  ids: string[],
): Promise<(id: string) => number> {
  const rows = await client
    .select({ id: syncMetadata.recordId, updatedAt: syncMetadata.updatedAt })
    .from(syncMetadata)
    .where(and(eq(syncMetadata.recordType, type), inArray(syncMetadata.recordId, ids)));
  const previousTimestamps = new Map(rows.map((row) => [row.id, row.updatedAt]));
  return (id) => Math.max(Date.now(), (previousTimestamps.get(id) ?? 0) + 1);
}

async function markPending(
  { client }: Transaction,
  recordType: RecordType,
  versions: { id: string; updatedAt: number }[],
  { deleted }: { deleted: boolean },
): Promise<void> {
  if (versions.length === 0) return;
  await client
    .insert(syncMetadata)
    .values(
      versions.map(({ id, updatedAt }) => ({
        recordType,
        recordId: id,
        updatedAt,
        deleted,
        pending: true,
      })),
    )
    .onConflictDoUpdate({
      target: [syncMetadata.recordType, syncMetadata.recordId],
      set: { updatedAt: sql`excluded.updated_at`, deleted, pending: true },
    });
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
