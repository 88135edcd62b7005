import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Pool } from 'pg';
import { z } from 'zod';
import { Public } from '../auth/auth.decorators.js';
import { ApiError } from '../errors/api-error.js';
import { SkipRateLimit } from '../rate-limit/skip-rate-limit.decorator.js';

const healthResponseSchema = z.object({ status: z.literal('ok') }).meta({ id: 'HealthResponse' });

@Controller('health')
export class HealthController {
  constructor(private readonly pool: Pool) {}

  @Public()
  @SkipRateLimit()
  @Get()
  @ApiOkResponse({ standardSchema: healthResponseSchema })
  async getHealth(): Promise<z.infer<typeof healthResponseSchema>> {
    await this.pool.query('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('service_unavailable', 'PostgreSQL is unreachable.', { cause });
    });
    return { status: 'ok' };
  }
}
