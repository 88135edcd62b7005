import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, SplitView, TitleBar } from '@/components/ui';
import { useIsTablet } from '@/hooks/useIsTablet';

import { NavigationBar } from '../common/NavigationBar';
import { Conversation } from './Conversation';
import { NewConversationButton } from './NewConversationButton';
import { ThreadList } from './ThreadList';

interface ChatPanesProps {
  threadId: string;
  onSelectThread: (threadId: string) => void;
}

/** The conversation, with the thread list beside it on a tablet and behind a button on a phone. */
export function ChatPanes({ threadId, onSelectThread }: ChatPanesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const newConversationButton = (
    <NewConversationButton threadId={threadId} onSelect={onSelectThread} />
  );

  if (isTablet) {
    return (
      <SplitView
        list={
          <>
            <TitleBar title={t('tabs.Chat')} actions={newConversationButton} />
            <ThreadList selectedThreadId={threadId} onSelect={onSelectThread} />
          </>
        }
        detail={
          <>
            <NavigationBar leading="none" title={t('settings.aiCoach')} />
            <Conversation threadId={threadId} />
          </>
        }
      />
    );
  }
  return (
    <>
      <TitleBar
        title={t('tabs.Chat')}
        actions={
          <>
            <IconButton
              icon="time-outline"
              label={t('chat.threads')}
              onPress={() => navigation.navigate('ChatThreads')}
            />
            {newConversationButton}
          </>
        }
      />
      <Conversation threadId={threadId} />
    </>
  );
}
