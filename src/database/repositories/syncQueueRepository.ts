import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Queryable } from '../Database';
import { syncMetadata, type SyncMetadata } from '../schema/sync';
import { IS_PENDING } from './syncMetadataRepository';

const IS_PHOTO = eq(syncMetadata.recordType, 'photo');
const NEEDS_UPLOAD = and(IS_PHOTO, inArray(syncMetadata.uploadState, ['pending', 'error']));
// A conflict is not a failure: the next pull resolves it.
const REJECTION = sql`nullif(${syncMetadata.pushError}, 'conflict')`;

export interface QueueCounts {
  pendingCount: number;
  failedCount: number;
}

export interface QueueSummary {
  records: QueueCounts;
  photos: QueueCounts;
  /** The server's reason for one of the failed records. */
  pushError: string | null;
}

export async function summarizeQueue({ client }: Queryable): Promise<QueueSummary> {
  const [records] = await client
    .select({
      totalCount: count(),
      failedCount: count(REJECTION),
      pushError: sql<string | null>`max(${REJECTION})`,
    })
    .from(syncMetadata)
    .where(IS_PENDING);
  const [photos] = await client
    .select({
      totalCount: count(),
      failedCount: count(sql`nullif(${syncMetadata.uploadState}, 'pending')`),
    })
    .from(syncMetadata)
    .where(NEEDS_UPLOAD);
  return {
    records: toQueueCounts(records),
    photos: toQueueCounts(photos),
    pushError: records?.pushError ?? null,
  };
}

/** Returns the photos whose record the server has and whose file it lacks, failed ones last. */
export function listPhotoUploads({ client }: Queryable): Promise<SyncMetadata[]> {
  return client
    .select()
    .from(syncMetadata)
    .where(and(NEEDS_UPLOAD, eq(syncMetadata.pending, false)))
    .orderBy(desc(syncMetadata.uploadState), desc(syncMetadata.updatedAt));
}

/** Does nothing if the photo's record has changed since `upload` was listed. */
export async function saveUploadState(
  { client }: Queryable,
  upload: SyncMetadata,
  uploadState: SyncMetadata['uploadState'],
): Promise<void> {
  const { recordId, updatedAt } = syncMetadata;
  await client
    .update(syncMetadata)
    .set({ uploadState })
    .where(and(IS_PHOTO, eq(recordId, upload.recordId), eq(updatedAt, upload.updatedAt)));
}

function toQueueCounts(
  { totalCount, failedCount } = { totalCount: 0, failedCount: 0 },
): QueueCounts {
  return { pendingCount: totalCount - failedCount, failedCount };
}
