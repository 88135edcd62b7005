import { createStore, type StoreApi } from 'zustand';

/** A reply that this process requested. Its text changes too often to go through the database. */
interface LiveReply {
  threadId: string;
  abortController: AbortController;
  text: string;
  isStreaming: boolean;
  error?: unknown;
}

export interface ChatState {
  /** By message id. A finished reply stays, so its text shows until the stored one has loaded. */
  replies: Record<string, LiveReply>;
  /** Returns the signal that `stopReplies` aborts. */
  startReply: (replyId: string, threadId: string) => AbortSignal;
  updateReply: (replyId: string, changes: Partial<LiveReply>) => void;
  /** Stops the reply in `threadId`, or in every thread. */
  stopReplies: (threadId?: string) => void;
}

export function createChatStore(): StoreApi<ChatState> {
  return createStore<ChatState>((set, get) => ({
    replies: {},
    startReply: (replyId, threadId) => {
      const abortController = new AbortController();
      const reply = { threadId, abortController, text: '', isStreaming: true };
      set({ replies: { ...get().replies, [replyId]: reply } });
      return abortController.signal;
    },
    updateReply: (replyId, changes) => {
      const { replies } = get();
      const reply = replies[replyId];
      if (reply) set({ replies: { ...replies, [replyId]: { ...reply, ...changes } } });
    },
    stopReplies: (threadId) => {
      for (const reply of Object.values(get().replies)) {
        const isSelected = threadId === undefined || reply.threadId === threadId;
        if (isSelected && reply.isStreaming) reply.abortController.abort();
      }
    },
  }));
}

export function isThreadReplying({ replies }: ChatState, threadId: string): boolean {
  return Object.values(replies).some((reply) => reply.threadId === threadId && reply.isStreaming);
}
