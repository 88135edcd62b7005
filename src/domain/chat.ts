import { z } from 'zod';

import { baseRecordSchema, recordIdSchema, timestampSchema } from './baseRecord';
import { countCharacters, truncateText } from './text';

export const MESSAGE_MAX_LENGTH = 2000;
/** How many earlier messages of a thread accompany a new one. */
export const HISTORY_MESSAGE_COUNT = 20;
const THREAD_TITLE_MAX_LENGTH = 120;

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

export type ChatMessage = z.infer<typeof chatMessageSchema>;

export function isSendableMessage(text: string): boolean {
  return text.trim() !== '' && countCharacters(text) <= MESSAGE_MAX_LENGTH;
}

export function createThreadTitle(firstMessage: string): string {
  return truncateText(firstMessage.replace(/\s+/g, ' '), THREAD_TITLE_MAX_LENGTH);
}

export function getSourceIds({ sources }: ChatMessage, type: 'entry' | 'goal'): string[] {
  return sources.filter((source) => source.type === type).map(({ id }) => id);
}

/** Closes a bold span that is still streaming, so that its asterisks never show. */
export function closePartialMarkdown(text: string): string {
  const settledText = text.replace(/[\s*]+$/, '');
  const isBoldOpen = settledText.split('**').length % 2 === 0;
  return isBoldOpen ? `${settledText}**` : settledText;
}
