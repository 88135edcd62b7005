import type { SessionRequest } from '../auth.schemas.js';

export interface VerifiedIdentity {
  provider: string;
  subject: string;
  refreshToken?: string;
}

/** Implemented by the identity module that the entry point passes to `AppModule.register`. */
export abstract class IdentityProvider {
  /** Throws `invalid_identity_token` or `identity_provider_unavailable`. */
  abstract verifyIdentity(request: SessionRequest): Promise<VerifiedIdentity>;

  abstract revokeRefreshToken(refreshToken: string): Promise<void>;
}
