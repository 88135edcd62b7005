import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import request from 'supertest';
import { expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporary-database.js';
import { startTestApp } from '../support/test-app.js';

it('reports a lost database as service_unavailable', async ({ onTestFinished }) => {
  const database = await createTemporaryDatabase();
  const server = await startTestApp({ databaseUrl: database.url });
  onTestFinished(() => server.close());
  await request(server.url).get('/health').expect(200, { status: 'ok' });

  await database.drop();

  const response = await request(server.url).get('/health');
  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
});

it('closes a stalled request after SHUTDOWN_TIMEOUT_MS', async ({ onTestFinished }) => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const { app, url } = await startTestApp({
    databaseUrl: database.url,
    environment: { SHUTDOWN_TIMEOUT_MS: '1' },
  });
  const stalledRequest = createHttpRequest(`${url}/auth/session`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
  });
  stalledRequest.write('{');
  await once(app.getHttpServer(), 'request');

  const [[error]] = await Promise.all([once(stalledRequest, 'error'), app.close()]);

  expect(error.code).toBe('ECONNRESET');
});
