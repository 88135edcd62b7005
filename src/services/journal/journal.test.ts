import { randomUUID } from 'node:crypto';

import { findRecord } from '@/database/records';
import { listEntryPage, listPhotoIds } from '@/database/repositories/entryRepository';
import { entryRevisions } from '@/database/schema/journal';
import { syncMetadata } from '@/database/schema/sync';
import { createDraftFromEntry, createNewDraft, type EntryDraft } from '@/domain/entryDraft';
import { createEntry, createEntryRevision, createPhoto, createVoiceSession } from '@test/factories';
import { createMemoryDirectory, createMemoryStorage } from '@test/fakes/storage';
import { createTestDatabase } from '@test/sqlite';

import { createDraftStorage } from '../account/draftStorage';
import { deleteEntry } from './deleteEntry';
import {
  discardEntryDraft,
  getEntryDraftKey,
  listEntryDrafts,
  loadDraftForEntry,
  loadDraftForNewEntry,
} from './entryDrafts';
import { recoverJournal } from './recoverJournal';
import { saveEntry } from './saveEntry';

/** Also writes a file for each photo of `records` and `draft`. */
async function createAccount(
  records: Parameters<typeof createTestDatabase>[0] = {},
  draft?: EntryDraft,
) {
  const drafts = createDraftStorage(createMemoryStorage(), 'user');
  const photoFiles = createMemoryDirectory();
  if (draft) await drafts.saveDraft(getEntryDraftKey(draft.entryId), draft);
  for (const { id } of [...(records.photo ?? []), ...(draft?.addedPhotos ?? [])]) {
    await photoFiles.writeFile(`${id}.jpg`, Uint8Array.of(1));
  }
  return { database: await createTestDatabase(records), drafts, photoFiles, createId: randomUUID };
}

function createDraft(changes: Partial<EntryDraft> = {}): EntryDraft {
  return { ...createNewDraft('entry', 'calm'), area: 'family', body: 'A', ...changes };
}

function addPhoto(draft: EntryDraft, id = 'added'): EntryDraft {
  const addedPhotos = [{ id, width: 1536, height: 2048 }];
  return { ...draft, photoIds: [...draft.photoIds, id], addedPhotos };
}

const entry = createEntry({ id: 'entry', body: 'A', photoIds: ['saved'] });
const photo = createPhoto({ id: 'saved', entryId: 'entry' });

describe('saveEntry', () => {
  it('stores the dimensions of an added photo', async () => {
    const account = await createAccount();
    await saveEntry(account, addPhoto(createDraft()));
    expect(await findRecord(account.database, 'photo', 'added')).toMatchObject({
      entryId: 'entry',
      width: 1536,
      height: 2048,
    });
  });

  it('deletes the draft', async () => {
    const account = await createAccount({}, createDraft());
    await saveEntry(account, createDraft());
    expect(await listEntryDrafts(account.drafts)).toEqual([]);
  });

  it('creates one entry when a draft is saved twice', async () => {
    const account = await createAccount();
    await saveEntry(account, createDraft());
    await saveEntry(account, createDraft());
    expect(await listEntryPage(account.database)).toHaveLength(1);
  });

  it('deletes removed photos, but not the photos of a revision', async () => {
    const draft = { ...addPhoto(createDraftFromEntry(entry)), photoIds: [] };
    const revisionPhoto = createPhoto({ id: 'revision', entryId: 'entry' });
    const account = await createAccount({ entry: [entry], photo: [photo, revisionPhoto] }, draft);
    await saveEntry(account, draft);
    expect(await listPhotoIds(account.database)).toEqual(['revision']);
    expect(await account.photoFiles.listFileNames()).toEqual(['revision.jpg']);
  });

  it('removes a deleted photo from the revisions that share it', async () => {
    const revision = createEntryRevision({ entryId: 'entry', photoIds: ['saved', 'other'] });
    const account = await createAccount({
      entry: [entry],
      photo: [photo],
      entryRevision: [revision],
    });
    await saveEntry(account, { ...createDraftFromEntry(entry), photoIds: [] });
    expect(await findRecord(account.database, 'entryRevision', revision.id)).toMatchObject({
      photoIds: ['other'],
    });
  });

  it('keeps the text that another device saved during the edit as a revision', async () => {
    const account = await createAccount({ entry: [{ ...entry, body: 'A C' }] });
    await saveEntry(account, { ...createDraftFromEntry(entry), body: 'A B' });
    expect(await listEntryPage(account.database)).toMatchObject([{ body: 'A B' }]);
    expect(await account.database.client.select().from(entryRevisions)).toMatchObject([
      { entryId: 'entry', body: 'A C' },
    ]);
  });

  it('re-creates an entry that another device deleted, with the photos that remain', async () => {
    const account = await createAccount();
    await saveEntry(account, addPhoto({ ...createDraftFromEntry(entry), body: 'A B' }));
    expect(await listEntryPage(account.database)).toMatchObject([
      { body: 'A B', photoIds: ['added'] },
    ]);
  });
});

