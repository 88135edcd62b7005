import request from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createJpeg,
  createUploadedPhoto,
  pushPhotoRecord,
  uploadPhoto,
} from '../photos/photo-requests.js';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { signInTestUser, type TestUser } from '../support/test-user.js';
import { createRecord, pullAllRecords, pushRecords } from '../sync/sync-requests.js';
import { findTablesContaining } from './find-tables-containing.js';

let server: TestApp;
let owner: TestUser;
let otherUser: TestUser;

beforeAll(async () => {
  server = await startTestApp();
});
beforeEach(async () => {
  owner = await signInTestUser(server);
  otherUser = await signInTestUser(server);
});
afterAll(() => server.close());

describe('encryption at rest', () => {
  it('stores a record without readable text', async () => {
    const record = createRecord({ payload: { body: 'A private thought' } });

    await pushRecords(owner, [record]);

    expect(await findTablesContaining(server.database, record.id)).toEqual(['sync_records']);
    expect(await findTablesContaining(server.database, 'A private thought')).toEqual([]);
  });

  it('stores a photo without readable bytes', async () => {
    const { jpeg } = await createUploadedPhoto(owner);

    expect(await findTablesContaining(server.database, jpeg.subarray(0, 32))).toEqual([]);
  });
});

describe('isolation between users', () => {
  it("does not return another user's records", async () => {
    await pushRecords(owner, [createRecord()]);

    expect(await pullAllRecords(otherUser)).toEqual([]);
  });

  it.each([
    ['overwrite', { body: 'Other text' }],
    ['delete', null],
  ])("does not %s another user's record with the same id", async (_name, payload) => {
    const record = createRecord();
    await pushRecords(owner, [record]);

    await pushRecords(otherUser, [createRecord({ id: record.id, version: { phone: 2 }, payload })]);

    expect(await pullAllRecords(owner)).toEqual([record]);
  });

  it("does not return another user's photo", async () => {
    const { id } = await createUploadedPhoto(owner);
    await pushPhotoRecord(otherUser, { id });

    const response = await otherUser.agent.get(`/photos/${id}`);

    expect(response.body.code).toBe('not_found');
  });

  it("does not overwrite another user's photo with the same id", async () => {
    const { id, jpeg } = await createUploadedPhoto(owner);
    await pushPhotoRecord(otherUser, { id });

    await uploadPhoto(otherUser, id, await createJpeg(32)).expect(204);

    expect((await owner.agent.get(`/photos/${id}`)).body).toEqual(jpeg);
  });

  it("does not delete another user's photo with the same id", async () => {
    const { id, jpeg } = await createUploadedPhoto(owner);

    await pushPhotoRecord(otherUser, { id, version: { phone: 2 }, payload: null });

    expect((await owner.agent.get(`/photos/${id}`)).body).toEqual(jpeg);
  });

  it.each(['/me/data', '/me/data?before=1000', '/me'])(
    "keeps another user's data after DELETE %s",
    async (path) => {
      const { id, jpeg } = await createUploadedPhoto(owner);

      await otherUser.agent.delete(path);

      expect(await pullAllRecords(owner)).toHaveLength(1);
      expect((await owner.agent.get(`/photos/${id}`)).body).toEqual(jpeg);
    },
  );

  it.each([
    ['post', '/sync/push'],
    ['get', '/sync/pull'],
    ['put', '/photos/id'],
    ['get', '/photos/id'],
    ['get', '/me/data'],
    ['delete', '/me/data'],
    ['delete', '/me'],
  ] as const)('refuses %s %s without a session', async (method, path) => {
    const response = await request(server.url)[method](path);

    expect(response.body.code).toBe('unauthorized');
  });
});
