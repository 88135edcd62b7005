import { deleteRecords, findRecord, saveRecords } from '@/database/records';
import { listEntryRevisions } from '@/database/repositories/entryRevisionRepository';
import { createRevisionFromEntry } from '@/domain/conflicts';
import type { EntryRevision } from '@/domain/entry';

import type { Account } from '../account/account';
import { deletePhotoFiles } from '../journal/photoFiles';

/** Makes `revision` the entry's content. The replaced content becomes a revision in turn. */
export function restoreEntryRevision(
  { database, createId }: Pick<Account, 'database' | 'createId'>,
  { id, entryId, title, body, photoIds }: EntryRevision,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const entry = await findRecord(transaction, 'entry', entryId);
    if (!entry) throw new Error(`Entry ${entryId} does not exist`);
    await saveRecords(transaction, 'entryRevision', [createRevisionFromEntry(createId(), entry)]);
    await saveRecords(transaction, 'entry', [{ ...entry, title, body, photoIds }]);
    await deleteRecords(transaction, 'entryRevision', [id]);
  });
}

/** Deletes `revision` and the photos that no other version of the entry uses. */
export async function deleteEntryRevision(
  { database, photoFiles }: Pick<Account, 'database' | 'photoFiles'>,
  { id, entryId, photoIds }: EntryRevision,
): Promise<void> {
  const deletedPhotoIds = await database.runTransaction(async (transaction) => {
    await deleteRecords(transaction, 'entryRevision', [id]);
    const entry = await findRecord(transaction, 'entry', entryId);
    const versions = [entry, ...(await listEntryRevisions(transaction, entryId))];
    const unusedPhotoIds = photoIds.filter(
      (photoId) => !versions.some((version) => version?.photoIds.includes(photoId)),
    );
    await deleteRecords(transaction, 'photo', unusedPhotoIds);
    return unusedPhotoIds;
  });
  await deletePhotoFiles(photoFiles, deletedPhotoIds);
}
