import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadList } from '@/components/chat/ThreadList';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Button, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';

import type { StackScreenProps } from '../routes';

export function ChatThreadsScreen({ navigation }: StackScreenProps<'ChatThreads'>): ReactElement {
  const { t } = useTranslation();
  const { createId } = useAccount();

  function openThread(threadId: string): void {
    navigation.popTo('Main', { screen: 'Chat', params: { threadId } });
  }

  return (
    <Screen>
      <NavigationBar title={t('chat.threads')} />
      <ThreadList
        onSelect={openThread}
        emptyAction={<Button label={t('chat.start')} onPress={() => openThread(createId())} />}
      />
    </Screen>
  );
}
