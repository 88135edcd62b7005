import { z } from 'zod';

export const aiConfigResponseSchema = z
  .object({ providerName: z.string(), voiceAvailable: z.boolean() })
  .meta({ id: 'AiConfig' });
export type AiConfigResponse = z.infer<typeof aiConfigResponseSchema>;
