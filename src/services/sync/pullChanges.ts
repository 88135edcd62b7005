import { getCheckpoint, updateCheckpoint } from '@/database/repositories/syncCheckpointRepository';

import type { ApiSchemas } from '../api/types';
import { applyRemoteRecords } from './applyRemoteRecords';
import { groupBy } from '@/domain/groupBy';
import { requestPull } from './syncApi';
import type { SyncContext } from './syncContext';

export interface PullProgress {
  receivedCount: number;
  remainingCount: number;
}

/** Pulls until the device is up to date. Each page commits with its tag, so a pull can resume. */
export async function pullChanges(
  context: SyncContext,
  onProgress: (progress: PullProgress) => void,
): Promise<void> {
  const { tag, dataDeletedAt } = await getCheckpoint(context.database);
  let page = await requestPull(context, { since: tag, dataDeletedAt });
  let receivedCount = 0;

  while (page.remainingChangeCount > 0) {
    receivedCount += page.records.length;
    onProgress({ receivedCount, remainingCount: page.remainingChangeCount });
    [page] = await Promise.all([
      requestPull(context, { since: page.tag, dataDeletedAt }),
      savePage(context, page),
    ]);
  }
  await savePage(context, page);
}

function savePage(
  context: SyncContext,
  { records, tag }: ApiSchemas['PullResponse'],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    for (const [type, group] of groupBy(records, (record) => record.type)) {
      await applyRemoteRecords(context, transaction, type, group);
    }
    await updateCheckpoint(
      transaction,
      records.length > 0 ? { tag, needsReconciliation: true } : { tag },
    );
  });
}
