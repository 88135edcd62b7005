import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openDatabase } from '@/database/openDatabase';
import { saveRecords } from '@/database/records';
import { syncMetadata } from '@/database/schema/sync';
import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import {
  createArchiveBytes,
  createEntryWithPhotos,
  createTestAccount,
  importBytes,
  readAccountContent,
  type TestAccount,
} from '@test/archive';
import { editRecordsJson, replaceMembers } from '@test/zip';
import { createEntry, createGoal } from '@test/factories';
import { createMemoryDirectory, createMemoryStorage } from '@test/fakes/storage';
import { openNodeSqliteConnection } from '@test/sqlite';

import { createDraftStorage } from '../account/draftStorage';
import { deleteEntry } from '../journal/deleteEntry';

const olderEntry = createEntry({ body: 'Older text', updatedAt: 1000 });
const newerEntry = { ...olderEntry, body: 'Newer text', updatedAt: 2000 };
const journal = createEntryWithPhotos('a', 'b', 'c');
const drafts = createDraftStorage(createMemoryStorage(), 'user-a');

function readSyncMetadata({ database }: TestAccount) {
  return database.client.select().from(syncMetadata);
}

async function expectContent(
  account: TestAccount,
  records: Parameters<typeof createTestAccount>[0],
) {
  const expectedContent = await readAccountContent(await createTestAccount(records));
  expect(await readAccountContent(account)).toEqual(expectedContent);
}

describe('merging', () => {
  it('changes nothing on a second import', async () => {
    const bytes = await createArchiveBytes(journal);
    const account = await createTestAccount();
    await importBytes(account, bytes);
    const expectedMetadata = await readSyncMetadata(account);

    const summary = await importBytes(account, bytes);

    expect(summary.hasChanges).toBe(false);
    expect(await readSyncMetadata(account)).toEqual(expectedMetadata);
  });

  it('keeps an edit that is newer than the archive', async () => {
    const account = await createTestAccount({ entry: [newerEntry] });
    const summary = await importBytes(account, await createArchiveBytes({ entry: [olderEntry] }));
    expect(summary.counts.entry.kept).toBe(1);
    await expectContent(account, { entry: [newerEntry] });
  });

  it('keeps an edit of a record that was exported with a clock set ahead', async () => {
    const entry = createEntry({ updatedAt: Date.now() + 3_600_000 });
    const bytes = await createArchiveBytes({ entry: [entry] });
    const account = await createTestAccount();
    await importBytes(account, bytes);
    await account.database.runTransaction((transaction) =>
      saveRecords(transaction, 'entry', [{ ...entry, body: 'Edited' }]),
    );

    await importBytes(account, bytes);

    expect((await readAccountContent(account)).entry).toMatchObject([{ body: 'Edited' }]);
  });

  it('applies a newer archive after an older one', async () => {
    const account = await createTestAccount();
    await importBytes(account, await createArchiveBytes({ entry: [olderEntry] }));
    await importBytes(account, await createArchiveBytes({ entry: [newerEntry] }));
    expect((await readAccountContent(account)).entry).toEqual([newerEntry]);
  });

  it('keeps the text that a newer archived entry replaces as a revision', async () => {
    const account = await createTestAccount({ entry: [olderEntry] });
    await importBytes(account, await createArchiveBytes({ entry: [newerEntry] }));
    expect((await readAccountContent(account)).entryRevision).toMatchObject([
      { entryId: olderEntry.id, body: 'Older text' },
    ]);
  });

  it('keeps a replaced entry hidden from the coach', async () => {
    const account = await createTestAccount({ entry: [{ ...olderEntry, hiddenFromCoach: true }] });
    await importBytes(account, await createArchiveBytes({ entry: [newerEntry] }));
    expect((await readAccountContent(account)).entry).toMatchObject([
      { body: 'Newer text', hiddenFromCoach: true },
    ]);
  });

  it('restores a deleted entry with its photos', async () => {
    const account = await createTestAccount(journal);
    await deleteEntry({ ...account, drafts }, journal.entry[0].id);

    await importBytes(account, await createArchiveBytes(journal));

    const { entry, photo, files } = await readAccountContent(account);
    expect([entry.length, photo.length, Object.keys(files).length]).toEqual([1, 3, 3]);
  });

  it('queues a restored entry as a later version than its tombstone', async () => {
    const account = await createTestAccount({ entry: [olderEntry] });
    await deleteEntry({ ...account, drafts }, olderEntry.id);
    const [tombstone] = await readSyncMetadata(account);

    await importBytes(account, await createArchiveBytes({ entry: [olderEntry] }));

    expect(await readSyncMetadata(account)).toMatchObject([
      { deleted: false, pending: true, updatedAt: tombstone.updatedAt + 1 },
    ]);
  });

  it('does not import AI consent', async () => {
    const consent = { id: SINGLETON_RECORD_ID, updatedAt: 1, granted: true, providerName: 'Other' };
    const account = await createTestAccount();
    await importBytes(account, await createArchiveBytes({ aiConsent: [consent] }));
    await expectContent(account, {});
  });

  it('does not import unfinished records', async () => {
    const bytes = await createArchiveBytes({ goal: [createGoal({ status: 'active' })] });
    const account = await createTestAccount();
    await importBytes(
      account,
      editRecordsJson(bytes, (json) => json.replace('"active"', '"suggested"')),
    );
    await expectContent(account, {});
  });
});

