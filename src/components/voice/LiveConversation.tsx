import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { getPersonaName } from '@/domain/persona';
import { useAudioLevel } from '@/hooks/voice/useAudioLevel';
import type { Conversation } from '@/services/voice/Conversation';
import {
  getActivity,
  isFinished,
  type ConversationState,
} from '@/services/voice/conversationState';
import { layout, space } from '@/theme';

import { ConversationControls } from './ConversationControls';
import { ConversationNotices } from './ConversationNotices';
import { LiveOrb } from './LiveOrb';
import { LiveTranscript } from './LiveTranscript';

/** The height of everything except the orb and the transcript, which share the rest. */
const FIXED_CONTENT_HEIGHT = 340;
const MIN_ORB_SIZE = 64;
const MAX_ORB_SIZE = 360;

interface LiveConversationProps {
  conversation: Conversation;
  state: ConversationState;
}

export function LiveConversation({ conversation, state }: LiveConversationProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const level = useAudioLevel(conversation.audio.levelStore);
  const availableHeight = (height - FIXED_CONTENT_HEIGHT) / (1 + fontScale);
  const orbSize = Math.max(MIN_ORB_SIZE, Math.min(MAX_ORB_SIZE, availableHeight));
  const activity = getActivity(state);
  return (
    <>
      <View style={[styles.orbArea, { paddingTop: orbSize / 12 }]}>
        <LiveOrb
          personaId={state.personaId}
          size={orbSize}
          level={level}
          isPulsing={['connecting', 'greeting', 'thinking'].includes(activity)}
          isDimmed={activity === 'paused'}
        />
        <Text variant="small" color="textMuted" align="center" maxFontSizeMultiplier={1.5}>
          {t(`voice.activity.${activity}`, { name: getPersonaName(state.personaId) })}
        </Text>
        {activity === 'speaking' && (
          <Touchable
            aria-label={t('voice.controls.interrupt')}
            onPress={() => conversation.interruptReply()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <LiveTranscript personaId={state.personaId} turns={state.turns}>
        {!isFinished(state) && <ConversationNotices state={state} />}
      </LiveTranscript>
      <ConversationControls conversation={conversation} state={state} level={level} />
    </>
  );
}

const styles = StyleSheet.create({
  orbArea: {
    alignItems: 'center',
    gap: space[4],
    paddingHorizontal: layout.screenMargin,
    paddingBottom: space[2],
  },
});
