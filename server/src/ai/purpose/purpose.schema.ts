import { z } from 'zod';
import {
  contextEntrySchema,
  contextGoalSchema,
  localeSchema,
  MAX_ACTIVE_GOAL_COUNT,
  purposeSchema,
} from '../coach-context.schema.js';
import { blockedResponseSchema } from '../safety/blocked-response.schema.js';

const answerSchema = z.string().min(20).max(1000);

export const purposeRequestSchema = z
  .strictObject({
    locale: localeSchema,
    answers: z.strictObject({
      passions: answerSchema,
      talents: answerSchema,
      values: answerSchema,
      vision: answerSchema,
      tags: z.array(z.string().max(50)).max(50),
    }),
    goals: z.array(contextGoalSchema).max(MAX_ACTIVE_GOAL_COUNT),
    entries: z.array(contextEntrySchema).max(30).describe('Newest first.'),
  })
  .meta({ id: 'PurposeRequest' });
export type PurposeRequest = z.infer<typeof purposeRequestSchema>;

const generatedPurposeSchema = z
  .object({ blocked: z.literal(false), ...purposeSchema.shape })
  .meta({ id: 'GeneratedPurpose' });

export const purposeResponseSchema = z
  .union([generatedPurposeSchema, blockedResponseSchema])
  .meta({ id: 'PurposeResponse' });
export type PurposeResponse = z.infer<typeof purposeResponseSchema>;