describe('deleteEntry', () => {
  it('queues tombstones for the entry, its revisions, photos and voice session', async () => {
    const account = await createAccount({
      entry: [entry, createEntry()],
      photo: [photo, createPhoto()],
      entryRevision: [createEntryRevision({ id: 'revision', entryId: 'entry' })],
      voiceSession: [createVoiceSession({ id: 'session', entryId: 'entry' })],
    });
    await deleteEntry(account, 'entry');
    const metadata = await account.database.client.select().from(syncMetadata);
    const deletedIds = metadata.filter(({ deleted }) => deleted).map(({ recordId }) => recordId);
    expect(deletedIds.sort()).toEqual(['entry', 'revision', 'saved', 'session']);
  });

  it('leaves no draft or photo file', async () => {
    const draft = addPhoto(createDraftFromEntry(entry));
    const account = await createAccount({ entry: [entry], photo: [photo] }, draft);
    await deleteEntry(account, 'entry');
    expect(await listEntryDrafts(account.drafts)).toEqual([]);
    expect(await account.photoFiles.listFileNames()).toEqual([]);
  });
});

describe('discardEntryDraft', () => {
  it('deletes only the files that the draft added', async () => {
    const draft = addPhoto(createDraftFromEntry(entry));
    const account = await createAccount({ entry: [entry], photo: [photo] }, draft);
    await discardEntryDraft(account, draft);
    expect(await account.photoFiles.listFileNames()).toEqual(['saved.jpg']);
  });

  it('keeps the files of a draft that was already saved', async () => {
    const draft = addPhoto(createDraft(), 'saved');
    const account = await createAccount({ entry: [entry], photo: [photo] }, draft);
    await discardEntryDraft(account, draft);
    expect(await account.photoFiles.listFileNames()).toEqual(['saved.jpg']);
  });
});

describe('loading a draft', () => {
  it('starts another entry when the stored draft was postponed', async () => {
    const account = await createAccount({}, createDraft({ isPostponed: true }));
    expect(await loadDraftForNewEntry(account)).toMatchObject({ body: '' });
  });

  it('starts another entry for a different mood', async () => {
    const account = await createAccount({}, createDraft());
    expect(await loadDraftForNewEntry(account, 'sad')).toMatchObject({ body: '', mood: 'sad' });
  });

  it('returns the draft of an entry that another device deleted', async () => {
    const draft = { ...createDraftFromEntry(entry), body: 'A B' };
    expect(await loadDraftForEntry(await createAccount({}, draft), 'entry')).toEqual(draft);
  });
});

describe('recoverJournal', () => {
  it('deletes only the photo files that no record or draft refers to', async () => {
    const account = await createAccount({ photo: [photo] }, addPhoto(createDraft()));
    await account.photoFiles.writeFile('orphan.jpg', Uint8Array.of(1));
    await recoverJournal(account);
    expect(await account.photoFiles.listFileNames()).toEqual(['saved.jpg', 'added.jpg']);
  });

  it('deletes a draft without changes', async () => {
    const account = await createAccount({ entry: [entry] }, createDraftFromEntry(entry));
    await recoverJournal(account);
    expect(await listEntryDrafts(account.drafts)).toEqual([]);
  });
});
