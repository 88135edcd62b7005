import { useEffect, useState, type ReactElement } from 'react';

import { ChatPanes } from '@/components/chat/ChatPanes';
import { CONVERSATION_SKELETON_HEIGHTS } from '@/components/chat/Conversation';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/ui';
import { useInitialThreadId } from '@/hooks/chat/useChatQueries';
import { ChatStoreContext } from '@/hooks/chat/useChatStore';
import { createChatStore } from '@/stores/chatStore';

import type { TabScreenProps } from '../routes';

export function ChatScreen({ navigation, route }: TabScreenProps<'Chat'>): ReactElement {
  const initialThreadQuery = useInitialThreadId();
  // The tab stays mounted, so a reply keeps streaming on other tabs and stops at sign-out.
  const [store] = useState(createChatStore);
  useEffect(() => () => store.getState().stopReplies(), [store]);

  return (
    <ChatStoreContext value={store}>
      <Screen variant="tab" isFullWidth>
        <QueryView query={initialThreadQuery} skeletonHeights={CONVERSATION_SKELETON_HEIGHTS}>
          {(initialThreadId) => (
            <ChatPanes
              threadId={route.params?.threadId ?? initialThreadId}
              onSelectThread={(threadId) => navigation.setParams({ threadId })}
            />
          )}
        </QueryView>
      </Screen>
    </ChatStoreContext>
  );
}
