import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import type { SyncRecord } from '../../src/sync/sync.schemas.js';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { signInTestUser, type TestUser } from '../support/test-user.js';
import { startReplicaProcess } from './replica-process.js';
import {
  createRecord,
  createRecords,
  pullAllRecords,
  pullPage,
  pushRecords,
} from './sync-requests.js';

const WAIT_OPTIONS = { timeout: 30_000 };

let server: TestApp;

beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.close());

/** Pulls incrementally while every writer pushes 50 records, and returns the distinct pulled ids. */
async function pullDuringPushes(reader: TestUser, writers: TestUser[]) {
  let isPushing = true;
  const pushes = Promise.all(
    writers.map(async (writer) => {
      for (let pushIndex = 0; pushIndex < 10; pushIndex += 1) {
        await pushRecords(writer, createRecords(5));
      }
    }),
  ).finally(() => (isPushing = false));

  const records: SyncRecord[] = [];
  let since: string | undefined;
  while (isPushing) {
    const page = await pullPage(reader, { since });
    records.push(...page.records);
    since = page.tag;
  }
  await pushes;
  records.push(...(await pullAllRecords(reader, { since })));
  return new Set(records.map((record) => record.id));
}

/** Starts a push and returns once it has written its rows and waits to update the sync state. */
async function startBlockedPush(user: TestUser, records: SyncRecord[]) {
  await pullPage(user);
  const lockClient = new Client(server.databaseUrl);
  await lockClient.connect();
  onTestFinished(() => lockClient.end());
  await lockClient.query('BEGIN; SELECT FROM sync_states FOR UPDATE');

  const outcome = pushRecords(user, records).then(
    () => 'succeeded',
    () => 'failed',
  );
  await vi.waitUntil(async () => {
    const { rowCount } = await server.database.execute(sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    `);
    return rowCount;
  }, WAIT_OPTIONS);
  return { outcome, lockClient };
}

describe('concurrency', () => {
  it('delivers every record that 8 writers push during a pull', async () => {
    const user = await signInTestUser(server);

    const pulledIds = await pullDuringPushes(user, Array(8).fill(user));

    expect(pulledIds.size).toBe(400);
  });

  it('delivers every record pushed to two server processes on one database', async () => {
    const subject = randomUUID();
    const phone = await signInTestUser(server, subject);
    const tablet = await signInTestUser(await startReplicaProcess(server.databaseUrl), subject);

    const pulledIds = await pullDuringPushes(phone, [phone, tablet, phone, tablet]);

    expect(pulledIds.size).toBe(200);
  });

  it('accepts exactly one of several simultaneous concurrent versions', async () => {
    const user = await signInTestUser(server);
    const records = ['phone', 'tablet', 'laptop'].map((deviceId) =>
      createRecord({ id: 'shared', version: { [deviceId]: 1 } }),
    );

    const responses = await Promise.all(records.map((record) => pushRecords(user, [record])));

    const results = responses.flatMap((response) => response.results);
    expect(results.toSorted()).toEqual(['accepted', 'conflict', 'conflict']);
  });
});

describe('interrupted pushes', () => {
  it('stores nothing of a push whose server is killed, and accepts the retry', async () => {
    const subject = randomUUID();
    const replica = await startReplicaProcess(server.databaseUrl);
    const user = await signInTestUser(server, subject);
    const records = createRecords(100);
    const push = await startBlockedPush(await signInTestUser(replica, subject), records);

    await replica.killProcess();
    await push.lockClient.query('COMMIT');

    expect(await push.outcome).toBe('failed');
    expect(await pullAllRecords(user)).toEqual([]);
    await pushRecords(user, records);
    expect(await pullAllRecords(user)).toEqual(records);
  });

  it('fails a push when the database connections are lost, and accepts the retry', async () => {
    const user = await signInTestUser(server);
    const records = createRecords(100);
    const push = await startBlockedPush(user, records);

    await push.lockClient.query(`
      SELECT pg_terminate_backend(pid, ${WAIT_OPTIONS.timeout}) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid();
      COMMIT
    `);

    expect(await push.outcome).toBe('failed');
    await vi.waitFor(() => pushRecords(user, records), WAIT_OPTIONS);
    expect(await pullAllRecords(user)).toEqual(records);
  });
});
