import { z } from 'zod';

import { baseRecordSchema, recordIdSchema, timestampSchema } from './baseRecord';

const STATEMENT_MAX_LENGTH = 300;

export const PERMA_ELEMENTS = [
  'positiveEmotion',
  'engagement',
  'relationships',
  'meaning',
  'accomplishment',
] as const;

export const purposeSchema = baseRecordSchema.extend({
  version: z.int().positive(),
  statement: z.string().max(STATEMENT_MAX_LENGTH).min(1),
  analysis: z.record(z.enum(PERMA_ELEMENTS), z.string()),
  sourceEntryIds: z.array(recordIdSchema),
  createdAt: timestampSchema,
});

export type PermaElement = (typeof PERMA_ELEMENTS)[number];
export type Purpose = z.infer<typeof purposeSchema>;
