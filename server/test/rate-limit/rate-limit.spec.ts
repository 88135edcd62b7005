import request from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { SessionService } from '../../src/auth/session.service.js';
import { rateLimits } from '../../src/rate-limit/rate-limits.table.js';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { signInTestUser, type TestUser } from '../support/test-user.js';

const LIMIT = 4;
const environment = {
  USER_REQUESTS_PER_MINUTE: String(LIMIT),
  ANONYMOUS_REQUESTS_PER_MINUTE: String(LIMIT),
  TRUSTED_PROXY_COUNT: '1',
};

let server: TestApp;
let replica: TestApp;

beforeAll(async () => {
  server = await startTestApp({ environment });
  replica = await startTestApp({ environment, databaseUrl: server.databaseUrl });
});
beforeEach(async () => {
  await server.database.delete(rateLimits);
});
afterAll(async () => {
  await replica.close();
  await server.close();
});

async function sendUserRequest({ userId }: TestUser, url = server.url) {
  const token = await server.app.get(SessionService).createSession(userId);
  return request(url).delete('/auth/session').auth(token, { type: 'bearer' });
}

function sendAnonymousRequest(forwardedFor: string) {
  return request(server.url).post('/auth/nonce').set('X-Forwarded-For', forwardedFor);
}

async function reachLimit(sendRequest: () => Promise<request.Response>) {
  const responses = await Promise.all(Array.from({ length: LIMIT }, sendRequest));
  expect(responses.every(({ ok }) => ok)).toBe(true);
}

async function createUserAtLimit() {
  const user = await signInTestUser(server);
  await reachLimit(() => sendUserRequest(user));
  return user;
}

describe('per-user limit', () => {
  it('answers 429 with Retry-After above the limit', async () => {
    const response = await sendUserRequest(await createUserAtLimit());

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('is shared by replicas', async () => {
    const user = await createUserAtLimit();

    expect((await sendUserRequest(user, replica.url)).status).toBe(429);
  });

  it('does not affect another user', async () => {
    await createUserAtLimit();

    expect((await sendUserRequest(await signInTestUser(server))).status).toBe(204);
  });

  it('resets when the window expires', async () => {
    const user = await createUserAtLimit();

    await server.database.update(rateLimits).set({ expire: Date.now() - 1 });

    expect((await sendUserRequest(user)).status).toBe(204);
  });
});

describe('per-address limit', () => {
  beforeEach(() => reachLimit(() => sendAnonymousRequest('192.0.2.1')));

  it('counts the address that the trusted proxy appended', async () => {
    expect((await sendAnonymousRequest('192.0.2.9, 192.0.2.1')).status).toBe(429);
  });

  it('does not affect another address', async () => {
    expect((await sendAnonymousRequest('192.0.2.2')).status).toBe(201);
  });

  it('does not apply to the health check', async () => {
    const response = await request(server.url).get('/health').set('X-Forwarded-For', '192.0.2.1');

    expect(response.status).toBe(200);
  });
});
