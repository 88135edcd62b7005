import { saveTimestampedRecords } from '@/database/records';
import { deleteEntry } from '@/services/journal/deleteEntry';

import { saveRecordSet } from '../../dev/recordSet';
import { createEntry, createEntryRevision, createGoal } from '../factories';
import {
  addEntry,
  attachPhoto,
  editEntry,
  JPEG_BYTES,
  listRecords,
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

const { createDevicePair } = setUpSyncFixture();

async function createSharedEntry() {
  const { phone, tablet } = await createDevicePair();
  const entryId = await addEntry(phone, 'A');
  await syncInOrder(phone, tablet);
  return { phone, tablet, entryId };
}

describe.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
] as const)('when the %s syncs before the %s', (firstName, secondName) => {
  async function createScenario() {
    const scenario = await createSharedEntry();
    const syncBoth = () =>
      syncInOrder(
        scenario[firstName],
        scenario[secondName],
        scenario[firstName],
        scenario[secondName],
      );
    return { ...scenario, syncBoth };
  }

  it('keeps the later edit as the entry and the earlier one as a revision', async () => {
    const { phone, tablet, entryId, syncBoth } = await createScenario();
    await editEntry(phone, entryId, { body: 'A B' });
    await runWithClockOffset(HOUR_MS, () => editEntry(tablet, entryId, { body: 'A C' }));

    await syncBoth();

    expect(await readJournal(phone)).toEqual({ entries: ['A C'], revisions: ['A B'] });
    expect(await readJournal(tablet)).toEqual({ entries: ['A C'], revisions: ['A B'] });
  });

  it('keeps the photo of the losing edit in its revision', async () => {
    const { phone, tablet, entryId, syncBoth } = await createScenario();
    const photoId = await attachPhoto(phone, entryId);
    await runWithClockOffset(HOUR_MS, () => editEntry(tablet, entryId, { mood: 'proud' }));

    await syncBoth();

    expect(await listRecords(tablet, 'entryRevision')).toMatchObject([{ photoIds: [photoId] }]);
    expect(await readPhoto(tablet, photoId)).toEqual(JPEG_BYTES);
  });

  it('keeps "Hide from coach" from the losing edit', async () => {
    const { phone, tablet, entryId, syncBoth } = await createScenario();
    await editEntry(phone, entryId, { hiddenFromCoach: true });
    await runWithClockOffset(HOUR_MS, () => editEntry(tablet, entryId, { body: 'A C' }));

    await syncBoth();

    expect(await listRecords(tablet, 'entry')).toMatchObject([
      { body: 'A C', hiddenFromCoach: true },
    ]);
  });

  it('keeps an edit that a later deletion had not seen', async () => {
    const { phone, tablet, entryId, syncBoth } = await createScenario();
    await editEntry(phone, entryId, { body: 'A B' });
    await runWithClockOffset(HOUR_MS, () => deleteEntry(tablet.account, entryId));

    await syncBoth();

    expect(await readJournal(tablet)).toEqual({ entries: ['A B'], revisions: [] });
  });

  it('restores the photos of an entry that outlives a deletion', async () => {
    const { phone, tablet, entryId, syncBoth } = await createScenario();
    const photoId = await attachPhoto(phone, entryId);
    await syncInOrder(phone, tablet);
    await editEntry(phone, entryId, { body: 'A B' });
    await deleteEntry(tablet.account, entryId);

    await syncBoth();
    await tablet.syncAll();

    expect(await readPhoto(tablet, photoId)).toEqual(JPEG_BYTES);
  });

  it('keeps the later of two goal edits', async () => {
    const { phone, tablet, syncBoth } = await createScenario();
    const goal = createGoal({ progress: 20 });
    await saveRecordSet(phone.account.database, { goal: [goal] });
    await runWithClockOffset(HOUR_MS, () =>
      saveRecordSet(tablet.account.database, { goal: [{ ...goal, progress: 60 }] }),
    );

    await syncBoth();

    expect(await listRecords(phone, 'goal')).toMatchObject([{ progress: 60 }]);
  });
});

it('breaks a tie in favor of the edit that reached the server first', async () => {
  const { phone, tablet } = await createDevicePair();
  const entry = createEntry();
  for (const [body, { account }] of Object.entries({ phone, tablet })) {
    await account.database.runTransaction((transaction) =>
      saveTimestampedRecords(transaction, 'entry', [{ ...entry, body }]),
    );
  }

  await syncInOrder(phone, tablet, phone);

  expect(await readJournal(phone)).toEqual({ entries: ['phone'], revisions: ['tablet'] });
  expect(await readJournal(tablet)).toEqual({ entries: ['phone'], revisions: ['tablet'] });
});

it('creates no revision when concurrent edits have the same text', async () => {
  const { phone, tablet, entryId } = await createSharedEntry();
  await editEntry(phone, entryId, { mood: 'proud' });
  await editEntry(tablet, entryId, { mood: 'tired' });

  await syncInOrder(phone, tablet);

  expect(await readJournal(tablet)).toEqual({ entries: ['A'], revisions: [] });
});

it("keeps the tablet's edit of an entry from a phone whose clock is 1 hour ahead", async () => {
  const { phone, tablet } = await createDevicePair();
  const entryId = await runWithClockOffset(HOUR_MS, () => addEntry(phone, 'A'));
  await syncInOrder(phone, tablet);
  await editEntry(tablet, entryId, { body: 'A C' });

  for (let round = 0; round < 10; round++) await syncInOrder(tablet, phone);

  expect(await readJournal(phone)).toEqual({ entries: ['A C'], revisions: [] });
});

it('deletes a revision that the deleting device had not received', async () => {
  const { phone, tablet, entryId } = await createSharedEntry();
  await saveRecordSet(phone.account.database, {
    entryRevision: [createEntryRevision({ entryId })],
  });
  await deleteEntry(tablet.account, entryId);

  await syncInOrder(phone, tablet);

  expect(await readServerRecords(phone)).toMatchObject([{ payload: null }, { payload: null }]);
});
