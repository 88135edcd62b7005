import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import request from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  startFakeModelServer,
  type FakeModelServer,
} from '../../dev/fake-model/fake-model-server.js';
import { TEST_LOGIN_PREFIX } from '../../dev/test-identity.module.js';
import { IDENTITY_ENVIRONMENT } from '../support/identity-environment.js';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { requestNonce, signInTestUser } from '../support/test-user.js';
import { startPausedProxy } from './paused-proxy.js';
import { buildServer, spawnServer } from './server-build.js';

const DATA_ENCRYPTION_KEY = randomBytes(32).toString('base64');

let buildDirectory: string;
let fakeModel: FakeModelServer;
/** Shares the built server's database, and creates the sessions that the tests need. */
let replica: TestApp;

beforeAll(async () => {
  buildDirectory = await buildServer();
  fakeModel = await startFakeModelServer();
  replica = await startTestApp({ environment: { DATA_ENCRYPTION_KEY } });
});
afterAll(async () => {
  await replica.close();
  await fakeModel.close();
  await rm(buildDirectory, { recursive: true });
});

function startBuiltServer(overrides: NodeJS.ProcessEnv = {}) {
  const { AI_BASE_URL, AI_API_KEY, AI_MODEL } = fakeModel.environment;
  return spawnServer(buildDirectory, {
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: replica.databaseUrl,
    DATA_ENCRYPTION_KEY,
    AI_BASE_URL,
    AI_API_KEY,
    AI_MODEL,
    ...IDENTITY_ENVIRONMENT,
    ...overrides,
  });
}

it('starts with only the required variables', async () => {
  const url = await startBuiltServer().waitForUrl();

  expect((await request(url).get('/health')).body).toEqual({ status: 'ok' });
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATA_ENCRYPTION_KEY', undefined],
  ['DATA_ENCRYPTION_KEY', 'too-short'],
  ['APPLE_PRIVATE_KEY', undefined],
  ['APPLE_PRIVATE_KEY', 'not-a-key'],
  ['AI_API_KEY', undefined],
])('refuses to start when %s is %s', async (name, value) => {
  const result = await startBuiltServer({ [name]: value }).exit;

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(`  ${name}: `) });
});

it("refuses to start with a key other than the database's", async () => {
  const result = await startBuiltServer({ DATA_ENCRYPTION_KEY: randomBytes(32).toString('base64') })
    .exit;

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('is not the key') });
});

it('reports a missing database in one line', async () => {
  const { output } = await startBuiltServer({
    DATABASE_URL: replica.databaseUrl.replace('norte_temporary', 'norte_missing'),
  }).exit;

  expect(output).toMatch(/^Cannot connect to PostgreSQL: .*DATABASE_URL.*\n$/);
});

it.each(['apple', 'google'])('rejects a test login for %s', async (provider) => {
  const url = await startBuiltServer().waitForUrl();
  const nonce = await requestNonce({ url });

  const response = await request(url)
    .post('/auth/session')
    .send({ provider, identityToken: `${TEST_LOGIN_PREFIX}user`, nonce });

  expect(response).toMatchObject({ status: 401, body: { code: 'invalid_identity_token' } });
});

it('finishes an open chat stream after SIGTERM, then exits', async () => {
  const pausedModel = await startPausedProxy(fakeModel.httpServer);
  const server = startBuiltServer({ AI_BASE_URL: `${pausedModel.url}/v1` });
  const url = await server.waitForUrl();
  const { headers } = await signInTestUser(replica);
  const context = { purpose: null, goals: [], entries: [] };
  const chatText = request(url)
    .post('/ai/chat')
    .set(headers)
    .send({ locale: 'en', context, history: [], message: 'How do I build a habit?' })
    .then(({ text }) => text);
  await pausedModel.firstRequest;

  server.child.kill('SIGTERM');
  await expect.poll(() => request(url).get('/health').catch(String)).toContain('ECONNREFUSED');
  pausedModel.resume();

  expect(await chatText).toContain('"type":"done"');
  expect((await server.exit).exitCode).toBe(0);
});

it('writes every log line as JSON', async () => {
  const server = startBuiltServer();
  await server.waitForUrl();

  server.child.kill('SIGTERM');

  for (const line of (await server.exit).output.trim().split('\n')) {
    expect(JSON.parse(line)).toHaveProperty('level');
  }
});
