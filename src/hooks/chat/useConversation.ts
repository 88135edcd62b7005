import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import {
  addExchange,
  restartReply,
  type ReplyContent,
} from '@/database/repositories/chatRepository';
import type { ChatMessage } from '@/domain/chat';
import { generateReply } from '@/services/chat/generateReply';
import { isThreadReplying } from '@/stores/chatStore';

import { useAccount } from '../useAccount';
import { useLocale } from '../useLocale';
import { useChatStore } from './useChatStore';

interface Conversation {
  isReplying: boolean;
  /** `onSaved` runs once the message is stored, before the reply starts. */
  sendMessage: (text: string, onSaved?: () => void) => void;
  retryReply: (reply: ChatMessage) => void;
  stopReply: () => void;
}

interface ReplyRequest {
  savePendingReply: (replyId: string) => Promise<void>;
  previousContent?: ReplyContent;
}

export function useConversation(threadId: string): Conversation {
  const { t } = useTranslation();
  const account = useAccount();
  const { database, createId } = account;
  const locale = useLocale();
  const store = useChatStore();
  const isReplying = useStore(store, (state) => isThreadReplying(state, threadId));
  const { startReply, updateReply, stopReplies } = store.getState();

  /** The reply displays its own failure, so this never rejects. */
  async function streamReply(
    replyId: string,
    signal: AbortSignal,
    previousContent?: ReplyContent,
  ): Promise<void> {
    try {
      const onText = (text: string): void => updateReply(replyId, { text });
      const { text } = await generateReply(account, {
        replyId,
        previousContent,
        locale,
        signal,
        onText,
      });
      if (text && !signal.aborted) AccessibilityInfo.announceForAccessibility(t('chat.replied'));
    } catch (error) {
      updateReply(replyId, { error });
    }
  }

  const { mutate: requestReply } = useMutation({
    mutationFn: async ({ savePendingReply, previousContent }: ReplyRequest) => {
      // A second tap can arrive before the controls have re-rendered.
      if (isThreadReplying(store.getState(), threadId)) return;
      const replyId = createId();
      const signal = startReply(replyId, threadId);
      try {
        await savePendingReply(replyId);
        await streamReply(replyId, signal, previousContent);
      } finally {
        updateReply(replyId, { isStreaming: false });
      }
    },
  });

  const retryReply = useCallback(
    (reply: ChatMessage) =>
      requestReply({
        previousContent: reply,
        savePendingReply: (replyId) =>
          database.runTransaction((transaction) => restartReply(transaction, reply, replyId)),
      }),
    [database, requestReply],
  );

  return {
    isReplying,
    retryReply,
    stopReply: () => stopReplies(threadId),
    sendMessage: (text, onSaved) =>
      requestReply({
        savePendingReply: async (replyId) => {
          const exchange = { threadId, messageId: createId(), replyId, text: text.trim() };
          await database.runTransaction((transaction) => addExchange(transaction, exchange));
          onSaved?.();
        },
      }),
  };
}
