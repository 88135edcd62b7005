import { registerAs, type ConfigType } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from '../config/parse-environment.js';

const environmentSchema = z.object({
  STORAGE_QUOTA_MB: z.coerce.number().positive().default(20_000),
});

export const syncConfig = registerAs('sync', () => ({
  storageQuotaBytes: parseEnvironment(environmentSchema).STORAGE_QUOTA_MB * 1024 * 1024,
}));

export type SyncConfig = ConfigType<typeof syncConfig>;
