import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'not_found',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
    'invalid_identity_token',
    'identity_provider_unavailable',
    'ai_timeout',
    'ai_unavailable',
    'ai_invalid_output',
    'ai_quota_exceeded',
    'data_deleted',
    'sync_epoch_changed',
    'storage_quota_exceeded',
    'invalid_photo',
    'voice_unavailable',
    'voice_session_limit',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
