import { eraseRecords } from '@/database/repositories/erasureRepository';
import { updateCheckpoint } from '@/database/repositories/syncCheckpointRepository';
import { getPhotoFileName } from '@/domain/photo';

import type { AccountStorage } from '../account/accountStorage';

/** Erases the account's content, except never-pushed records created after `cutoff`. */
export async function eraseLocalData(
  { database, drafts, photoFiles }: AccountStorage,
  cutoff: number,
): Promise<void> {
  const keptPhotoIds = await database.runTransaction(async (transaction) => {
    await updateCheckpoint(transaction, { tag: null, lastSyncedAt: null });
    return eraseRecords(transaction, cutoff);
  });
  await database.truncateLog();

  const keptFileNames = new Set(keptPhotoIds.map(getPhotoFileName));
  for (const fileName of await photoFiles.listFileNames()) {
    if (!keptFileNames.has(fileName)) await photoFiles.deleteFile(fileName);
  }
  for (const key of await drafts.listDraftKeys()) await drafts.deleteDraft(key);
}
