import {
  finishReply,
  listMessages,
  PENDING_REPLY,
  savePartialReply,
  type ReplyContent,
} from '@/database/repositories/chatRepository';
import { findRecord } from '@/database/records';
import { HISTORY_MESSAGE_COUNT } from '@/domain/chat';
import type { Locale } from '@/domain/profile';

import type { Account } from '../account/account';
import type { ApiSchemas } from '../api/types';
import { assertAiConsent } from '../coach/aiConsent';
import { buildCoachContext, type CoachContextWithIds } from '../coach/coachContext';
import { buildChatHistory } from './chatHistory';
import { streamChatEvents } from './streamChatEvents';

const PARTIAL_SAVE_INTERVAL_MS = 1000;

interface ReplyOptions {
  replyId: string;
  /** The reply that this one replaces. It is kept unless the attempt yields text or a block. */
  previousContent?: ReplyContent;
  locale: Locale;
  /** Aborting keeps the text so far as a finished reply. */
  signal: AbortSignal;
  onText: (text: string) => void;
}

/** Streams the pending reply `replyId` and stores it. A failure stores the partial text, then rejects. */
export async function generateReply(
  { api, database }: Pick<Account, 'api' | 'database'>,
  { replyId, previousContent, locale, signal, onText }: ReplyOptions,
): Promise<ReplyContent> {
  let content = PENDING_REPLY;
  try {
    await assertAiConsent({ api, database }, signal);
    const conversation = await loadConversation(database, replyId);
    const contextWithIds = await buildCoachContext(database);
    const request = { locale, context: contextWithIds.context, ...conversation };

    let savedAt = 0;
    for await (const event of streamChatEvents(api, request, signal)) {
      content = applyEvent(content, event, contextWithIds);
      onText(content.text);
      // A citation is saved at once: it keeps this reply out of the history if its entry is hidden.
      const isSaveDue =
        event.type === 'citation' || Date.now() - savedAt >= PARTIAL_SAVE_INTERVAL_MS;
      if (isSaveDue && content.text !== '') {
        savedAt = Date.now();
        await savePartialReply(database, replyId, content);
      }
    }
  } catch (error) {
    content = { ...content, state: signal.aborted ? 'done' : 'error' };
    if (!signal.aborted) throw error;
  } finally {
    const isEmpty = content.text === '' && content.blockReason === null;
    const storedContent = isEmpty && previousContent?.text ? previousContent : content;
    await database.runTransaction((transaction) =>
      finishReply(transaction, replyId, storedContent),
    );
  }
  return content;
}

async function loadConversation(
  database: Account['database'],
  replyId: string,
): Promise<Pick<ApiSchemas['ChatRequest'], 'history' | 'message'>> {
  const reply = await findRecord(database, 'chatMessage', replyId);
  const [message, ...earlierMessages] = reply
    ? await listMessages(database, reply.threadId, HISTORY_MESSAGE_COUNT + 1, reply)
    : [];
  if (!message) throw new Error(`No message precedes reply ${replyId}`);
  return {
    message: message.text,
    history: await buildChatHistory(database, earlierMessages.reverse()),
  };
}

function applyEvent(
  content: ReplyContent,
  event: ApiSchemas['ChatEvent'],
  { entryIds, goalIds }: CoachContextWithIds,
): ReplyContent {
  switch (event.type) {
    case 'delta':
      return { ...content, text: content.text + event.text };
    case 'citation': {
      const id = (event.source === 'entry' ? entryIds : goalIds)[event.index];
      if (id === undefined) return content;
      return { ...content, sources: [...content.sources, { type: event.source, id }] };
    }
    case 'blocked':
      return {
        text: '',
        sources: [],
        state: 'done',
        blockReason: event.crisis ? 'crisis' : 'refusal',
      };
    case 'done':
      return { ...content, state: 'done' };
    default:
      return content;
  }
}
