import type { Transaction } from '@/database/Database';
import { findRecords } from '@/database/records';
import { updateCheckpoint } from '@/database/repositories/syncCheckpointRepository';
import {
  findMetadata,
  listPushableMetadata,
  saveMetadata,
} from '@/database/repositories/syncMetadataRepository';
import type { SyncMetadata } from '@/database/schema/sync';
import { getLocalVersion } from '@/domain/versionVector';

import type { ApiSchemas } from '../api/types';
import { groupBy } from '@/domain/groupBy';
import { requestPush, type SyncRecord } from './syncApi';
import type { SyncContext } from './syncContext';

const MAX_PAGE_RECORD_COUNT = 500;
/** In UTF-16 code units of at most 3 bytes each, which keeps a request below the 4 MB limit. */
const MAX_PAGE_JSON_LENGTH = 1024 * 1024;

type PushResult = ApiSchemas['PushResult'];

/** Pushes the next page of pending records. Returns null if there are none. */
export async function pushPage(context: SyncContext): Promise<{ hasMore: boolean } | null> {
  const { database, deviceId } = context;
  const records = await database.runTransaction((transaction) => readPage(transaction, deviceId));
  if (records.length === 0) return null;

  const { results, tag, hasMore } = await requestPush(context, records);
  await database.runTransaction(async (transaction) => {
    await saveResults(transaction, records, results);
    await updateCheckpoint(transaction, { tag });
  });
  return { hasMore };
}

async function readPage(transaction: Transaction, deviceId: string): Promise<SyncRecord[]> {
  // Entries go first and alone. Another device would delete a photo or revision as an orphan if it
  // arrived before the entry version that it belongs to.
  const entryRows = await listPushableMetadata(transaction, MAX_PAGE_RECORD_COUNT, 'entry');
  const rows =
    entryRows.length > 0
      ? entryRows
      : await listPushableMetadata(transaction, MAX_PAGE_RECORD_COUNT);
  const records = await loadSyncRecords(transaction, rows, deviceId);

  const page = limitJsonLength(records);
  if (page.length === 0 && records.length > 0) {
    await saveResults(transaction, records.slice(0, 1), ['payload_too_large']);
    return readPage(transaction, deviceId);
  }
  return page;
}

async function loadSyncRecords(
  transaction: Transaction,
  rows: SyncMetadata[],
  deviceId: string,
): Promise<SyncRecord[]> {
  const syncRecords: SyncRecord[] = [];
  for (const [type, group] of groupBy(rows, (row) => row.recordType)) {
    const ids = group.filter((row) => !row.deleted).map((row) => row.recordId);
    const records = await findRecords(transaction, type, ids);
    const payloads = new Map(records.map(({ id, updatedAt, ...payload }) => [id, payload]));
    for (const row of group) {
      syncRecords.push({
        type,
        id: row.recordId,
        updatedAt: row.updatedAt,
        version: getLocalVersion(row, deviceId),
        payload: payloads.get(row.recordId) ?? null,
      });
    }
  }
  return syncRecords;
}

function limitJsonLength(records: SyncRecord[]): SyncRecord[] {
  let jsonLength = 0;
  for (const [index, record] of records.entries()) {
    jsonLength += JSON.stringify(record).length;
    if (jsonLength > MAX_PAGE_JSON_LENGTH) return records.slice(0, index);
  }
  return records;
}

async function saveResults(
  transaction: Transaction,
  records: SyncRecord[],
  results: PushResult[],
): Promise<void> {
  const outcomes = records.map((record, index) => ({ record, result: results[index] }));
  for (const [type, group] of groupBy(outcomes, ({ record }) => record.type)) {
    const ids = group.map(({ record }) => record.id);
    const metadataById = await findMetadata(transaction, type, ids);
    const rows = group.flatMap(({ record, result = 'invalid_request' }) => {
      const metadata = metadataById.get(record.id);
      return metadata ? applyResult(metadata, record, result) : [];
    });
    await saveMetadata(transaction, rows);
  }
}

function applyResult(metadata: SyncMetadata, pushed: SyncRecord, result: PushResult): SyncMetadata {
  const wasEditedDuringPush = metadata.updatedAt !== pushed.updatedAt;
  if (result === 'accepted') {
    return { ...metadata, baseVersion: pushed.version, pending: wasEditedDuringPush };
  }
  return wasEditedDuringPush ? metadata : { ...metadata, pushError: result };
}
