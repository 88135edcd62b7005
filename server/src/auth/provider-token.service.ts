import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { EncryptionService } from '../encryption/encryption.service.js';
import { IdentityProvider } from './identity/identity-provider.js';
import { providerTokens } from './provider-tokens.table.js';

@Injectable()
export class ProviderTokenService {
  constructor(
    private readonly database: Database,
    private readonly encryptionService: EncryptionService,
    private readonly identityProvider: IdentityProvider,
  ) {}

  async saveRefreshToken(userId: string, refreshToken: string): Promise<void> {
    const encryptedRefreshToken = this.encryptionService.encrypt(
      refreshToken,
      getAssociatedData(userId),
    );
    await this.database
      .insert(providerTokens)
      .values({ userId, encryptedRefreshToken })
      .onConflictDoUpdate({ target: providerTokens.userId, set: { encryptedRefreshToken } });
  }

  /**
   * Revokes and deletes the user's refresh token, if there is one. When the provider is unreachable
   * it throws `identity_provider_unavailable` and keeps the token for a retry.
   */
  async revokeRefreshToken(userId: string): Promise<void> {
    const belongsToUser = eq(providerTokens.userId, userId);
    const [row] = await this.database.select().from(providerTokens).where(belongsToUser);
    if (!row) {
      return;
    }
    const refreshToken = this.encryptionService.decrypt(
      row.encryptedRefreshToken,
      getAssociatedData(userId),
    );
    await this.identityProvider.revokeRefreshToken(refreshToken.toString());
    await this.database.delete(providerTokens).where(belongsToUser);
  }
}

function getAssociatedData(userId: string): string {
  return `provider-token:${userId}`;
}
