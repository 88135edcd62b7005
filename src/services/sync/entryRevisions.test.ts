import { findRecord } from '@/database/records';
import { listEntryRevisions } from '@/database/repositories/entryRevisionRepository';
import { createEntry, createEntryRevision, createPhoto } from '@test/factories';
import { createMemoryDirectory } from '@test/fakes/storage';
import { createTestDatabase } from '@test/sqlite';

import { deleteEntryRevision, restoreEntryRevision } from './entryRevisions';

const entry = createEntry({ body: 'Current', photoIds: ['shared'] });
const revision = createEntryRevision({
  entryId: entry.id,
  body: 'Earlier',
  photoIds: ['shared', 'own'],
});

async function createAccount() {
  const photo = revision.photoIds.map((id) => createPhoto({ id, entryId: entry.id }));
  const database = await createTestDatabase({ entry: [entry], entryRevision: [revision], photo });
  const photoFiles = createMemoryDirectory();
  for (const { id } of photo) await photoFiles.writeFile(`${id}.jpg`, new Uint8Array(1));
  return { database, photoFiles, createId: () => 'replaced' };
}

it('exchanges the content of the entry and the restored revision', async () => {
  const account = await createAccount();

  await restoreEntryRevision(account, revision);

  expect(await findRecord(account.database, 'entry', entry.id)).toMatchObject({
    body: 'Earlier',
    photoIds: ['shared', 'own'],
  });
  expect(await listEntryRevisions(account.database, entry.id)).toMatchObject([
    { body: 'Current', photoIds: ['shared'] },
  ]);
});

it('deletes only the photos that no other version uses', async () => {
  const account = await createAccount();

  await deleteEntryRevision(account, revision);

  expect(await account.photoFiles.listFileNames()).toEqual(['shared.jpg']);
});
