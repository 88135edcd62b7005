import { z } from 'zod';

import { baseRecordSchema, timestampSchema } from './baseRecord';

export const GOAL_TITLE_MAX_LENGTH = 100;
export const GOAL_FIELD_MAX_LENGTH = 500;
export const MAX_ACTIVE_GOAL_COUNT = 20;

export const goalSchema = baseRecordSchema.extend({
  title: z.string().max(GOAL_TITLE_MAX_LENGTH).min(1),
  specific: z.string().max(GOAL_FIELD_MAX_LENGTH),
  measurable: z.string().max(GOAL_FIELD_MAX_LENGTH),
  achievable: z.string().max(GOAL_FIELD_MAX_LENGTH),
  relevant: z.string().max(GOAL_FIELD_MAX_LENGTH),
  timeBound: z.iso.date(),
  progress: z.int().min(0).max(100),
  status: z.enum(['suggested', 'active', 'completed', 'dismissed']),
  origin: z.enum(['ai', 'manual']),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});

export type Goal = z.infer<typeof goalSchema>;
