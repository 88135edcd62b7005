import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createNewDraft } from '@/domain/entryDraft';
import { getEntryDraftKey } from '@/services/journal/entryDrafts';

import {
  addEntry,
  attachPhoto,
  editEntry,
  JPEG_BYTES,
  readJournal,
  readPhoto,
} from './journalActions';
import {
  HOUR_MS,
  readServerRecords,
  runWithClockOffset,
  setUpSyncFixture,
  syncInOrder,
} from './syncFixture';
import type { TestDevice } from './TestDevice';
import { dropRequest, dropResponse, forwardRequest } from './testNetwork';

const PRIVATE_TEXT = 'a private thought';
/** Exceeds the error of a device's estimate of the server's clock. */
const TIME_MARGIN_MS = 5 * 60_000;

const { createDevicePair, restoreBackup } = setUpSyncFixture();

async function createSharedJournal() {
  const { phone, tablet } = await createDevicePair();
  const entryId = await addEntry(phone, PRIVATE_TEXT);
  const photoId = await attachPhoto(phone, entryId);
  await syncInOrder(phone, tablet);
  await readPhoto(tablet, photoId);
  for (const { account } of [phone, tablet]) await account.drafts.saveDraft('entry', PRIVATE_TEXT);
  return { phone, tablet, entryId };
}

/** Returns the names of the database files, photo files and drafts that hold content. */
async function listRemainingContent({ account, directory }: TestDevice) {
  const databaseFileNames = readdirSync(directory).filter((fileName) =>
    readFileSync(path.join(directory, fileName)).includes(PRIVATE_TEXT),
  );
  const photoFileNames = await account.photoFiles.listFileNames();
  return [...databaseFileNames, ...photoFileNames, ...(await account.drafts.listDraftKeys())];
}

describe('on the deleting device', () => {
  it('leaves nothing in the SQLite files, photo files or drafts', async () => {
    const { phone } = await createSharedJournal();
    expect(await listRemainingContent(phone)).toHaveLength(3);

    await phone.service.deleteAllData();

    expect(await listRemainingContent(phone)).toEqual([]);
  });

  it('erases nothing while the server is unreachable', async () => {
    const { phone } = await createSharedJournal();
    phone.network.interceptor = dropRequest;

    await expect(phone.service.deleteAllData()).rejects.toMatchObject({ code: 'network_error' });

    expect((await readJournal(phone)).entries).toEqual([PRIVATE_TEXT]);
  });

  it('completes the erasure at the next sync when the response was dropped', async () => {
    const { phone } = await createSharedJournal();
    phone.network.interceptor = dropResponse;
    await phone.service.deleteAllData().catch(() => undefined);
    phone.network.interceptor = forwardRequest;

    await phone.syncAll();

    expect(await listRemainingContent(phone)).toEqual([]);
  });
});

describe('on a device that was offline', () => {
  it('erases its copy and uploads none of it, also after signing in again', async () => {
    const { phone, tablet, entryId } = await createSharedJournal();
    await phone.service.deleteAllData();
    await runWithClockOffset(TIME_MARGIN_MS, async () => {
      await editEntry(tablet, entryId, { title: 'Edited' });
      await attachPhoto(tablet, entryId);
    });
    await tablet.signIn();

    await tablet.syncAll();

    expect(await listRemainingContent(tablet)).toEqual([]);
    expect(await readServerRecords(phone)).toEqual([]);
  });

  it.each([
    ['correct', 0],
    ['1 hour behind', -HOUR_MS],
    ['1 hour ahead', HOUR_MS],
  ])(
    'keeps only the entries created after the deletion when its clock is %s',
    async (_name, offsetMs) => {
      const { phone, tablet } = await createSharedJournal();
      await runWithClockOffset(offsetMs - TIME_MARGIN_MS, () => addEntry(tablet, 'Before'));
      await phone.service.deleteAllData();
      await runWithClockOffset(offsetMs + TIME_MARGIN_MS, () => addEntry(tablet, 'After'));

      await runWithClockOffset(offsetMs, () => tablet.syncAll());
      await phone.syncAll();

      expect((await readJournal(phone)).entries).toEqual(['After']);
    },
  );

  it('keeps the draft of an entry started after the deletion', async () => {
    const { phone, tablet } = await createSharedJournal();
    await phone.service.deleteAllData();
    const draft = await runWithClockOffset(TIME_MARGIN_MS, async () => createNewDraft('new'));
    await tablet.account.drafts.saveDraft(getEntryDraftKey('new'), draft);

    await tablet.syncAll();

    expect(await tablet.account.drafts.listDraftKeys()).toEqual([getEntryDraftKey('new')]);
  });

  it('keeps the photo of an entry created after the deletion', async () => {
    const { phone, tablet } = await createSharedJournal();
    await phone.service.deleteAllData();
    const photoId = await runWithClockOffset(TIME_MARGIN_MS, async () =>
      attachPhoto(tablet, await addEntry(tablet, 'After')),
    );

    await syncInOrder(tablet, phone);

    expect(await readPhoto(phone, photoId)).toEqual(JPEG_BYTES);
  });
});

it('repeats the deletion after the server is restored from an earlier backup', async () => {
  const { phone, tablet } = await createSharedJournal();
  const backup = await readServerRecords(phone);
  await phone.service.deleteAllData();
  await addEntry(phone, 'After');
  await phone.syncAll();
  await restoreBackup(backup, [phone, tablet]);

  await syncInOrder(tablet, phone, tablet);

  expect((await readJournal(phone)).entries).toEqual(['After']);
  expect((await readJournal(tablet)).entries).toEqual(['After']);
});
