import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import type { ChatMessage } from '@/domain/chat';
import { useAutoScroll } from '@/hooks/chat/useAutoScroll';
import { createStyleHook, layout, space } from '@/theme';

import { CoachReply } from './CoachReply';
import { UserMessage } from './UserMessage';

interface MessageListProps {
  /** Oldest first. */
  messages: ChatMessage[];
  onStartReached: () => void;
  /** Offered on the newest reply. */
  onRetry?: (reply: ChatMessage) => void;
}

export function MessageList({ messages, onStartReached, onRetry }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const { isFarFromEnd, resumeAutoScroll, scrollHandlers } = useAutoScroll(listRef);
  const [initialScrollIndex] = useState(messages.length - 1);
  const newestMessageId = messages.at(-1)?.id;

  useEffect(resumeAutoScroll, [newestMessageId, resumeAutoScroll]);

  return (
    <View style={styles.container}>
      <FlashList
        {...scrollHandlers}
        ref={listRef}
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ role }) => role}
        renderItem={({ item: message }) => (
          <View style={styles.message}>
            {message.role === 'user' ? (
              <UserMessage text={message.text} />
            ) : (
              <CoachReply
                reply={message}
                onRetry={message.id === newestMessageId ? onRetry : undefined}
              />
            )}
          </View>
        )}
        initialScrollIndex={initialScrollIndex}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isFarFromEnd && (
        <IconButton
          icon="arrow-down"
          label={t('chat.scrollToLatest')}
          size={36}
          onPress={resumeAutoScroll}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1 },
  message: { paddingHorizontal: layout.screenMargin, paddingVertical: space[2] },
  scrollButton: {
    position: 'absolute',
    bottom: space[2],
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
