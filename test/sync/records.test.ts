import { findCurrentPurpose } from '@/database/repositories/purposeRepository';
import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { DEFAULT_SETTINGS } from '@/domain/profile';
import { RECORD_TYPES } from '@/domain/records';
import { deleteEntry } from '@/services/journal/deleteEntry';

import { saveRecordSet, type RecordSet } from '../../dev/recordSet';
import * as factories from '../factories';
import { addEntries, addEntry, editEntry, listRecords, readJournal } from './journalActions';
import { readServerRecords, setUpSyncFixture, syncInOrder } from './syncFixture';
import { dropRequest, dropResponse, forwardRequest, interceptAfter } from './testNetwork';

const { createDevicePair } = setUpSyncFixture();

describe('transfer', () => {
  const records: Required<RecordSet> = {
    profile: [{ id: SINGLETON_RECORD_ID, ...DEFAULT_SETTINGS }],
    aiConsent: [{ id: SINGLETON_RECORD_ID, granted: true, providerName: 'Test Provider' }],
    onboardingAnswers: [factories.createOnboardingAnswers()],
    purpose: [factories.createPurpose()],
    entry: [factories.createEntry({ body: '¿Qué tal, señora? 🌱\n"Bien" \\ \'gracias\'' })],
    entryRevision: [factories.createEntryRevision()],
    photo: [factories.createPhoto()],
    voiceSession: [factories.createVoiceSession({ entryId: 'entry' })],
    chatThread: [factories.createChatThread()],
    chatMessage: [factories.createChatMessage()],
    goal: [factories.createGoal()],
  };

  it.each(RECORD_TYPES)('copies a record of type %s to the other device', async (type) => {
    const { phone, tablet } = await createDevicePair();
    await saveRecordSet(phone.account.database, { [type]: records[type] });

    await syncInOrder(phone, tablet);

    const [record] = await listRecords(phone, type);
    expect(await listRecords(tablet, type)).toEqual([record]);
  });

  it('keeps unfinished records on the device', async () => {
    const { phone } = await createDevicePair();
    await saveRecordSet(phone.account.database, {
      goal: [factories.createGoal({ status: 'suggested' })],
      chatMessage: [factories.createChatMessage({ state: 'sending' })],
      voiceSession: [factories.createVoiceSession({ entryId: null })],
    });

    await phone.syncAll();

    expect(await readServerRecords(phone)).toEqual([]);
  });

  it('moves one edit with one request on each device', async () => {
    const { phone, tablet } = await createDevicePair();
    await addEntry(phone, 'A');
    phone.network.routes = [];
    tablet.network.routes = [];

    await syncInOrder(phone, tablet);

    expect(phone.network.routes).toEqual(['POST /sync/push']);
    expect(tablet.network.routes).toEqual(['GET /sync/pull']);
  });

  it('transfers more text than one request can hold', async () => {
    const { phone, tablet } = await createDevicePair();
    const entry = Array.from({ length: 150 }, () =>
      factories.createEntry({ body: '語'.repeat(10_000) }),
    );
    await saveRecordSet(phone.account.database, { entry });

    await syncInOrder(phone, tablet);

    expect(await listRecords(tablet, 'entry')).toHaveLength(150);
  });

  it('merges every change made while the tablet was offline', async () => {
    const { phone, tablet } = await createDevicePair();
    const tabletEntryId = await addEntry(phone, 'Original');
    const ids = await addEntries(phone, 7);
    await syncInOrder(phone, tablet);
    await addEntries(phone, 90);
    for (const id of ids.slice(0, 5)) await editEntry(phone, id, { body: 'Phone edit' });
    for (const id of ids.slice(5)) await deleteEntry(phone.account, id);
    await editEntry(tablet, tabletEntryId, { body: 'Tablet edit' });

    await syncInOrder(phone, tablet, phone);

    const journal = await readJournal(tablet);
    expect(journal.entries.slice(90)).toEqual([...Array(5).fill('Phone edit'), 'Tablet edit']);
    expect(await readJournal(phone)).toEqual(journal);
  });
});

describe('interruptions', () => {
  it('creates no copy when three push responses are dropped', async () => {
    const { phone, tablet } = await createDevicePair();
    await addEntry(phone, 'A');

    for (let attempt = 0; attempt < 3; attempt++) await phone.attemptSync(dropResponse);
    await syncInOrder(phone, tablet);

    expect(await readJournal(phone)).toEqual({ entries: ['A'], revisions: [] });
    expect(await readJournal(tablet)).toEqual({ entries: ['A'], revisions: [] });
  });

  it('does not restore a deleted entry by retrying a push whose response was dropped', async () => {
    const { phone, tablet } = await createDevicePair();
    const entryId = await addEntry(phone, 'A');
    await phone.attemptSync(dropResponse);
    await tablet.syncAll();
    await deleteEntry(tablet.account, entryId);

    await syncInOrder(tablet, phone);

    expect(await readJournal(phone)).toEqual({ entries: [], revisions: [] });
  });

  it('pushes an edit that was made during a push', async () => {
    const { phone, tablet } = await createDevicePair();
    const entryId = await addEntry(phone, 'A');
    phone.network.interceptor = async (_route, sendRequest) => {
      phone.network.interceptor = forwardRequest;
      await editEntry(phone, entryId, { body: 'A B' });
      return sendRequest();
    };

    await syncInOrder(phone, tablet);

    expect(await readJournal(tablet)).toEqual({ entries: ['A B'], revisions: [] });
  });

  it('resumes an interrupted pull at the next page after a restart', async () => {
    const { phone, tablet } = await createDevicePair();
    await addEntries(phone, 600);
    await phone.syncAll();
    await tablet.attemptSync(interceptAfter(1, dropRequest));
    await tablet.restartApp();
    tablet.network.routes = [];

    await tablet.syncAll();

    expect(tablet.network.routes).toEqual(['GET /sync/pull']);
    expect(await listRecords(tablet, 'entry')).toHaveLength(600);
  });
});

describe('invalid records', () => {
  it.each([
    ['an invalid id', { id: 'invalid id' }],
    ['5 MB of text', { body: 'a'.repeat(5_000_000) }],
  ])('syncs the entries queued behind one with %s', async (_name, overrides) => {
    const { phone, tablet } = await createDevicePair();
    await saveRecordSet(phone.account.database, { entry: [factories.createEntry(overrides)] });
    await addEntry(phone, 'A');

    await syncInOrder(phone, tablet);

    expect((await readJournal(tablet)).entries).toEqual(['A']);
    expect(phone.service.store.getState().queue.records.failedCount).toBe(1);
  });

  it('skips only the pulled record that fails validation', async () => {
    const { phone, tablet } = await createDevicePair();
    await addEntry(phone, '');
    await addEntry(phone, 'A');

    await syncInOrder(phone, tablet);

    expect((await readJournal(tablet)).entries).toEqual(['A']);
  });
});

it('selects the same current purpose after both devices regenerate it', async () => {
  const { phone, tablet } = await createDevicePair();
  const laterPurpose = factories.createPurpose({ version: 2, createdAt: 2000 });
  await saveRecordSet(phone.account.database, { purpose: [laterPurpose] });
  await saveRecordSet(tablet.account.database, {
    purpose: [factories.createPurpose({ version: 2, createdAt: 1000 })],
  });

  await syncInOrder(phone, tablet, phone);

  expect((await findCurrentPurpose(phone.account.database))?.id).toBe(laterPurpose.id);
  expect((await findCurrentPurpose(tablet.account.database))?.id).toBe(laterPurpose.id);
});
