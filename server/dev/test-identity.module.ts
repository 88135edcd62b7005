import { Module } from '@nestjs/common';
import { IdentityProvider } from '../src/auth/identity/identity-provider.js';
import { ApiError } from '../src/errors/api-error.js';

export const TEST_LOGIN_PREFIX = 'test-login:';

/** Accepts `test-login:<subject>`. A subject is the same user on every platform. */
const testIdentityProvider: IdentityProvider = {
  async verifyIdentity({ identityToken }) {
    if (!identityToken.startsWith(TEST_LOGIN_PREFIX)) {
      throw new ApiError(
        'invalid_identity_token',
        `identityToken must start with "${TEST_LOGIN_PREFIX}".`,
      );
    }
    return { provider: 'test', subject: identityToken.slice(TEST_LOGIN_PREFIX.length) };
  },
  async revokeRefreshToken() {},
};

@Module({
  providers: [{ provide: IdentityProvider, useValue: testIdentityProvider }],
  exports: [IdentityProvider],
})
export class TestIdentityModule {}
