import { z } from 'zod';

export const nonceResponseSchema = z.object({ nonce: z.string() }).meta({ id: 'NonceResponse' });

export const sessionRequestSchema = z
  .strictObject({
    provider: z.enum(['apple', 'google']),
    identityToken: z.string().min(1).max(8192),
    nonce: z.string().min(1).max(128),
    authorizationCode: z.string().min(1).max(1024).optional().describe('Required for Apple.'),
  })
  .meta({ id: 'SessionRequest' });

export const sessionResponseSchema = z
  .object({ sessionToken: z.string(), userId: z.string(), dataDeletedAt: z.int().nullable() })
  .meta({ id: 'SessionResponse' });

export type NonceResponse = z.infer<typeof nonceResponseSchema>;
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
