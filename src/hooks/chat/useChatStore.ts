import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

import type { ChatState } from '@/stores/chatStore';

export const ChatStoreContext = createContext<StoreApi<ChatState> | null>(null);

export function useChatStore(): StoreApi<ChatState> {
  const store = use(ChatStoreContext);
  if (!store) throw new Error('useChatStore requires a ChatStoreContext provider');
  return store;
}
