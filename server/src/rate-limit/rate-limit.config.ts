import { registerAs, type ConfigType } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from '../config/parse-environment.js';

const environmentSchema = z.object({
  USER_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  ANONYMOUS_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(120),
});

export const rateLimitConfig = registerAs('rateLimit', () => {
  const environment = parseEnvironment(environmentSchema);
  return {
    userRequestsPerMinute: environment.USER_REQUESTS_PER_MINUTE,
    anonymousRequestsPerMinute: environment.ANONYMOUS_REQUESTS_PER_MINUTE,
  };
});

export type RateLimitConfig = ConfigType<typeof rateLimitConfig>;
