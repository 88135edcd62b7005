import { z } from 'zod';

import { baseRecordSchema, recordIdSchema, timestampSchema } from './baseRecord';

export const chatThreadSchema = baseRecordSchema.extend({
  title: z.string(),
  createdAt: timestampSchema,
});

export const chatMessageSchema = baseRecordSchema.extend({
  threadId: recordIdSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  state: z.enum(['sending', 'done', 'error']),
  blockReason: z.enum(['refusal', 'crisis']).nullable(),
  sources: z.array(z.object({ type: z.enum(['entry', 'goal']), id: recordIdSchema })),
  createdAt: timestampSchema,
});

export type ChatThread = z.infer<typeof chatThreadSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
