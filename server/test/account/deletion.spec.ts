import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { IdentityProvider } from '../../src/auth/identity/identity-provider.js';
import { ApiError } from '../../src/errors/api-error.js';
import { createUploadedPhoto, uploadPhoto } from '../photos/photo-requests.js';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { signInTestUser, type TestUser } from '../support/test-user.js';
import { createRecord, pullAllRecords, pushRecords } from '../sync/sync-requests.js';
import { findTablesContaining } from './find-tables-containing.js';

const revokeRefreshToken = vi.fn<IdentityProvider['revokeRefreshToken']>();
const identityProvider: IdentityProvider = {
  verifyIdentity: async ({ identityToken }) => ({
    provider: 'apple',
    subject: identityToken,
    refreshToken: 'apple-refresh-token',
  }),
  revokeRefreshToken,
};

let server: TestApp;
let subject: string;
let user: TestUser;

beforeAll(async () => {
  server = await startTestApp({
    identityModule: {
      module: class FakeIdentityModule {},
      providers: [{ provide: IdentityProvider, useValue: identityProvider }],
      exports: [IdentityProvider],
    },
  });
});
beforeEach(async () => {
  revokeRefreshToken.mockReset();
  subject = randomUUID();
  user = await signInTestUser(server, subject);
});
afterAll(() => server.close());

/** Rate limit counters hold no content and expire by themselves. */
async function findUserTables() {
  const tableNames = await findTablesContaining(server.database, user.userId);
  return tableNames.filter((name) => name !== 'rate_limits');
}

describe('DELETE /me/data', () => {
  it('leaves only the account and its credentials in the database', async () => {
    await createUploadedPhoto(user);
    await user.agent.post('/ai/reports').send({ text: 'A reported reply' }).expect(204);

    await user.agent.delete('/me/data').expect(200);

    expect(await findUserTables()).toEqual(['provider_tokens', 'sessions', 'users']);
  });

  it('refuses every sync and photo request of a stale device', async () => {
    const { id, jpeg } = await createUploadedPhoto(user);
    await user.agent.delete('/me/data');

    const responses = await Promise.all([
      user.agent.post('/sync/push').send({ records: [createRecord()] }),
      user.agent.get('/sync/pull'),
      uploadPhoto(user, id, jpeg),
      user.agent.get(`/photos/${id}`),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual(Array(4).fill('data_deleted'));
  });

  it('accepts a device that sends the value from GET /me/data', async () => {
    await user.agent.delete('/me/data');
    const { dataDeletedAt } = (await user.agent.get('/me/data')).body;

    const { results } = await pushRecords(user, [createRecord()], { dataDeletedAt });

    expect(results).toEqual(['accepted']);
  });

  it('refuses a device that knows only an earlier deletion', async () => {
    const { dataDeletedAt } = (await user.agent.delete('/me/data')).body;
    await user.agent.delete('/me/data');

    const response = await user.agent.get('/sync/pull').query({ dataDeletedAt });

    expect(response.body.code).toBe('data_deleted');
  });

  it('leaves no record of pushes that run at the same time', async () => {
    const sendPush = () => user.agent.post('/sync/push').send({ records: [createRecord()] });

    await Promise.all([sendPush(), sendPush(), user.agent.delete('/me/data'), sendPush()]);

    expect(await findUserTables()).not.toContain('sync_records');
  });
});

describe('DELETE /me/data?before', () => {
  it('keeps only the records updated after that time', async () => {
    const laterRecord = createRecord({ version: { phone: 2000 } });
    await createUploadedPhoto(user);
    await pushRecords(user, [laterRecord]);

    await user.agent.delete('/me/data').query({ before: 1000 }).expect(200);

    expect(await pullAllRecords(user, { dataDeletedAt: 1000 })).toEqual([laterRecord]);
    expect(await findUserTables()).not.toContain('photos');
  });

  it('ignores a time before the last deletion', async () => {
    const { dataDeletedAt } = (await user.agent.delete('/me/data')).body;

    const response = await user.agent.delete('/me/data').query({ before: 1000 });

    expect(response.body.dataDeletedAt).toBe(dataDeletedAt);
  });

  it('refuses a time in the future', async () => {
    const response = await user.agent.delete('/me/data').query({ before: Date.now() + 3_600_000 });

    expect(response.body.code).toBe('invalid_request');
  });
});

describe('DELETE /me', () => {
  it('leaves only the user id and the deletion time in the database', async () => {
    await createUploadedPhoto(user);

    await user.agent.delete('/me').expect(204);

    expect(await findUserTables()).toEqual(['users']);
  });

  it('revokes the Apple refresh token', async () => {
    await user.agent.delete('/me');

    expect(revokeRefreshToken).toHaveBeenCalledExactlyOnceWith('apple-refresh-token');
  });

  it('deletes nothing when the revocation fails', async () => {
    await pushRecords(user, [createRecord()]);
    revokeRefreshToken.mockRejectedValue(new ApiError('identity_provider_unavailable', 'Timeout.'));

    await user.agent.delete('/me').expect(502);

    expect(await pullAllRecords(user)).toHaveLength(1);
  });

  it('refuses the records of a stale device that signs in again', async () => {
    await user.agent.delete('/me');
    const tablet = await signInTestUser(server, subject);

    const response = await tablet.agent.post('/sync/push').send({ records: [createRecord()] });

    expect(response.body.code).toBe('data_deleted');
  });
});
