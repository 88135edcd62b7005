import { Inject, Injectable } from '@nestjs/common';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import { aiConfig, type AiConfig } from './ai.config.js';

const QUOTA_DURATION_SECONDS = 24 * 60 * 60;

@Injectable()
export class AiQuotaService {
  constructor(
    @Inject(aiConfig.KEY) private readonly config: AiConfig,
    private readonly rateLimitService: RateLimitService,
  ) {}

  /** Counts one model request, and throws `ai_quota_exceeded` above the user's daily limit. */
  consumeRequest(userId: string): Promise<void> {
    return this.rateLimitService.consumeQuota(
      {
        name: 'ai',
        limit: this.config.dailyRequestLimit,
        durationSeconds: QUOTA_DURATION_SECONDS,
        errorCode: 'ai_quota_exceeded',
      },
      userId,
    );
  }
}
