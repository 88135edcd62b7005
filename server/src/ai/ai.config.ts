import { registerAs, type ConfigType } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from '../config/parse-environment.js';

const environmentSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/ }),
  AI_API_KEY: z.string(),
  AI_MODEL: z.string(),
  AI_CLASSIFIER_MODEL: z.string().optional(),
  AI_REALTIME_MODEL: z.string().optional(),
  AI_REASONING_EFFORT: z.enum(['none', 'minimal', 'low', 'medium', 'high']).optional(),
  AI_PROVIDER_NAME: z.string().optional(),
  AI_TIMEOUT_MS: z.coerce.number().int().positive().default(30_000),
  AI_DAILY_REQUEST_LIMIT: z.coerce.number().int().positive().default(500),
});

export const aiConfig = registerAs('ai', () => {
  const environment = parseEnvironment(environmentSchema);
  return {
    baseUrl: environment.AI_BASE_URL,
    apiKey: environment.AI_API_KEY,
    model: environment.AI_MODEL,
    classifierModel: environment.AI_CLASSIFIER_MODEL ?? environment.AI_MODEL,
    realtimeModel: environment.AI_REALTIME_MODEL,
    reasoningEffort: environment.AI_REASONING_EFFORT,
    providerName: environment.AI_PROVIDER_NAME ?? new URL(environment.AI_BASE_URL).hostname,
    timeoutMs: environment.AI_TIMEOUT_MS,
    dailyRequestLimit: environment.AI_DAILY_REQUEST_LIMIT,
  };
});

export type AiConfig = ConfigType<typeof aiConfig>;
