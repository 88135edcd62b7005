import { deleteEntryRecords } from '@/database/repositories/entryRepository';

import type { AccountStorage } from '../account/accountStorage';
import { deletePhotoFiles } from './photoFiles';

/** Deletes an entry with its revisions, photos and voice session. */
export async function deleteEntry(storage: AccountStorage, entryId: string): Promise<void> {
  const photoIds = await storage.database.runTransaction((transaction) =>
    deleteEntryRecords(transaction, entryId),
  );
  await deletePhotoFiles(storage.photoFiles, photoIds);
}
