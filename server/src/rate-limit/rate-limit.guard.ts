import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { RequestWithSession } from '../auth/auth.decorators.js';
import { computeSha256 } from '../encryption/compute-sha256.js';
import { rateLimitConfig, type RateLimitConfig } from './rate-limit.config.js';
import { RateLimitService } from './rate-limit.service.js';
import { SkipRateLimit } from './skip-rate-limit.decorator.js';

/** Limits requests per user, or per IP address on public routes. Runs after `AuthGuard`. */
@Injectable()
export class RateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly rateLimitService: RateLimitService,
    @Inject(rateLimitConfig.KEY) private readonly config: RateLimitConfig,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (context.getType() !== 'http' || this.reflector.get(SkipRateLimit, context.getHandler())) {
      return true;
    }
    const { session, ip = '' } = context.switchToHttp().getRequest<RequestWithSession>();
    if (session) {
      await this.countRequest('user', session.userId, this.config.userRequestsPerMinute);
    } else {
      // The address can come from a header of any length; the hash bounds the key.
      await this.countRequest(
        'anonymous',
        computeSha256(ip),
        this.config.anonymousRequestsPerMinute,
      );
    }
    return true;
  }

  private countRequest(name: string, key: string, limit: number): Promise<void> {
    return this.rateLimitService.consumeQuota(
      { name, limit, durationSeconds: 60, errorCode: 'rate_limited' },
      key,
    );
  }
}
