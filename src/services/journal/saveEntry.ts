import { deleteRecords, findRecord, saveRecords } from '@/database/records';
import { createRevisionFromEntry } from '@/domain/conflicts';
import {
  applyDraft,
  getNewPhotos,
  getRemovedPhotoIds,
  hasContentConflict,
  type EntryDraft,
} from '@/domain/entryDraft';

import type { Account } from '../account/account';
import { getEntryDraftKey } from './entryDrafts';
import { deletePhotoFiles } from './photoFiles';

/**
 * Saves a valid `draft` as an entry, then deletes the draft. Content from another device that the
 * draft replaces is kept as a revision.
 */
export async function saveEntry(
  {
    database,
    drafts,
    photoFiles,
    createId,
  }: Pick<Account, 'database' | 'drafts' | 'photoFiles' | 'createId'>,
  draft: EntryDraft,
): Promise<void> {
  const { entryId } = draft;
  const newPhotos = getNewPhotos(draft).map((photo) => ({ ...photo, entryId }));
  const removedPhotoIds = getRemovedPhotoIds(draft);

  await database.runTransaction(async (transaction) => {
    const storedEntry = await findRecord(transaction, 'entry', entryId);
    await saveRecords(transaction, 'entry', [applyDraft(draft, storedEntry)]);
    await saveRecords(transaction, 'photo', newPhotos);
    await deleteRecords(transaction, 'photo', removedPhotoIds);
    if (storedEntry && hasContentConflict(draft, storedEntry)) {
      const revision = createRevisionFromEntry(createId(), storedEntry);
      await saveRecords(transaction, 'entryRevision', [revision]);
    }
  });
  await drafts.deleteDraft(getEntryDraftKey(entryId));
  await deletePhotoFiles(photoFiles, removedPhotoIds);
}
