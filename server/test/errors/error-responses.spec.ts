import { sql } from 'drizzle-orm';
import request from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { signInTestUser } from '../support/test-user.js';

let server: TestApp;

beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.close());

function postSession(body?: string | object) {
  return request(server.url).post('/auth/session').type('json').send(body);
}

it('answers an unknown route with not_found', async () => {
  const response = await request(server.url).get('/unknown');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('names the invalid field of a request body', async () => {
  const response = await postSession({ provider: 'other', identityToken: 'a', nonce: 'b' });

  expect(response.body).toEqual({
    code: 'invalid_request',
    message: expect.stringMatching(/^provider: /),
  });
});

it.each([
  ['malformed JSON', '{"provider": '],
  ['a missing body', undefined],
])('answers %s with invalid_request', async (_description, body) => {
  expect(await postSession(body)).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

it("answers a user's JSON body above 4 MB with payload_too_large", async () => {
  const user = await signInTestUser(server);

  const response = await user.agent.post('/sync/push').send({ text: 'a'.repeat(4 * 1024 * 1024) });

  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});

it('answers an anonymous JSON body above 16 KB with payload_too_large', async () => {
  const response = await postSession({ identityToken: 'a'.repeat(16 * 1024) });

  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});

it('checks the bearer token before it parses the body', async () => {
  const response = await request(server.url).post('/sync/push').type('json').send('{');

  expect(response.status).toBe(401);
});

it('answers a database failure without its details', async ({ onTestFinished }) => {
  await server.database.execute(sql`ALTER TABLE nonces RENAME TO renamed_nonces`);
  onTestFinished(async () => {
    await server.database.execute(sql`ALTER TABLE renamed_nonces RENAME TO nonces`);
  });

  const response = await request(server.url).post('/auth/nonce');

  expect(response.body).toEqual({
    code: 'internal_error',
    message: 'The request failed on the server.',
  });
});
