import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { computeSha256 } from '../encryption/compute-sha256.js';
import { ApiError } from '../errors/api-error.js';
import { generateToken } from './generate-token.js';
import { nonces } from './nonces.table.js';

const NONCE_LIFETIME_MS = 15 * 60 * 1000;

@Injectable()
export class NonceService {
  constructor(private readonly database: Database) {}

  async createNonce(): Promise<string> {
    const nonce = generateToken();
    await this.database.delete(nonces).where(lte(nonces.expiresAt, new Date()));
    await this.database.insert(nonces).values({
      nonceHash: computeSha256(nonce),
      expiresAt: new Date(Date.now() + NONCE_LIFETIME_MS),
    });
    return nonce;
  }

  async consumeNonce(nonce: string): Promise<void> {
    const { rowCount } = await this.database
      .delete(nonces)
      .where(and(eq(nonces.nonceHash, computeSha256(nonce)), gt(nonces.expiresAt, new Date())));
    if (!rowCount) {
      throw new ApiError('invalid_identity_token', 'nonce is unknown, expired or already used.');
    }
  }
}
