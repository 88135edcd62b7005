import { eraseRecords } from '@/database/repositories/erasureRepository';
import { updateCheckpoint } from '@/database/repositories/syncCheckpointRepository';
import { getPhotoFileName } from '@/domain/photo';

import type { AccountStorage } from '../account/accountStorage';
import type { DraftStorage } from '../account/draftStorage';
import { getEntryDraftKey, listEntryDrafts } from '../journal/entryDrafts';

/** Erases the account's content, except what was created after `cutoff` and never pushed. */
export async function eraseLocalData(
  { database, drafts, photoFiles }: AccountStorage,
  cutoff: number,
): Promise<void> {
  const recordPhotoIds = await database.runTransaction(async (transaction) => {
    await updateCheckpoint(transaction, { tag: null, lastSyncedAt: null });
    return eraseRecords(transaction, cutoff);
  });
  await database.truncateLog();
  const draftPhotoIds = await eraseDrafts(drafts, cutoff);

  const keptFileNames = new Set([...recordPhotoIds, ...draftPhotoIds].map(getPhotoFileName));
  for (const fileName of await photoFiles.listFileNames()) {
    if (!keptFileNames.has(fileName)) await photoFiles.deleteFile(fileName);
  }
}

/** Keeps only the new entries that were started after `cutoff`. Returns their photo ids. */
async function eraseDrafts(drafts: DraftStorage, cutoff: number): Promise<string[]> {
  // An unreadable draft must not prevent the erasure.
  const entryDrafts = await listEntryDrafts(drafts).catch(() => []);
  const keptDrafts = entryDrafts.filter(
    (draft) => draft.isNewEntry && Date.parse(draft.initialFields.entryDate) > cutoff,
  );
  const keptKeys = keptDrafts.map(({ entryId }) => getEntryDraftKey(entryId));
  for (const key of await drafts.listDraftKeys()) {
    if (!keptKeys.includes(key)) await drafts.deleteDraft(key);
  }
  return keptDrafts.flatMap(({ photoIds }) => photoIds);
}
