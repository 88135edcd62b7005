import { randomUUID } from 'node:crypto';

import { deleteEntry } from '@/services/journal/deleteEntry';

import {
  addEntries,
  addEntry,
  attachPhoto,
  editEntry,
  JPEG_BYTES,
  listRecords,
  readJournal,
  readPhoto,
} from './journalActions';
import {
  readServerRecords,
  SERVER_START_TIMEOUT_MS,
  setUpSyncFixture,
  syncInOrder,
} from './syncFixture';
import { startTestServer, type TestServer } from './testServer';

const { createDevicePair, restoreBackup } = setUpSyncFixture();

describe('after the database is replaced with an empty one', () => {
  let emptyServer: TestServer;
  beforeAll(async () => {
    emptyServer = await startTestServer();
  }, SERVER_START_TIMEOUT_MS);
  afterAll(() => emptyServer.stopServer());

  it('uploads every entry and photo again', async () => {
    const { phone, tablet } = await createDevicePair();
    await addEntries(phone, 99);
    const photoId = await attachPhoto(phone, await addEntry(phone, 'A'));
    await phone.syncAll();
    for (const device of [phone, tablet]) {
      device.network.apiUrl = emptyServer.url;
      await device.signIn();
    }

    await syncInOrder(phone, tablet);

    expect(await listRecords(phone, 'entry')).toHaveLength(100);
    expect(await listRecords(tablet, 'entry')).toHaveLength(100);
    expect(await readPhoto(tablet, photoId)).toEqual(JPEG_BYTES);
  });
});

describe('after the database is restored from a backup', () => {
  async function createBackedUpEntry() {
    const { phone, tablet } = await createDevicePair();
    const entryId = await addEntry(phone, 'A');
    await syncInOrder(phone, tablet);
    return { phone, tablet, entryId, backup: await readServerRecords(phone) };
  }

  it('uploads a later edit again without creating a revision', async () => {
    const { phone, tablet, entryId, backup } = await createBackedUpEntry();
    await editEntry(phone, entryId, { body: 'A B' });
    await phone.syncAll();
    await restoreBackup(backup, [phone, tablet]);

    await syncInOrder(tablet, phone, tablet);

    expect(await readJournal(tablet)).toEqual({ entries: ['A B'], revisions: [] });
  });

  it('keeps a later deletion', async () => {
    const { phone, tablet, entryId, backup } = await createBackedUpEntry();
    await deleteEntry(phone.account, entryId);
    await phone.syncAll();
    await restoreBackup(backup, [phone, tablet]);

    await syncInOrder(tablet, phone, tablet);

    expect(await readJournal(tablet)).toEqual({ entries: [], revisions: [] });
  });
});

describe('after a 401 and a sign-in with another account', () => {
  async function switchAccounts() {
    const { phone, subject } = await createDevicePair();
    const photoId = await attachPhoto(phone, await addEntry(phone, 'A'));
    await phone.account.drafts.saveDraft('entry', 'Draft');
    await phone.account.api.http.delete('/auth/session');
    await expect(phone.syncAll()).rejects.toMatchObject({ code: 'unauthorized' });
    await phone.signIn(randomUUID());
    await phone.syncAll();
    return { phone, photoId, firstSubject: subject };
  }

  it("neither shows nor uploads the first account's data", async () => {
    const { phone, photoId } = await switchAccounts();

    expect(await listRecords(phone, 'entry')).toEqual([]);
    expect(await readPhoto(phone, photoId)).toBeNull();
    expect(await phone.account.drafts.listDraftKeys()).toEqual([]);
    expect(await readServerRecords(phone)).toEqual([]);
  });

  it("keeps the first account's unsynced data for its next sign-in", async () => {
    const { phone, photoId, firstSubject } = await switchAccounts();

    await phone.signIn(firstSubject);
    await phone.syncAll();

    expect((await readJournal(phone)).entries).toEqual(['A']);
    expect(await readPhoto(phone, photoId)).toEqual(JPEG_BYTES);
    expect(await phone.account.drafts.listDraftKeys()).toEqual(['entry']);
  });
});
