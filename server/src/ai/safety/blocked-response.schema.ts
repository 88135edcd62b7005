import { z } from 'zod';

export const blockedResponseSchema = z
  .object({ blocked: z.literal(true), crisis: z.boolean() })
  .meta({ id: 'BlockedResponse' });
export type BlockedResponse = z.infer<typeof blockedResponseSchema>;
