import { Inject, Injectable } from '@nestjs/common';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../errors/api-error.js';
import { APPLE_ISSUER, IdentityEndpoints } from './identity-endpoints.js';
import { identityConfig, type IdentityConfig } from './identity.config.js';

const REQUEST_TIMEOUT_MS = 10_000;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.jwt() });
const oauthErrorSchema = z.object({ error: z.string() }).catch({ error: 'no error code' });

interface AppleTokens {
  refreshToken: string;
  identityToken: string;
}

/** Calls the token and revocation endpoints of Sign in with Apple. */
@Injectable()
export class AppleTokenClient {
  constructor(
    @Inject(identityConfig.KEY) private readonly config: IdentityConfig,
    private readonly endpoints: IdentityEndpoints,
  ) {}

  async exchangeAuthorizationCode(code: string): Promise<AppleTokens> {
    const url = this.endpoints.appleTokenUrl;
    const response = await this.postForm(url, { grant_type: 'authorization_code', code });
    if (response === 'invalid_grant') {
      throw new ApiError('invalid_identity_token', 'authorizationCode is expired or already used.');
    }
    const { data } = tokenResponseSchema.safeParse(response.body);
    if (!data) {
      throw new ApiError('identity_provider_unavailable', `POST ${url} returned no tokens.`);
    }
    return { refreshToken: data.refresh_token, identityToken: data.id_token };
  }

  /** Succeeds also when the token is no longer valid, since nothing is left to revoke. */
  async revokeRefreshToken(token: string): Promise<void> {
    await this.postForm(this.endpoints.appleRevocationUrl, {
      token,
      token_type_hint: 'refresh_token',
    });
  }

  private async postForm(
    url: string,
    fields: Record<string, string>,
  ): Promise<{ body: unknown } | 'invalid_grant'> {
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: this.config.apple.bundleId,
        client_secret: await this.createClientSecret(),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((cause: unknown) => {
      throw new ApiError('identity_provider_unavailable', `POST ${url} failed.`, { cause });
    });
    // A successful revocation has an empty body.
    const body = await response.json().catch(() => undefined);
    if (response.ok) {
      return { body };
    }
    const { error } = oauthErrorSchema.parse(body);
    if (error === 'invalid_grant') {
      return error;
    }
    throw new ApiError(
      'identity_provider_unavailable',
      `POST ${url} returned status ${response.status} (${error}).`,
    );
  }

  private createClientSecret(): Promise<string> {
    const { bundleId, teamId, keyId, privateKey } = this.config.apple;
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
  }
}
