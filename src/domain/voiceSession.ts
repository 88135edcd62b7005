import { z } from 'zod';

import { baseRecordSchema, recordIdSchema, timestampSchema } from './baseRecord';
import { ENTRY_BODY_MAX_LENGTH } from './entry';
import { PERSONA_IDS } from './persona';
import { countCharacters, truncateText } from './text';

export const VOICE_SESSION_MAX_DURATION_MS = 30 * 60_000;

export const voiceSessionSchema = baseRecordSchema.extend({
  personaId: z.enum(PERSONA_IDS),
  /** Null until the conversation is saved as a journal entry. */
  entryId: recordIdSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  transcript: z.array(
    z.object({
      role: z.enum(['user', 'coach']),
      text: z.string(),
      at: timestampSchema,
      /** The coach refused this turn, so it must not reach the model again. */
      isBlocked: z.literal(true).optional(),
    }),
  ),
  summary: z.string().nullable(),
  state: z.enum(['connecting', 'live', 'ended', 'failed']),
});

export type VoiceSession = z.infer<typeof voiceSessionSchema>;
export type VoiceSessionInput = Omit<VoiceSession, 'updatedAt'>;
export type TranscriptTurn = VoiceSession['transcript'][number];
export type SpeakerNames = Record<TranscriptTurn['role'], string>;

/** Rounds to whole minutes, and never returns less than 1. */
export function getDurationMinutes({ startedAt, endedAt }: VoiceSessionInput): number {
  return Math.max(1, Math.round(((endedAt ?? startedAt) - startedAt) / 60_000));
}

/** Returns the summary, followed by as many whole turns as fit in a journal entry. */
export function buildEntryBody(
  { summary, transcript }: VoiceSessionInput,
  speakerNames: SpeakerNames,
): string {
  const turnTexts = transcript.map(({ role, text }) => `${speakerNames[role]}: ${text}`);
  const [firstParagraph = '', ...paragraphs] = summary ? [summary, ...turnTexts] : turnTexts;
  let body = truncateText(firstParagraph, ENTRY_BODY_MAX_LENGTH);
  for (const paragraph of paragraphs) {
    const extendedBody = `${body}\n\n${paragraph}`;
    if (countCharacters(extendedBody) > ENTRY_BODY_MAX_LENGTH) break;
    body = extendedBody;
  }
  return body;
}
