import { registerAs, type ConfigType } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from './parse-environment.js';

const environmentSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
  SHUTDOWN_TIMEOUT_MS: z.coerce.number().int().positive().default(25_000),
});

export const httpConfig = registerAs('http', () => {
  const environment = parseEnvironment(environmentSchema);
  return {
    host: environment.HOST,
    port: environment.PORT,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    shutdownTimeoutMs: environment.SHUTDOWN_TIMEOUT_MS,
  };
});

export type HttpConfig = ConfigType<typeof httpConfig>;
