import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, Text } from '@/components/ui';
import { closePartialMarkdown, type ChatMessage } from '@/domain/chat';
import { useChatStore } from '@/hooks/chat/useChatStore';
import { describeError } from '@/services/describeError';
import { space } from '@/theme';

import { PermaMark } from '../artwork/PermaMark';
import { BlockedNotice } from '../safety/BlockedNotice';
import { ReplyActions } from './ReplyActions';
import { ReplyMarkdown } from './ReplyMarkdown';
import { ReplySources } from './ReplySources';

const STREAMING_CURSOR = '\u00A0●';

interface CoachReplyProps {
  reply: ChatMessage;
  /** Given only while this reply can be requested again. */
  onRetry?: (reply: ChatMessage) => void;
}

export const CoachReply = memo(function CoachReply({
  reply,
  onRetry,
}: CoachReplyProps): ReactElement {
  const { t } = useTranslation();
  // Only this component subscribes to the streaming text, so a token re-renders no other message.
  const liveReply = useStore(useChatStore(), (state) => state.replies[reply.id]);
  const text = reply.state === 'sending' ? (liveReply?.text ?? reply.text) : reply.text;
  // The stored state stays "sending" if the failure itself could not be saved.
  const state = liveReply?.error ? 'error' : reply.state;
  const retryReply = onRetry && ((): void => onRetry(reply));

  if (reply.blockReason) return <BlockedNotice isCrisis={reply.blockReason === 'crisis'} />;

  if (state === 'sending') {
    return text === '' ? (
      <View accessible aria-busy aria-label={t('chat.thinking')} style={styles.thinking}>
        <PermaMark size={28} isAnimated />
        <Text color="textMuted">{t('chat.thinking')}</Text>
      </View>
    ) : (
      <View aria-busy>
        <ReplyMarkdown text={closePartialMarkdown(text) + STREAMING_CURSOR} />
      </View>
    );
  }

  return (
    <View style={styles.reply}>
      {text !== '' && (
        <>
          <ReplyMarkdown text={text} />
          {reply.sources.length > 0 && <ReplySources reply={reply} />}
          <ReplyActions text={text} onRegenerate={state === 'done' ? retryReply : undefined} />
        </>
      )}
      {(state === 'error' || text === '') && (
        <Banner
          variant={state === 'error' ? 'error' : 'notice'}
          icon={state === 'error' ? 'alert-circle-outline' : 'stop-circle-outline'}
          title={t(state === 'error' ? 'chat.failed' : 'chat.stopped')}
          message={liveReply?.error ? describeError(liveReply.error, t) : t('chat.messageKept')}
          action={retryReply && { label: t('common.retry'), onPress: retryReply }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  reply: { gap: space[3] },
  thinking: { flexDirection: 'row', alignItems: 'center', gap: space[2] },
});
