import { findRecord, findRecords } from '@/database/records';
import {
  createDraftFromEntry,
  createNewDraft,
  entryDraftSchema,
  type EntryDraft,
} from '@/domain/entryDraft';
import type { Mood } from '@/domain/mood';

import type { Account } from '../account/account';
import type { AccountStorage } from '../account/accountStorage';
import type { DraftStorage } from '../account/draftStorage';
import { deletePhotoFiles } from './photoFiles';

const DRAFT_KEY_PREFIX = 'entry/';

export function getEntryDraftKey(entryId: string): string {
  return DRAFT_KEY_PREFIX + entryId;
}

export function findEntryDraft(drafts: DraftStorage, entryId: string): Promise<EntryDraft | null> {
  return drafts.loadDraft(getEntryDraftKey(entryId), entryDraftSchema);
}

/** Returns the stored drafts, the latest entry date first. */
export async function listEntryDrafts(drafts: DraftStorage): Promise<EntryDraft[]> {
  const keys = (await drafts.listDraftKeys()).filter((key) => key.startsWith(DRAFT_KEY_PREFIX));
  const entryDrafts = await Promise.all(keys.map((key) => drafts.loadDraft(key, entryDraftSchema)));
  return entryDrafts
    .filter((draft) => draft !== null)
    .sort((first, second) => second.entryDate.localeCompare(first.entryDate));
}

/** Resumes an interrupted new entry, unless `mood` differs from its mood. Otherwise starts one. */
export async function loadDraftForNewEntry(
  { drafts, createId }: Pick<Account, 'drafts' | 'createId'>,
  mood?: Mood,
): Promise<EntryDraft> {
  const interruptedDraft = (await listEntryDrafts(drafts)).find(
    (draft) => draft.isNewEntry && !draft.isPostponed && (!mood || draft.mood === mood),
  );
  return interruptedDraft ?? createNewDraft(createId(), mood);
}

/** Returns null if `entryId` has neither a draft nor an entry. */
export async function loadDraftForEntry(
  { drafts, database }: AccountStorage,
  entryId: string,
): Promise<EntryDraft | null> {
  const storedDraft = await findEntryDraft(drafts, entryId);
  if (storedDraft) return storedDraft;
  const entry = await findRecord(database, 'entry', entryId);
  return entry && createDraftFromEntry(entry);
}

/** Deletes `draft` and the files of the photos that only it holds. */
export async function discardEntryDraft(
  { database, drafts, photoFiles }: AccountStorage,
  draft: EntryDraft,
): Promise<void> {
  // A draft outlives its save if the process is terminated right after the commit.
  const addedIds = draft.addedPhotos.map(({ id }) => id);
  const savedIds = (await findRecords(database, 'photo', addedIds)).map(({ id }) => id);
  const unsavedIds = addedIds.filter((id) => !savedIds.includes(id));
  await drafts.deleteDraft(getEntryDraftKey(draft.entryId));
  await deletePhotoFiles(photoFiles, unsavedIds);
}
