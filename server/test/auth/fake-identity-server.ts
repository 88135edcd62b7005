import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { appleClientKeys, IDENTITY_ENVIRONMENT } from '../support/identity-environment.js';

const PROVIDERS = {
  apple: {
    claims: { iss: 'https://appleid.apple.com', aud: IDENTITY_ENVIRONMENT.APPLE_BUNDLE_ID },
    keys: generateKeyPairSync('rsa', { modulusLength: 2048 }),
  },
  google: {
    claims: { iss: 'https://accounts.google.com', aud: IDENTITY_ENVIRONMENT.GOOGLE_WEB_CLIENT_ID },
    keys: generateKeyPairSync('rsa', { modulusLength: 2048 }),
  },
};

export type Provider = keyof typeof PROVIDERS;
export type FakeIdentityServer = Awaited<ReturnType<typeof startFakeIdentityServer>>;

interface FakeResponse {
  status: number;
  body?: object;
}

export function signIdentityToken(
  provider: Provider,
  claims: JWTPayload,
  privateKey = PROVIDERS[provider].keys.privateKey,
) {
  const exp = Math.floor(Date.now() / 1000) + 600;
  return new SignJWT({ ...PROVIDERS[provider].claims, exp, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: provider })
    .sign(privateKey);
}

function getKeySet(provider: Provider): FakeResponse {
  const key = PROVIDERS[provider].keys.publicKey.export({ format: 'jwk' });
  return { status: 200, body: { keys: [{ ...key, kid: provider, alg: 'RS256', use: 'sig' }] } };
}

async function isValidAppleClient(form: URLSearchParams) {
  const secret = await jwtVerify(form.get('client_secret') ?? '', appleClientKeys.publicKey, {
    issuer: IDENTITY_ENVIRONMENT.APPLE_TEAM_ID,
    subject: IDENTITY_ENVIRONMENT.APPLE_BUNDLE_ID,
    audience: PROVIDERS.apple.claims.iss,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => undefined);
  return (
    secret?.protectedHeader.kid === IDENTITY_ENVIRONMENT.APPLE_KEY_ID &&
    form.get('client_id') === IDENTITY_ENVIRONMENT.APPLE_BUNDLE_ID
  );
}

/** Serves Apple's and Google's key sets, and Apple's token and revocation endpoints. */
export async function startFakeIdentityServer() {
  const subjectsByCode = new Map<string, string>();
  const state = { isAvailable: true, activeRefreshTokens: new Set<string>() };
  const invalidGrant = { status: 400, body: { error: 'invalid_grant' } };

  async function exchangeCode(form: URLSearchParams): Promise<FakeResponse> {
    const code = form.get('code') ?? '';
    const sub = subjectsByCode.get(code);
    subjectsByCode.delete(code);
    if (!sub || form.get('grant_type') !== 'authorization_code') {
      return invalidGrant;
    }
    const refreshToken = `refresh-${code}`;
    state.activeRefreshTokens.add(refreshToken);
    const identityToken = await signIdentityToken('apple', { sub });
    return { status: 200, body: { refresh_token: refreshToken, id_token: identityToken } };
  }

  async function handleRequest(request: IncomingMessage): Promise<FakeResponse> {
    if (!state.isAvailable) {
      return { status: 503 };
    }
    if (request.method === 'GET') {
      return getKeySet(request.url === '/auth/keys' ? 'apple' : 'google');
    }
    const form = new URLSearchParams(await text(request));
    if (!(await isValidAppleClient(form))) {
      return { status: 400, body: { error: 'invalid_client' } };
    }
    if (request.url === '/auth/token') {
      return exchangeCode(form);
    }
    return state.activeRefreshTokens.delete(form.get('token') ?? '')
      ? { status: 200 }
      : invalidGrant;
  }

  const server = createServer(async (request, response) => {
    const { status, body } = await handleRequest(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    state,
    endpoints: {
      appleKeysUrl: `${origin}/auth/keys`,
      appleTokenUrl: `${origin}/auth/token`,
      appleRevocationUrl: `${origin}/auth/revoke`,
      googleKeysUrl: `${origin}/oauth2/v3/certs`,
    },
    issueAuthorizationCode(subject: string) {
      const code = randomUUID();
      subjectsByCode.set(code, subject);
      return code;
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
