import { z } from 'zod';

import { baseRecordSchema, recordIdSchema, timestampSchema } from './baseRecord';
import { PERSONA_IDS } from './persona';

export const voiceSessionSchema = baseRecordSchema.extend({
  personaId: z.enum(PERSONA_IDS),
  /** Null until the conversation is saved as a journal entry. */
  entryId: recordIdSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  transcript: z.array(
    z.object({ role: z.enum(['user', 'coach']), text: z.string(), at: timestampSchema }),
  ),
  summary: z.string().nullable(),
  state: z.enum(['connecting', 'live', 'ended', 'failed']),
});

export type VoiceSession = z.infer<typeof voiceSessionSchema>;
