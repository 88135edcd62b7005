import { Injectable } from '@nestjs/common';
import { eq, lte, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
import { computeSha256 } from '../encryption/compute-sha256.js';
import { ApiError } from '../errors/api-error.js';
import { generateToken } from './generate-token.js';
import { sessions } from './sessions.table.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

export type Session = typeof sessions.$inferSelect;

@Injectable()
export class SessionService {
  /** Prepared once, because every request runs it. */
  private readonly sessionQuery;

  constructor(private readonly database: Database) {
    this.sessionQuery = database
      .select()
      .from(sessions)
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('find_session');
  }

  /** Returns the session token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = generateToken();
    await this.database.delete(sessions).where(lte(sessions.expiresAt, new Date()));
    await this.database
      .insert(sessions)
      .values({ tokenHash: computeSha256(token), userId, expiresAt: getExpiryDate() });
    return token;
  }

  /** Returns and renews the session that an Authorization header names, or throws `unauthorized`. */
  async authenticateBearer(authorizationHeader: string | undefined): Promise<Session> {
    const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await this.findActiveSession(token));
    if (!session) {
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked.');
    }
    await this.renewSession(session);
    return session;
  }

  async revokeSession(session: Session): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
  }

  async revokeAllSessions(userId: string, transaction: Transaction): Promise<void> {
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
  }

  private async findActiveSession(token: string): Promise<Session | undefined> {
    const [session] = await this.sessionQuery.execute({ tokenHash: computeSha256(token) });
    return session && session.expiresAt > new Date() ? session : undefined;
  }

  private async renewSession(session: Session): Promise<void> {
    const expiresAt = getExpiryDate();
    if (expiresAt.getTime() - session.expiresAt.getTime() >= RENEWAL_INTERVAL_MS) {
      await this.database
        .update(sessions)
        .set({ expiresAt })
        .where(eq(sessions.tokenHash, session.tokenHash));
    }
  }
}

function getExpiryDate(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}