describe('photos', () => {
  it('reports a photo whose file is not in the archive', async () => {
    const bytes = replaceMembers(await createArchiveBytes(journal), { 'photos/b.jpg': null });
    const summary = await importBytes(await createTestAccount(), bytes);
    expect(summary).toMatchObject({ missingPhotoCount: 1, counts: { photo: { added: 2 } } });
  });

  it('adds a missing photo from a later, complete archive', async () => {
    const bytes = await createArchiveBytes(journal);
    const account = await createTestAccount();
    await importBytes(account, replaceMembers(bytes, { 'photos/b.jpg': null }));
    await importBytes(account, bytes);
    await expectContent(account, journal);
  });

  it('restores the file of a photo that has only its record on the device', async () => {
    const account = await createTestAccount(journal);
    await account.photoFiles.deleteFile('b.jpg');
    const summary = await importBytes(account, await createArchiveBytes(journal));
    expect(summary.counts.photo).toMatchObject({ added: 1, unchanged: 2 });
    expect(await account.photoFiles.listFileNames()).toContain('b.jpg');
  });

  it('does not restore a photo that a newer edit removed from its entry', async () => {
    const [entry] = journal.entry;
    const editedRecords = {
      entry: [{ ...entry, photoIds: ['a', 'b'], updatedAt: entry.updatedAt + 1 }],
      photo: journal.photo.slice(0, 2),
    };
    const account = await createTestAccount(editedRecords);
    await importBytes(account, await createArchiveBytes(journal));
    await expectContent(account, editedRecords);
  });

  it('writes no file for a member that no photo record names', async () => {
    const content = new Uint8Array([0xff, 0xd8, 0xff]);
    const bytes = replaceMembers(await createArchiveBytes(journal), {
      '../outside.jpg': content,
      'photos/../../a.jpg': content,
      'photos/unlisted.jpg': content,
    });
    const account = await createTestAccount();
    await importBytes(account, bytes);
    await expectContent(account, journal);
  });
});

describe('interruption', () => {
  it.each([0.5, 1])('changes nothing when cancelled at progress %d', async (cancelFraction) => {
    const account = await createTestAccount();
    const result = importBytes(account, await createArchiveBytes(journal), async (fraction) => {
      if (fraction >= cancelFraction) throw new Error('Cancelled');
    });
    await expect(result).rejects.toThrow('Cancelled');
    await expectContent(account, {});
  });

  it('keeps the existing photo files when the disk is full', async () => {
    const existingRecords = { photo: journal.photo.slice(0, 1) };
    const account = await createTestAccount(existingRecords);
    const writeFile = jest
      .fn()
      .mockImplementationOnce(account.photoFiles.writeFile)
      .mockRejectedValue(new Error('ENOSPC'));
    const photoFiles = { ...account.photoFiles, writeFile };

    const result = importBytes({ ...account, photoFiles }, await createArchiveBytes(journal));

    await expect(result).rejects.toThrow('ENOSPC');
    await expectContent(account, existingRecords);
  });

  describe('of the process', () => {
    let directory: string;
    beforeEach(() => {
      directory = mkdtempSync(join(tmpdir(), 'norte-import-'));
    });
    afterEach(() => rmSync(directory, { recursive: true }));

    it.each([0.5, 1])(
      'imports everything once after termination at progress %d',
      async (stopFraction) => {
        const bytes = await createArchiveBytes(journal);
        const databasePath = join(directory, 'account.db');
        const photoFiles = createMemoryDirectory();
        const connection = openNodeSqliteConnection(databasePath);
        const database = await openDatabase(connection);
        await new Promise((onSuspended) => {
          void importBytes({ database, photoFiles }, bytes, async (fraction) => {
            // This promise never settles, so no rollback or cleanup code runs.
            if (fraction >= stopFraction) await new Promise(() => onSuspended(null));
          });
        });
        await connection.close();

        const account = {
          database: await openDatabase(openNodeSqliteConnection(databasePath)),
          photoFiles,
        };
        await importBytes(account, bytes);

        await expectContent(account, journal);
      },
    );
  });
});
