import { getCheckpoint, updateCheckpoint } from '@/database/repositories/syncCheckpointRepository';
import { clearPushErrors } from '@/database/repositories/syncMetadataRepository';

import { pullChanges, type PullProgress } from './pullChanges';
import { pushPage } from './pushPage';
import { reconcileChildRecords } from './reconcileChildRecords';
import type { SyncContext } from './syncContext';

interface ProgressListener {
  onPullProgress: (progress: PullProgress) => void;
  onPagePushed: () => Promise<void>;
}

/** Exchanges records until neither the device nor the server has a change for the other. */
export async function syncRecords(context: SyncContext, listener: ProgressListener): Promise<void> {
  const { database } = context;
  await clearPushErrors(database);

  // A push response says whether there is anything to pull, which saves a request. Without a tag
  // the pull comes first, because the server may already have most of the pending records.
  const { tag } = await getCheckpoint(database);
  const pushedPageCount = tag === null ? 0 : await pushChanges(context, listener);
  if (pushedPageCount === 0) {
    await pullChanges(context, listener.onPullProgress);
    await pushChanges(context, listener);
  }

  while ((await getCheckpoint(database)).needsReconciliation) {
    await reconcileChildRecords(context);
    await pushChanges(context, listener);
  }
  await updateCheckpoint(database, { lastSyncedAt: Date.now() });
}

/** Returns the number of pages pushed. A pull queues the resolution of each conflict again. */
async function pushChanges(context: SyncContext, listener: ProgressListener): Promise<number> {
  for (let pageCount = 0; ; pageCount++) {
    const response = await pushPage(context);
    if (!response) return pageCount;
    if (response.hasMore) await pullChanges(context, listener.onPullProgress);
    await listener.onPagePushed();
  }
}
