import type { Transaction } from '@/database/Database';
import { deleteRows, findRecord, saveRecords, upsertRows } from '@/database/records';
import {
  createInitialMetadata,
  findMetadata,
  saveMetadata,
} from '@/database/repositories/syncMetadataRepository';
import type { SyncMetadata } from '@/database/schema/sync';
import {
  createRevisionFromEntry,
  resolveEntryConflict,
  selectLaterVersion,
} from '@/domain/conflicts';
import type { Entry } from '@/domain/entry';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordByType, type RecordType } from '@/domain/records';
import {
  compareVersions,
  getLocalVersion,
  mergeVersions,
  type VersionVector,
} from '@/domain/versionVector';

import type { SyncRecord } from './syncApi';
import type { SyncContext } from './syncContext';

/** Null stands for a deleted record. */
type Content = RecordByType[RecordType] | null;

interface RemoteRecord {
  id: string;
  updatedAt: number;
  version: VersionVector;
  content: Content;
}

interface Change {
  metadata: SyncMetadata;
  /** Absent when the stored content stays as it is. */
  content?: Content;
}

/** Merges pulled records of one type into the database. It skips those that it cannot read. */
export async function applyRemoteRecords(
  context: SyncContext,
  transaction: Transaction,
  type: RecordType,
  syncRecords: SyncRecord[],
): Promise<void> {
  if (!RECORD_TYPES.includes(type)) return;
  const remoteRecords = syncRecords.flatMap((record) => parseSyncRecord(record) ?? []);
  const ids = remoteRecords.map(({ id }) => id);
  const metadataById = await findMetadata(transaction, type, ids);

  const changes: Change[] = [];
  for (const remote of remoteRecords) {
    const local = metadataById.get(remote.id);
    changes.push(
      local
        ? await mergeRecord(context, transaction, local, remote)
        : acceptRemoteRecord(createInitialMetadata(type, remote.id), remote),
    );
  }
  await saveChanges(transaction, type, changes);
}

function parseSyncRecord({
  type,
  id,
  updatedAt,
  version,
  payload,
}: SyncRecord): RemoteRecord | null {
  if (payload === null) return { id, updatedAt, version, content: null };
  const { data } = RECORD_SCHEMAS[type].safeParse({ ...payload, id, updatedAt });
  return data ? { id, updatedAt, version, content: data } : null;
}

async function mergeRecord(
  context: SyncContext,
  transaction: Transaction,
  local: SyncMetadata,
  remote: RemoteRecord,
): Promise<Change> {
  const localVersion = getLocalVersion(local, context.deviceId);
  switch (compareVersions(remote.version, localVersion)) {
    case 'newer':
      return acceptRemoteRecord(local, remote);
    case 'equal':
      return { metadata: acceptRemoteRecord(local, remote).metadata };
    case 'older':
      return { metadata: { ...local, pending: true } };
    case 'concurrent': {
      // The resolution is a new local write that follows both versions.
      const winner = await resolveConflict(context, transaction, local, remote);
      const updatedAt = Math.max(local.updatedAt, remote.updatedAt) + 1;
      const baseVersion = mergeVersions(localVersion, remote.version);
      return createChange(
        { ...local, updatedAt, baseVersion, pending: true },
        winner && { ...winner, updatedAt },
      );
    }
  }
}

function acceptRemoteRecord(local: SyncMetadata, remote: RemoteRecord): Change {
  const { updatedAt, version, content } = remote;
  return createChange({ ...local, updatedAt, baseVersion: version, pending: false }, content);
}

function createChange(metadata: SyncMetadata, content: Content): Change {
  const deleted = content === null;
  const uploadState = deleted ? null : metadata.uploadState;
  return { metadata: { ...metadata, deleted, uploadState, pushError: null }, content };
}

/** Returns the winning content, and saves the losing text of an entry as a revision. */
async function resolveConflict(
  { createId }: SyncContext,
  transaction: Transaction,
  { recordType, recordId, updatedAt, deleted }: SyncMetadata,
  remote: RemoteRecord,
): Promise<Content> {
  const content = deleted ? null : await findRecord(transaction, recordType, recordId);
  const local = { updatedAt, content };
  if (recordType !== 'entry') return selectLaterVersion(local, remote).content;

  const { winner, loser } = resolveEntryConflict(
    content as Entry | null,
    remote.content as Entry | null,
  );
  if (loser) {
    await saveRecords(transaction, 'entryRevision', [createRevisionFromEntry(createId(), loser)]);
  }
  return winner;
}

async function saveChanges(
  transaction: Transaction,
  type: RecordType,
  changes: Change[],
): Promise<void> {
  await saveMetadata(
    transaction,
    changes.map(({ metadata }) => metadata),
  );
  await upsertRows(
    transaction,
    type,
    changes.flatMap(({ content }) => content ?? []),
  );
  // A deleted photo keeps its row until `reconcileChildRecords` has checked that no entry uses it.
  if (type === 'photo') return;
  const deletions = changes.filter(({ content }) => content === null);
  await deleteRows(
    transaction,
    type,
    deletions.map(({ metadata }) => metadata.recordId),
  );
}
