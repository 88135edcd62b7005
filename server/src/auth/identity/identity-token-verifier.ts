import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { ApiError } from '../../errors/api-error.js';

const CLOCK_TOLERANCE_SECONDS = 30;

interface VerifierOptions {
  keysUrl: string;
  issuer: string | string[];
  audience: string;
}

/** Verifies the OpenID Connect identity tokens of one provider. */
export class IdentityTokenVerifier {
  private readonly resolveKey: JWTVerifyGetKey;

  constructor(private readonly options: VerifierOptions) {
    this.resolveKey = createKeyResolver(options.keysUrl);
  }

  /** Checks signature, issuer, audience, expiry and `nonce`, and returns the subject. */
  async verifyToken(identityToken: string, nonce: string): Promise<string> {
    const { payload } = await jwtVerify(identityToken, this.resolveKey, {
      algorithms: ['RS256'],
      issuer: this.options.issuer,
      audience: this.options.audience,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError
        ? new ApiError('invalid_identity_token', `identityToken is invalid: ${error.code}.`)
        : error;
    });
    if (payload.nonce !== nonce || !payload.sub) {
      throw new ApiError('invalid_identity_token', 'identityToken has another nonce or no sub.');
    }
    return payload.sub;
  }
}

/** Distinguishes a failed key download from a token that names an unknown key. */
function createKeyResolver(keysUrl: string): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL(keysUrl));
  return (header, token) =>
    getRemoteKey(header, token).catch((cause: unknown) => {
      if (
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw cause;
      }
      throw new ApiError('identity_provider_unavailable', `GET ${keysUrl} failed.`, { cause });
    });
}
