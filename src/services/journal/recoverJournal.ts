import { listPhotoIds } from '@/database/repositories/entryRepository';
import { hasUnsavedChanges } from '@/domain/entryDraft';
import { getPhotoFileName } from '@/domain/photo';

import type { AccountStorage } from '../account/accountStorage';
import { discardEntryDraft, listEntryDrafts } from './entryDrafts';

/**
 * Deletes drafts without changes, and photo files that no record or draft refers to. Files are
 * written before their records, so this is safe only before the account's screens are mounted.
 */
export async function recoverJournal(storage: AccountStorage): Promise<void> {
  const { database, drafts, photoFiles } = storage;
  const photoIds = await listPhotoIds(database);
  for (const draft of await listEntryDrafts(drafts)) {
    if (hasUnsavedChanges(draft)) photoIds.push(...draft.addedPhotos.map(({ id }) => id));
    else await discardEntryDraft(storage, draft);
  }

  const referencedFileNames = new Set(photoIds.map(getPhotoFileName));
  for (const fileName of await photoFiles.listFileNames()) {
    if (!referencedFileNames.has(fileName)) await photoFiles.deleteFile(fileName);
  }
}
