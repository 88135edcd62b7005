import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { TEST_LOGIN_PREFIX } from '../../dev/test-identity.module.js';
import {
  nonceResponseSchema,
  sessionResponseSchema,
  type SessionResponse,
} from '../../src/auth/auth.schemas.js';

export interface TestUser extends SessionResponse {
  headers: { Authorization: string };
  /** A supertest agent that sends the user's bearer token. */
  agent: request.Agent;
}

export async function requestNonce(server: { url: string }): Promise<string> {
  const response = await request(server.url).post('/auth/nonce').expect(201);
  return nonceResponseSchema.parse(response.body).nonce;
}

/** Signs in a new user, or another device of the user that `subject` names. */
export async function signInTestUser(
  server: { url: string },
  subject: string = randomUUID(),
): Promise<TestUser> {
  const nonce = await requestNonce(server);
  const response = await request(server.url)
    .post('/auth/session')
    .send({ provider: 'google', identityToken: TEST_LOGIN_PREFIX + subject, nonce })
    .expect(201);
  const session = sessionResponseSchema.parse(response.body);
  const headers = { Authorization: `Bearer ${session.sessionToken}` };
  return { ...session, headers, agent: request.agent(server.url).set(headers) };
}
