import { createSecretKey } from 'node:crypto';
import { registerAs, type ConfigType } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from '../config/parse-environment.js';

const environmentSchema = z.object({
  DATA_ENCRYPTION_KEY: z
    .string('must be 32 bytes in base64, such as the output of `openssl rand -base64 32`')
    .regex(/^[A-Za-z0-9+/]{43}=$/),
});

export const encryptionConfig = registerAs('encryption', () => ({
  key: createSecretKey(parseEnvironment(environmentSchema).DATA_ENCRYPTION_KEY, 'base64'),
}));

export type EncryptionConfig = ConfigType<typeof encryptionConfig>;
