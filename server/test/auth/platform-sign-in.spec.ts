import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { decodeJwt, UnsecuredJWT, type JWTPayload } from 'jose';
import request from 'supertest';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { PlatformIdentityModule } from '../../src/auth/identity/platform-identity.module.js';
import { nonces } from '../../src/auth/nonces.table.js';
import { ProviderTokenService } from '../../src/auth/provider-token.service.js';
import { providerTokens } from '../../src/auth/provider-tokens.table.js';
import { IDENTITY_ENVIRONMENT } from '../support/identity-environment.js';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { requestNonce } from '../support/test-user.js';
import {
  signIdentityToken,
  startFakeIdentityServer,
  type FakeIdentityServer,
  type Provider,
} from './fake-identity-server.js';

const INVALID_TOKEN_RESPONSE = { status: 401, body: { code: 'invalid_identity_token' } };
const UNAVAILABLE_RESPONSE = { status: 502, body: { code: 'identity_provider_unavailable' } };

let identityServer: FakeIdentityServer;
let server: TestApp;

beforeAll(async () => {
  identityServer = await startFakeIdentityServer();
  server = await startServer();
});
afterEach(() => {
  identityServer.state.isAvailable = true;
});
afterAll(async () => {
  await server.close();
  identityServer.close();
});

function startServer(databaseUrl?: string) {
  const identityModule = PlatformIdentityModule.register(identityServer.endpoints);
  return startTestApp({ environment: IDENTITY_ENVIRONMENT, identityModule, databaseUrl });
}

async function createSessionRequest(provider: Provider, claims: JWTPayload = {}) {
  const sub = claims.sub ?? randomUUID();
  const nonce = await requestNonce(server);
  return {
    provider,
    nonce,
    identityToken: await signIdentityToken(provider, { sub, nonce, ...claims }),
    authorizationCode:
      provider === 'apple' ? identityServer.issueAuthorizationCode(sub) : undefined,
  };
}

function postSession(body: object, url = server.url) {
  return request(url).post('/auth/session').send(body);
}

describe.each(['apple', 'google'] as const)('sign-in with %s', (provider) => {
  it('returns a session that the bearer guard accepts', async () => {
    const { body } = await postSession(await createSessionRequest(provider));

    const response = await request(server.url)
      .delete('/auth/session')
      .auth(body.sessionToken, { type: 'bearer' });

    expect(response.status).toBe(204);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'another-app' }],
    ['another nonce', { nonce: 'another-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['a past expiry', { exp: 1_000_000_000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('rejects a token with %s', async (_description, claims) => {
    const body = await createSessionRequest(provider, claims);

    expect(await postSession(body)).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('rejects a token signed with another key', async () => {
    const body = await createSessionRequest(provider);
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const identityToken = await signIdentityToken(
      provider,
      decodeJwt(body.identityToken),
      privateKey,
    );

    expect(await postSession({ ...body, identityToken })).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('rejects an unsigned token', async () => {
    const body = await createSessionRequest(provider);
    const identityToken = new UnsecuredJWT(decodeJwt(body.identityToken)).encode();

    expect(await postSession({ ...body, identityToken })).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('reports a failed key download as a provider outage', async ({ onTestFinished }) => {
    const replicaWithoutCachedKeys = await startServer(server.databaseUrl);
    onTestFinished(() => replicaWithoutCachedKeys.close());
    identityServer.state.isAvailable = false;
    const body = await createSessionRequest(provider);

    const response = await postSession(body, replicaWithoutCachedKeys.url);

    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
  });
});

describe('providers', () => {
  it("accepts Google's issuer without a scheme", async () => {
    const body = await createSessionRequest('google', { iss: 'accounts.google.com' });

    expect((await postSession(body)).status).toBe(201);
  });

  it("rejects Apple's token when the request names Google", async () => {
    const body = { ...(await createSessionRequest('apple')), provider: 'google' };

    expect(await postSession(body)).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('treats one subject at two providers as two users', async () => {
    const apple = await postSession(await createSessionRequest('apple', { sub: '1' })).expect(201);
    const google = await postSession(await createSessionRequest('google', { sub: '1' })).expect(
      201,
    );

    expect(apple.body.userId).not.toBe(google.body.userId);
  });
});

describe('nonce', () => {
  it('is accepted once when two requests race', async () => {
    const body = await createSessionRequest('google');

    const responses = await Promise.all([postSession(body), postSession(body)]);

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201, 401]));
  });

  it('is rejected unless the server issued it', async () => {
    const nonce = 'chosen-by-client';
    const body = await createSessionRequest('google', { nonce });

    expect(await postSession({ ...body, nonce })).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('is rejected after it expires', async () => {
    const body = await createSessionRequest('google');
    await server.database.update(nonces).set({ expiresAt: new Date(0) });

    expect(await postSession(body)).toMatchObject(INVALID_TOKEN_RESPONSE);
  });
});

describe("Apple's authorization code", () => {
  async function postWithCode(authorizationCode: string | undefined) {
    return postSession({ ...(await createSessionRequest('apple')), authorizationCode });
  }

  it('is required', async () => {
    expect((await postWithCode(undefined)).body.code).toBe('invalid_request');
  });

  it('is rejected when Apple does not know it', async () => {
    expect(await postWithCode('unknown')).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('is rejected when it belongs to another subject', async () => {
    const code = identityServer.issueAuthorizationCode('another-subject');

    expect(await postWithCode(code)).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('reports a failed exchange as a provider outage', async () => {
    await postSession(await createSessionRequest('apple')).expect(201);
    identityServer.state.isAvailable = false;

    expect(await postSession(await createSessionRequest('apple'))).toMatchObject(
      UNAVAILABLE_RESPONSE,
    );
  });
});

describe("Apple's refresh token", () => {
  async function signInWithApple() {
    const body = await createSessionRequest('apple');
    const response = await postSession(body).expect(201);
    return { userId: response.body.userId, refreshToken: `refresh-${body.authorizationCode}` };
  }

  function findStoredTokens(userId: string) {
    return server.database.select().from(providerTokens).where(eq(providerTokens.userId, userId));
  }

  function revokeRefreshToken(userId: string) {
    return server.app.get(ProviderTokenService).revokeRefreshToken(userId);
  }

  it('is stored encrypted', async () => {
    const { userId, refreshToken } = await signInWithApple();

    const [row] = await findStoredTokens(userId);

    expect(row?.encryptedRefreshToken.includes(refreshToken)).toBe(false);
  });

  it('is revoked at Apple', async () => {
    const { userId, refreshToken } = await signInWithApple();
    expect(identityServer.state.activeRefreshTokens).toContain(refreshToken);

    await revokeRefreshToken(userId);

    expect(identityServer.state.activeRefreshTokens).not.toContain(refreshToken);
  });

  it('is deleted when Apple has already revoked it', async () => {
    const { userId, refreshToken } = await signInWithApple();
    identityServer.state.activeRefreshTokens.delete(refreshToken);

    await revokeRefreshToken(userId);

    expect(await findStoredTokens(userId)).toEqual([]);
  });

  it('is kept for a retry when Apple is unavailable', async () => {
    const { userId } = await signInWithApple();
    identityServer.state.isAvailable = false;

    await expect(revokeRefreshToken(userId)).rejects.toMatchObject(UNAVAILABLE_RESPONSE.body);

    expect(await findStoredTokens(userId)).toHaveLength(1);
  });
});
