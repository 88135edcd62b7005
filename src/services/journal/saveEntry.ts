import type { Transaction } from '@/database/Database';
import { deleteRecords, findRecord, saveRecords } from '@/database/records';
import { listEntryRevisions } from '@/database/repositories/entryRevisionRepository';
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
    if (storedEntry && hasContentConflict(draft, storedEntry)) {
      const revision = createRevisionFromEntry(createId(), storedEntry);
      await saveRecords(transaction, 'entryRevision', [revision]);
    }
    await deletePhotoRecords(transaction, entryId, removedPhotoIds);
  });
  await drafts.deleteDraft(getEntryDraftKey(entryId));
  await deletePhotoFiles(photoFiles, removedPhotoIds);
}

/** Deletes the records of `photoIds`, and removes those ids from the entry's revisions. */
async function deletePhotoRecords(
  transaction: Transaction,
  entryId: string,
  photoIds: string[],
): Promise<void> {
  await deleteRecords(transaction, 'photo', photoIds);
  const updatedRevisions = (await listEntryRevisions(transaction, entryId))
    .filter((revision) => revision.photoIds.some((id) => photoIds.includes(id)))
    .map((revision) => ({
      ...revision,
      photoIds: revision.photoIds.filter((id) => !photoIds.includes(id)),
    }));
  await saveRecords(transaction, 'entryRevision', updatedRevisions);
}
