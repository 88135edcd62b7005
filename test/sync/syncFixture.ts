import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/services/api/types';

import { TestDevice } from './TestDevice';
import { startTestServer, type TestServer } from './testServer';

export const SERVER_START_TIMEOUT_MS = 180_000;
export const HOUR_MS = 3_600_000;

/** Runs a server for the calling test file, and removes its devices after each test. */
export function setUpSyncFixture() {
  const openDevices: TestDevice[] = [];
  let server: TestServer;

  async function createDevice(subject: string) {
    const device = new TestDevice(server.url);
    openDevices.push(device);
    await device.signIn(subject);
    return device;
  }

  /** Returns two synced devices of a new account. */
  async function createDevicePair() {
    const subject = randomUUID();
    const [phone, tablet] = [await createDevice(subject), await createDevice(subject)];
    await syncInOrder(phone, tablet);
    return { phone, tablet, subject };
  }

  /**
   * Points `devices` at a new server account that holds only `records`. To a device this equals a
   * database restored from a backup: older records under another epoch.
   */
  async function restoreBackup(records: ApiSchemas['SyncRecord'][], devices: TestDevice[]) {
    const { api, session } = (await createDevice(randomUUID())).account;
    await api.http.post('/sync/push', { records });
    for (const device of devices) await device.restartApp(session.sessionToken);
  }

  async function removeDevices() {
    await Promise.all(openDevices.splice(0).map((device) => device.removeFiles()));
  }

  beforeAll(async () => {
    server = await startTestServer();
  }, SERVER_START_TIMEOUT_MS);
  afterEach(removeDevices);
  afterAll(() => server.stopServer());

  return { createDevice, createDevicePair, restoreBackup };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.syncAll();
}

export async function runWithClockOffset<Result>(
  offsetMs: number,
  operation: () => Promise<Result>,
) {
  const getSystemTime = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getSystemTime() + offsetMs);
  try {
    return await operation();
  } finally {
    clock.mockRestore();
  }
}

/** Returns the account's records as the server holds them, up to one page. */
export async function readServerRecords({ account }: TestDevice) {
  const { dataDeletedAt } = (await account.api.http.get('/me/data')).data;
  const { data } = await account.api.http.get<ApiSchemas['PullResponse']>('/sync/pull', {
    params: { dataDeletedAt },
  });
  return data.records;
}
