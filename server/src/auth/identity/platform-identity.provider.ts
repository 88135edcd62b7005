import { Inject, Injectable } from '@nestjs/common';
import { decodeJwt } from 'jose';
import { ApiError } from '../../errors/api-error.js';
import type { SessionRequest } from '../auth.schemas.js';
import { AppleTokenClient } from './apple-token.client.js';
import { APPLE_ISSUER, GOOGLE_ISSUERS, IdentityEndpoints } from './identity-endpoints.js';
import type { IdentityProvider, VerifiedIdentity } from './identity-provider.js';
import { IdentityTokenVerifier } from './identity-token-verifier.js';
import { identityConfig, type IdentityConfig } from './identity.config.js';

/** Sign in with Apple for iOS, and Google for Android. */
@Injectable()
export class PlatformIdentityProvider implements IdentityProvider {
  private readonly verifiers: Record<SessionRequest['provider'], IdentityTokenVerifier>;

  constructor(
    @Inject(identityConfig.KEY) config: IdentityConfig,
    endpoints: IdentityEndpoints,
    private readonly appleTokenClient: AppleTokenClient,
  ) {
    this.verifiers = {
      apple: new IdentityTokenVerifier({
        keysUrl: endpoints.appleKeysUrl,
        issuer: APPLE_ISSUER,
        audience: config.apple.bundleId,
      }),
      google: new IdentityTokenVerifier({
        keysUrl: endpoints.googleKeysUrl,
        issuer: GOOGLE_ISSUERS,
        audience: config.google.webClientId,
      }),
    };
  }

  async verifyIdentity(request: SessionRequest): Promise<VerifiedIdentity> {
    const { provider, identityToken, nonce, authorizationCode } = request;
    const subject = await this.verifiers[provider].verifyToken(identityToken, nonce);
    if (provider === 'google') {
      return { provider, subject };
    }

    if (!authorizationCode) {
      throw new ApiError('invalid_request', 'authorizationCode is required for provider "apple".');
    }
    const tokens = await this.appleTokenClient.exchangeAuthorizationCode(authorizationCode);
    if (decodeJwt(tokens.identityToken).sub !== subject) {
      throw new ApiError('invalid_identity_token', 'authorizationCode belongs to another subject.');
    }
    return { provider, subject, refreshToken: tokens.refreshToken };
  }

  revokeRefreshToken(refreshToken: string): Promise<void> {
    return this.appleTokenClient.revokeRefreshToken(refreshToken);
  }
}
