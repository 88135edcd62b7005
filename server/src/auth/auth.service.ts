import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { computeSha256 } from '../encryption/compute-sha256.js';
import type { SessionRequest, SessionResponse } from './auth.schemas.js';
import { IdentityProvider, type VerifiedIdentity } from './identity/identity-provider.js';
import { NonceService } from './nonce.service.js';
import { ProviderTokenService } from './provider-token.service.js';
import { SessionService } from './session.service.js';
import { users } from './users.table.js';

const USER_ID_LENGTH = 32;

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly identityProvider: IdentityProvider,
    private readonly nonceService: NonceService,
    private readonly providerTokenService: ProviderTokenService,
    private readonly sessionService: SessionService,
  ) {}

  async signIn(request: SessionRequest): Promise<SessionResponse> {
    await this.nonceService.consumeNonce(request.nonce);
    const identity = await this.identityProvider.verifyIdentity(request);
    const userId = deriveUserId(identity);

    await this.database.insert(users).values({ id: userId }).onConflictDoNothing();
    if (identity.refreshToken) {
      await this.providerTokenService.saveRefreshToken(userId, identity.refreshToken);
    }
    const sessionToken = await this.sessionService.createSession(userId);
    const [user] = await this.database.select().from(users).where(eq(users.id, userId));
    return { sessionToken, userId, dataDeletedAt: user?.dataDeletedAt ?? null };
  }
}

/** Devices key their local data by this id, so it must survive a rebuilt server database. */
function deriveUserId({ provider, subject }: VerifiedIdentity): string {
  return computeSha256(`${provider}:${subject}`).slice(0, USER_ID_LENGTH);
}
