import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { syncStates } from '../../src/sync/sync-states.table.js';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { signInTestUser, type TestUser } from '../support/test-user.js';
import {
  createRecord,
  createRecords,
  pullAllRecords,
  pullPage,
  pushRecords,
} from './sync-requests.js';

let server: TestApp;
let user: TestUser;

beforeAll(async () => {
  server = await startTestApp();
});
beforeEach(async () => {
  user = await signInTestUser(server);
});
afterAll(() => server.close());

describe('pages', () => {
  it('returns only the changes after the tag', async () => {
    const { tag } = await pushRecords(user, createRecords(2));
    const record = createRecord();
    await pushRecords(user, [record]);

    expect(await pullAllRecords(user, { since: tag })).toEqual([record]);
  });

  it('limits a page to 500 records and counts the remainder', async () => {
    await pushRecords(user, createRecords(500));
    await pushRecords(user, createRecords(20));

    const page = await pullPage(user);

    expect(page.records).toHaveLength(500);
    expect(page.remainingChangeCount).toBe(20);
  });

  it('limits a page to 2 MB', async () => {
    await pushRecords(user, createRecords(3, { payload: { body: 'a'.repeat(900_000) } }));

    const page = await pullPage(user);

    expect(page.records).toHaveLength(2);
    expect(page.remainingChangeCount).toBe(1);
  });

  it('returns a deleted record without its content', async () => {
    const record = createRecord();
    const tombstone = createRecord({ id: record.id, version: { phone: 2 }, payload: null });
    await pushRecords(user, [record]);
    await pushRecords(user, [tombstone]);

    expect(await pullAllRecords(user)).toEqual([tombstone]);
  });

  it('compresses the response', async () => {
    await pushRecords(user, createRecords(50));

    const response = await user.agent.get('/sync/pull').set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it('refuses a malformed tag', async () => {
    const response = await user.agent.get('/sync/pull').query({ since: 'latest' });

    expect(response.body.code).toBe('invalid_request');
  });
});

describe('epochs', () => {
  it('refuses an earlier tag after the backup recovery step', async () => {
    const { tag } = await pushRecords(user, [createRecord()]);
    await server.database.execute(sql`UPDATE sync_states SET epoch = gen_random_uuid()`);

    const response = await user.agent.get('/sync/pull').query({ since: tag });

    expect(response.body.code).toBe('sync_epoch_changed');
  });

  it('renews the epoch for every device when one tag is ahead of the server', async () => {
    const { tag: earlierTag } = await pushRecords(user, [createRecord()]);
    const { tag: lostTag } = await pushRecords(user, [createRecord()], { since: earlierTag });
    await server.database
      .update(syncStates)
      .set({ lastChangeNumber: 1 })
      .where(eq(syncStates.userId, user.userId));
    await user.agent.get('/sync/pull').query({ since: lostTag }).expect(409);

    const response = await user.agent.get('/sync/pull').query({ since: earlierTag });

    expect(response.body.code).toBe('sync_epoch_changed');
  });
});
