import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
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
  server = await startTestApp({ environment: { STORAGE_QUOTA_MB: '1' } });
});
beforeEach(async () => {
  user = await signInTestUser(server);
});
afterAll(() => server.close());

describe('versions', () => {
  const original = createRecord({ version: { phone: 10 } });

  it('replaces a record with a version that includes the stored one', async () => {
    const edit = createRecord({ id: original.id, version: { phone: 10, tablet: 20 } });
    await pushRecords(user, [original]);

    await pushRecords(user, [edit]);

    expect(await pullAllRecords(user)).toEqual([edit]);
  });

  it.each([
    ['concurrent', { tablet: 20 }],
    ['older', { phone: 5 }],
  ])('reports a conflict for a %s version without writing it', async (_name, version) => {
    await pushRecords(user, [original]);

    const { results } = await pushRecords(user, [createRecord({ id: original.id, version })]);

    expect(results).toEqual(['conflict']);
    expect(await pullAllRecords(user)).toEqual([original]);
  });

  it('accepts a retried push without recording another change', async () => {
    const { tag } = await pushRecords(user, [original]);

    const retry = await pushRecords(user, [original], { since: tag });

    expect(retry).toEqual({ results: ['accepted'], tag, hasMore: false });
  });

  it('keeps records of different types that share an id', async () => {
    const records = [
      createRecord({ type: 'profile', id: 'current' }),
      createRecord({ type: 'aiConsent', id: 'current' }),
    ];

    await pushRecords(user, records);

    expect(await pullAllRecords(user)).toEqual(records);
  });
});

describe('tags', () => {
  it('advances an up-to-date device past its own changes', async () => {
    const { tag } = await pushRecords(user, createRecords(3));

    expect((await pullPage(user, { since: tag })).records).toEqual([]);
  });

  it('keeps the tag of a device that has changes to pull', async () => {
    const { tag } = await pullPage(user);
    await pushRecords(user, [createRecord()]);

    const response = await pushRecords(user, [createRecord()], { since: tag });

    expect(response).toMatchObject({ tag, hasMore: true });
  });
});

describe('invalid input', () => {
  it.each([
    ['an unknown type', { ...createRecord(), type: 'note' }],
    ['a path as its id', createRecord({ id: '../entry' })],
    ['U+0000 in its id', createRecord({ id: 'a\u0000' })],
    ['U+0000 in a device id', createRecord({ version: { 'a\u0000': 1 } })],
    ['a fractional updatedAt', createRecord({ version: { phone: 1.5 } })],
    ['an updatedAt after the year 9999', createRecord({ version: { phone: 2 ** 53 - 1 } })],
    ['an empty version', { ...createRecord(), version: {} }],
    ['a text payload', { ...createRecord(), payload: 'text' }],
    ['no fields', 7],
  ])('rejects only the record with %s', async (_name, malformedRecord) => {
    const { results } = await pushRecords(user, [malformedRecord, createRecord()]);

    expect(results).toEqual(['invalid_request', 'accepted']);
  });

  it('rejects only the record that exceeds 1 MB', async () => {
    const oversized = createRecord({ payload: { body: 'a'.repeat(1024 * 1024) } });

    const { results } = await pushRecords(user, [oversized, createRecord()]);

    expect(results).toEqual(['payload_too_large', 'accepted']);
  });

  it('accepts the other records when one payload is nested 100,000 levels deep', async () => {
    const nestedArray = '['.repeat(100_000) + ']'.repeat(100_000);
    const records = [createRecord({ payload: { body: 'NESTED' } }), createRecord()];

    const response = await user.agent
      .post('/sync/push')
      .type('json')
      .send(JSON.stringify({ records }).replace('"NESTED"', nestedArray));

    expect(response.body.results[1]).toBe('accepted');
  });

  it('applies duplicate ids in one request in order', async () => {
    const first = createRecord({ version: { phone: 1 } });
    const second = createRecord({ id: first.id, version: { phone: 2 } });

    const { results } = await pushRecords(user, [first, first, second, first]);

    expect(results).toEqual(['accepted', 'accepted', 'accepted', 'conflict']);
    expect(await pullAllRecords(user)).toEqual([second]);
  });

  it.each([
    ['U+0000', 'a\u0000b'],
    ['a lone surrogate', 'a\ud83cb'],
    ['quotes, backslashes and emoji', `"'); \\ {NULL} ¿Qué tal? 🌱`],
  ])('returns text with %s unchanged', async (_name, body) => {
    const record = createRecord({ payload: { body } });

    await pushRecords(user, [record]);

    expect(await pullAllRecords(user)).toEqual([record]);
  });

  it('refuses more than 500 records', async () => {
    const response = await user.agent.post('/sync/push').send({ records: createRecords(501) });

    expect(response.body.code).toBe('invalid_request');
  });

  it('refuses a body over 4 MB', async () => {
    const records = createRecords(5, { payload: { body: 'a'.repeat(900_000) } });

    const response = await user.agent.post('/sync/push').send({ records });

    expect(response.body.code).toBe('payload_too_large');
  });
});

describe('storage quota', () => {
  const payload = { body: 'a'.repeat(600_000) };

  it('rejects only the record that exceeds the quota', async () => {
    const { results } = await pushRecords(user, [...createRecords(2, { payload }), createRecord()]);

    expect(results).toEqual(['accepted', 'storage_quota_exceeded', 'accepted']);
  });

  it('frees the storage of a deleted record', async () => {
    const record = createRecord({ payload });
    await pushRecords(user, [record]);
    await pushRecords(user, [
      createRecord({ id: record.id, version: { phone: 2 }, payload: null }),
    ]);

    const { results } = await pushRecords(user, [createRecord({ payload })]);

    expect(results).toEqual(['accepted']);
  });
});
