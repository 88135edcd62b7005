import { deleteEntryRecords } from '@/database/repositories/entryRepository';

import type { AccountStorage } from '../account/accountStorage';
import { discardEntryDraft, findEntryDraft } from './entryDrafts';
import { deletePhotoFiles } from './photoFiles';

/** Deletes an entry with its revisions, photos, voice session and draft. */
export async function deleteEntry(storage: AccountStorage, entryId: string): Promise<void> {
  const photoIds = await storage.database.runTransaction((transaction) =>
    deleteEntryRecords(transaction, entryId),
  );
  await deletePhotoFiles(storage.photoFiles, photoIds);
  const draft = await findEntryDraft(storage.drafts, entryId);
  if (draft) await discardEntryDraft(storage, draft);
}
