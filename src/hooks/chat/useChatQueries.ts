import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  listMessages,
  listThreads,
  type ThreadSummary,
} from '@/database/repositories/chatRepository';
import type { ChatMessage } from '@/domain/chat';

import { useAccount } from '../useAccount';

const PAGE_SIZE = 50;
const RESUME_INTERVAL_MS = 24 * 60 * 60 * 1000;

function getNextCursor<Item>(page: Item[]): Item | undefined {
  return page[PAGE_SIZE - 1];
}

/** The data is ordered by latest activity. */
export function useChatThreads(): UseInfiniteQueryResult<ThreadSummary[]> {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: ['chatThreads'],
    queryFn: ({ pageParam }) => listThreads(database, PAGE_SIZE, pageParam),
    initialPageParam: undefined as ThreadSummary | undefined,
    getNextPageParam: (page) => getNextCursor(page),
    select: ({ pages }) => pages.flat(),
    meta: { recordTypes: ['chatThread', 'chatMessage'] },
  });
}

/** The data is ordered oldest first, and the next page holds earlier messages. */
export function useChatMessages(threadId: string): UseInfiniteQueryResult<ChatMessage[]> {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: ['chatMessages', threadId],
    queryFn: ({ pageParam }) => listMessages(database, threadId, PAGE_SIZE, pageParam),
    initialPageParam: undefined as ChatMessage | undefined,
    getNextPageParam: (page) => getNextCursor(page),
    select: ({ pages }) => pages.flat().reverse(),
    meta: { recordTypes: ['chatMessage'] },
  });
}

/** The thread that Chat opens with: one from the last 24 hours, or else a new one. Read once. */
export function useInitialThreadId(): UseQueryResult<string> {
  const { database, createId } = useAccount();
  return useQuery({
    queryKey: ['initialChatThreadId'],
    queryFn: async () => {
      const [thread] = await listThreads(database, 1);
      return thread && Date.now() - thread.lastMessageAt < RESUME_INTERVAL_MS
        ? thread.id
        : createId();
    },
  });
}
