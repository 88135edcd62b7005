import type { Queryable } from '@/database/Database';
import { findRecords } from '@/database/records';
import { getSourceIds, type ChatMessage } from '@/domain/chat';

import type { ApiSchemas } from '../api/types';

/**
 * Selects the exchanges of `messages` (oldest first) that may return to the model. A reply has text
 * only if the message before it passed the safety check, so blocked and unchecked messages are left
 * out. So is a reply that drew on an entry which is now hidden from the coach or deleted.
 */
export async function buildChatHistory(
  database: Queryable,
  messages: ChatMessage[],
): Promise<ApiSchemas['ChatHistoryMessage'][]> {
  const citedEntries = await findRecords(
    database,
    'entry',
    messages.flatMap((message) => getSourceIds(message, 'entry')),
  );
  const visibleEntryIds = new Set(
    citedEntries.filter((entry) => !entry.hiddenFromCoach).map(({ id }) => id),
  );

  return messages.flatMap((reply, index) => {
    const message = messages[index - 1];
    const isAnswered = message?.role === 'user' && reply.role === 'assistant' && reply.text !== '';
    if (!isAnswered || !getSourceIds(reply, 'entry').every((id) => visibleEntryIds.has(id)))
      return [];
    return [
      { role: 'user', text: message.text },
      { role: 'assistant', text: reply.text },
    ];
  });
}
