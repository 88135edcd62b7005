import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useChatMessages } from '@/hooks/chat/useChatQueries';
import { useConversation } from '@/hooks/chat/useConversation';
import { useCoachAvailability } from '@/hooks/coach/useCoachAvailability';
import { useHaptics } from '@/hooks/useHaptics';
import { layout, space } from '@/theme';

import { CoachAvailabilityBanner } from '../coach/CoachAvailabilityBanner';
import { QueryView } from '../common/QueryView';
import { ChatGreeting } from './ChatGreeting';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export const CONVERSATION_SKELETON_HEIGHTS = [48, 140, 48, 96];

/** The thread `threadId` need not exist: its first message creates it. */
export function Conversation({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const query = useChatMessages(threadId);
  const { isReplying, sendMessage, retryReply, stopReply } = useConversation(threadId);
  const isCoachAvailable = useCoachAvailability() === 'available';

  function handleSend(text: string, onSaved?: () => void): void {
    playHaptic('selection');
    // Leaves the screen to the reply, or to the crisis card.
    Keyboard.dismiss();
    sendMessage(text, onSaved);
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.conversation}>
      <CoachAvailabilityBanner offlineMessage={t('chat.offline')} style={styles.banner} />
      <QueryView key={threadId} query={query} skeletonHeights={CONVERSATION_SKELETON_HEIGHTS}>
        {(messages) =>
          messages.length === 0 ? (
            <ChatGreeting disabled={!isCoachAvailable} onSelectPrompt={handleSend} />
          ) : (
            <MessageList
              messages={messages}
              onStartReached={() => void query.fetchNextPage({ cancelRefetch: false })}
              onRetry={isCoachAvailable ? retryReply : undefined}
            />
          )
        }
      </QueryView>
      <Composer
        isCoachAvailable={isCoachAvailable}
        isReplying={isReplying}
        onSend={handleSend}
        onStop={stopReply}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  banner: { marginHorizontal: layout.screenMargin, marginVertical: space[2] },
});
