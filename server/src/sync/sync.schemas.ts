import { z } from 'zod';
import { getLatestWriteTime } from './version-vector.js';

export const MAX_PAGE_RECORD_COUNT = 500;

/** The last millisecond of the year 9999. It leaves room for `updatedAt + 1` as a safe integer. */
const MAX_TIMESTAMP = 253_402_300_799_999;

export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,100}$/);

const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

const recordTypeSchema = z
  .enum([
    'profile',
    'aiConsent',
    'onboardingAnswers',
    'purpose',
    'entry',
    'entryRevision',
    'photo',
    'voiceSession',
    'chatThread',
    'chatMessage',
    'goal',
  ])
  .meta({ id: 'SyncRecordType' });

const syncRecordSchema = z
  .object({
    type: recordTypeSchema,
    id: idSchema,
    updatedAt: timestampSchema,
    version: z
      .record(idSchema, timestampSchema)
      .describe('Version vector: the latest updatedAt that each device id has written.'),
    payload: z.record(z.string(), z.unknown()).nullable().describe('null marks a tombstone.'),
  })
  .refine(({ version, updatedAt }) => updatedAt === getLatestWriteTime(version))
  .meta({ id: 'SyncRecord' });

export const deletionQuerySchema = z.object({
  dataDeletedAt: z.coerce
    .number()
    .int()
    .optional()
    .describe('The last deletion that the device knows of. Omitted when it knows of none.'),
});

export const syncQuerySchema = deletionQuerySchema.extend({
  since: z
    .string()
    .regex(/^[0-9a-f-]{36}\.\d{1,15}$/)
    .optional()
    .describe('The tag of the previous response. Omitted on the first sync.'),
});

export const pushRequestSchema = z
  .object({
    // An invalid record becomes null, so that it is rejected without failing the request.
    records: z.array(syncRecordSchema.nullable().catch(null)).max(MAX_PAGE_RECORD_COUNT),
  })
  .meta({ id: 'PushRequest' });

const pushResultSchema = z
  .enum(['accepted', 'conflict', 'invalid_request', 'payload_too_large', 'storage_quota_exceeded'])
  .meta({ id: 'PushResult' });

export const pushResponseSchema = z
  .object({
    results: z.array(pushResultSchema).describe('One result for each record, in request order.'),
    tag: z.string(),
    hasMore: z.boolean().describe('True when changes after tag remain to be pulled.'),
  })
  .meta({ id: 'PushResponse' });

export const pullResponseSchema = z
  .object({
    records: z.array(syncRecordSchema),
    tag: z.string(),
    remainingChangeCount: z.int().describe('Upper bound of the records after tag; 0 at the end.'),
  })
  .meta({ id: 'PullResponse' });

export type RecordType = z.infer<typeof recordTypeSchema>;
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type DeletionQuery = z.infer<typeof deletionQuerySchema>;
export type SyncQuery = z.infer<typeof syncQuerySchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
