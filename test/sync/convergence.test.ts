import fc from 'fast-check';

import { deleteRecords } from '@/database/records';
import { RECORD_TYPES } from '@/domain/records';
import type { SyncRecord } from '@/services/sync/syncApi';

import { saveRecordSet } from '../../dev/recordSet';
import { createGoal } from '../factories';
import { JPEG_BYTES, listRecords, readJournal, readPhoto } from './journalActions';
import { JournalModel } from './JournalModel';
import {
  HOUR_MS,
  readServerRecords,
  runWithClockOffset,
  setUpSyncFixture,
  syncInOrder,
} from './syncFixture';
import type { TestDevice } from './TestDevice';
import { dropRequest, dropResponse, interceptAfter } from './testNetwork';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
const GOAL_ID = 'goal';

const { createDevice, createDevicePair, restoreBackup } = setUpSyncFixture();

interface Simulation {
  devices: [TestDevice, TestDevice, TestDevice];
  journal: JournalModel;
  backup: SyncRecord[];
}

/** `value` is a random integer that selects a record or the moment of a failure. */
type Action = (device: TestDevice, value: number, simulation: Simulation) => Promise<unknown>;

const ACTIONS = {
  addEntry: (device, _value, { journal }) => journal.addEntry(device),
  editEntry: (device, value, { journal }) => journal.editEntry(device, value),
  deleteEntry: (device, value, { journal }) => journal.deleteEntry(device, value),
  attachPhoto: (device, value, { journal }) => journal.attachPhoto(device, value),
  restoreRevision: (device, value, { journal }) => journal.restoreRevision(device, value),
  saveGoal: ({ account }, progress) =>
    saveRecordSet(account.database, { goal: [createGoal({ id: GOAL_ID, progress })] }),
  deleteGoal: ({ account }) =>
    account.database.runTransaction((transaction) => deleteRecords(transaction, 'goal', [GOAL_ID])),
  syncAll: (device) => device.syncAll(),
  goOfflineDuringSync: (device, value) =>
    device.attemptSync(interceptAfter(value % 4, dropRequest)),
  dropResponse: (device, value) => device.attemptSync(interceptAfter(value % 3, dropResponse)),
  editDuringSync: (device, value, { journal }) => {
    let requestIndex = 0;
    return device.attemptSync(async (_route, sendRequest) => {
      if (requestIndex++ === value % 2) await journal.editEntry(device, value);
      return sendRequest();
    });
  },
  restartDuringSync: async (device, value) => {
    device.remainingQueryCount = value;
    await device.attemptSync();
    await device.restartApp();
  },
  createBackup: async (device, _value, simulation) => {
    simulation.backup = await readServerRecords(device);
  },
  restoreBackup: (_device, _value, { backup, devices }) => restoreBackup(backup, devices),
} satisfies Record<string, Action>;

const stepArbitrary = fc.record({
  action: fc.oneof(
    {
      weight: 3,
      arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
    },
    { weight: 2, arbitrary: fc.constantFrom('editEntry', 'syncAll') },
  ),
  deviceIndex: fc.constantFrom(0, 1, 2),
  clockOffsetMs: fc.constantFrom(0, -HOUR_MS, HOUR_MS),
  value: fc.nat(40),
});
const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }));

async function runSimulation(seed: number) {
  const { phone, tablet, subject } = await createDevicePair();
  const devices: Simulation['devices'] = [phone, tablet, await createDevice(subject)];
  const simulation: Simulation = { devices, journal: new JournalModel(), backup: [] };
  await simulation.journal.addEntry(phone);
  await syncInOrder(...devices);

  const steps = fc.sample(stepsArbitrary, { seed, numRuns: 1 }).flat();
  for (const { action, deviceIndex, clockOffsetMs, value } of steps) {
    const runAction: Action = ACTIONS[action];
    await runWithClockOffset(clockOffsetMs, () =>
      runAction(devices[deviceIndex], value, simulation),
    );
  }

  // The first round delivers every edit, the second their consequences, and the third the result.
  await syncInOrder(...devices, ...devices, ...devices);
  return simulation;
}

function listAllRecords(device: TestDevice) {
  return Promise.all(RECORD_TYPES.map((type) => listRecords(device, type)));
}

it.each(SEEDS)('converges three devices without losing text or photos, seed %i', async (seed) => {
  const { devices, journal } = await runSimulation(seed);

  const [phone] = devices;
  const { entries, revisions } = await readJournal(phone);
  expect([...entries, ...revisions]).toEqual(expect.arrayContaining(journal.listRequiredTexts()));

  const photos = await listRecords(phone, 'photo');
  for (const device of devices) {
    expect(await listAllRecords(device)).toEqual(await listAllRecords(phone));
    expect(device.service.store.getState().queue.records.pendingCount).toBe(0);
    for (const photo of photos) expect(await readPhoto(device, photo.id)).toEqual(JPEG_BYTES);
    expect(await device.account.photoFiles.listFileNames()).toHaveLength(photos.length);
  }
});
