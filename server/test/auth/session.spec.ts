import { eq } from 'drizzle-orm';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { SessionService } from '../../src/auth/session.service.js';
import { sessions } from '../../src/auth/sessions.table.js';
import { users } from '../../src/auth/users.table.js';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { signInTestUser, type TestUser } from '../support/test-user.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let server: TestApp;

beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.close());

function setSessionExpiry(user: TestUser, expiresAt: Date) {
  return server.database
    .update(sessions)
    .set({ expiresAt })
    .where(eq(sessions.userId, user.userId));
}

function findSessions(user: TestUser) {
  return server.database.select().from(sessions).where(eq(sessions.userId, user.userId));
}

describe('bearer guard', () => {
  it.each([
    ['no header', {}],
    ['an unknown token', { Authorization: 'Bearer unknown' }],
    ['another scheme', { Authorization: 'Basic dXNlcg==' }],
  ])('rejects a request with %s', async (_description, headers) => {
    const response = await request(server.url).delete('/auth/session').set(headers);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('rejects an expired session', async () => {
    const user = await signInTestUser(server);
    await setSessionExpiry(user, new Date(Date.now() - 1000));

    expect((await user.agent.delete('/auth/session')).status).toBe(401);
  });
});

describe('sessions', () => {
  it('does not store the session token', async () => {
    const user = await signInTestUser(server);

    const rows = await findSessions(user);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(user.sessionToken);
  });

  it('renews a session when it is used', async () => {
    const user = await signInTestUser(server);
    await setSessionExpiry(user, new Date(Date.now() + DAY_MS));

    await server.app.get(SessionService).authenticateBearer(user.headers.Authorization);

    const [session] = await findSessions(user);
    expect(session?.expiresAt.getTime()).toBeGreaterThan(Date.now() + 89 * DAY_MS);
  });

  it('revokes the session at sign-out', async () => {
    const user = await signInTestUser(server);

    await user.agent.delete('/auth/session').expect(204);

    expect((await user.agent.delete('/auth/session')).status).toBe(401);
  });

  it('keeps the sessions of other devices at sign-out', async () => {
    const phone = await signInTestUser(server, 'two-devices');
    const tablet = await signInTestUser(server, 'two-devices');

    await phone.agent.delete('/auth/session').expect(204);

    expect((await tablet.agent.delete('/auth/session')).status).toBe(204);
  });

  it('deletes expired sessions at the next sign-in', async () => {
    const user = await signInTestUser(server);
    await setSessionExpiry(user, new Date(0));

    await signInTestUser(server);

    expect(await findSessions(user)).toEqual([]);
  });
});

describe('users', () => {
  it('derives the same user id on a rebuilt database', async ({ onTestFinished }) => {
    const rebuiltServer = await startTestApp();
    onTestFinished(() => rebuiltServer.close());

    const original = await signInTestUser(server, 'returning');
    const rebuilt = await signInTestUser(rebuiltServer, 'returning');

    expect(rebuilt.userId).toBe(original.userId);
  });

  it('returns dataDeletedAt at sign-in', async () => {
    const { userId } = await signInTestUser(server, 'deleted-data');
    const dataDeletedAt = 1_800_000_000_000;
    await server.database.update(users).set({ dataDeletedAt }).where(eq(users.id, userId));

    expect(await signInTestUser(server, 'deleted-data')).toMatchObject({ dataDeletedAt });
  });
});
