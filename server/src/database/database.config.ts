import { registerAs, type ConfigType } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from '../config/parse-environment.js';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set to a PostgreSQL URL such as postgres://user:password@localhost:5432/norte')
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: z.coerce.number().int().positive().default(10),
});

export const databaseConfig = registerAs('database', () => {
  const environment = parseEnvironment(environmentSchema);
  return { url: environment.DATABASE_URL, poolSize: environment.DATABASE_POOL_SIZE };
});

export type DatabaseConfig = ConfigType<typeof databaseConfig>;
