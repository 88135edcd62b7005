import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StateMessage } from '@/components/ui';
import { useChatThreads } from '@/hooks/chat/useChatQueries';
import { useDeleteThread } from '@/hooks/chat/useDeleteThread';
import { useToday } from '@/hooks/useClock';
import { layout, space } from '@/theme';

import { MoodGlyph } from '../artwork/MoodGlyph';
import { QueryView } from '../common/QueryView';
import { ThreadCard } from './ThreadCard';

interface ThreadListProps {
  selectedThreadId?: string;
  onSelect: (threadId: string) => void;
  emptyAction?: ReactNode;
}

export function ThreadList({
  selectedThreadId,
  onSelect,
  emptyAction,
}: ThreadListProps): ReactElement {
  const { t } = useTranslation();
  const query = useChatThreads();
  const deleteThread = useDeleteThread();
  const today = useToday();
  return (
    <QueryView query={query} skeletonHeights={[76, 76, 76, 76]}>
      {(threads) =>
        threads.length === 0 ? (
          <StateMessage
            illustration={<MoodGlyph mood="calm" size={72} />}
            title={t('chat.noThreadsTitle')}
            message={t('chat.noThreadsMessage')}
          >
            {emptyAction}
          </StateMessage>
        ) : (
          <FlashList
            data={threads}
            keyExtractor={({ id }) => id}
            renderItem={({ item: thread }) => (
              <ThreadCard
                thread={thread}
                today={today}
                isSelected={thread.id === selectedThreadId}
                onPress={() => onSelect(thread.id)}
                onDelete={() => deleteThread(thread.id)}
              />
            )}
            onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            // A thread that moves to the top must come into view instead of shifting the offset.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenMargin, paddingVertical: space[2] },
});
