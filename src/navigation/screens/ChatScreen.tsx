import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatPanes } from '@/components/chat/ChatPanes';
import { CONVERSATION_SKELETON_HEIGHTS } from '@/components/chat/Conversation';
import { QueryView } from '@/components/common/QueryView';
import { Screen, TitleBar } from '@/components/ui';
import { useInitialThreadId } from '@/hooks/chat/useChatQueries';
import { ChatStoreContext } from '@/hooks/chat/useChatStore';
import { createChatStore } from '@/stores/chatStore';

import type { TabScreenProps } from '../routes';

export function ChatScreen({ navigation, route }: TabScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const initialThreadQuery = useInitialThreadId();
  // The tab stays mounted, so a reply keeps streaming on other tabs and stops at sign-out.
  const [store] = useState(createChatStore);
  useEffect(() => () => store.getState().stopReplies(), [store]);

  return (
    <ChatStoreContext value={store}>
      <Screen variant="tab" isFullWidth>
        {initialThreadQuery.data === undefined && <TitleBar title={t('tabs.Chat')} />}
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
