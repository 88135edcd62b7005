import { Injectable } from '@nestjs/common';
import { getTableName } from 'drizzle-orm';
import { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from '../errors/api-error.js';
import type { ErrorCode } from '../errors/error.schemas.js';
import { rateLimits } from './rate-limits.table.js';

export interface Quota {
  /** Quotas with the same name share their counters. */
  name: string;
  limit: number;
  durationSeconds: number;
  errorCode: ErrorCode;
}

/** Fixed-window counters in PostgreSQL, shared by all replicas. */
@Injectable()
export class RateLimitService {
  private readonly limitersByName = new Map<string, RateLimiterPostgres>();

  constructor(private readonly pool: Pool) {}

  /** Counts one use by `key`, and throws `quota.errorCode` once `quota.limit` is exceeded. */
  async consumeQuota(quota: Quota, key: string): Promise<void> {
    // Unlike consume(), penalty() rejects only when the database fails.
    const usage = await this.getLimiter(quota).penalty(key);
    if (usage.consumedPoints > quota.limit) {
      throw new ApiError(
        quota.errorCode,
        `Quota "${quota.name}" allows ${quota.limit} requests in ${quota.durationSeconds} s.`,
        { retryAfterSeconds: Math.ceil(usage.msBeforeNext / 1000) },
      );
    }
  }

  private getLimiter(quota: Quota): RateLimiterPostgres {
    const limiter =
      this.limitersByName.get(quota.name) ??
      new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix: quota.name,
        points: quota.limit,
        duration: quota.durationSeconds,
      });
    this.limitersByName.set(quota.name, limiter);
    return limiter;
  }
}
