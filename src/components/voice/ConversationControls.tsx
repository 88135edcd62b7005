import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton, Text } from '@/components/ui';
import type { Conversation } from '@/services/voice/Conversation';
import {
  isPaused,
  selectAudioSource,
  type ConversationState,
} from '@/services/voice/conversationState';
import { layout, space } from '@/theme';

import { LevelMeter } from './LevelMeter';

const BUTTON_SIZE = 64;

interface ConversationControlsProps {
  conversation: Conversation;
  state: ConversationState;
  level: SharedValue<number>;
}

export function ConversationControls({
  conversation,
  state,
  level,
}: ConversationControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {isPaused(state) ? (
        <RoundControl
          icon="play"
          variant="primary"
          label={t('voice.controls.resume')}
          onPress={() => conversation.resume()}
        />
      ) : (
        <RoundControl
          icon={state.isMuted ? 'mic-off' : 'mic-off-outline'}
          variant={state.isMuted ? 'primary' : 'secondary'}
          label={t(state.isMuted ? 'voice.controls.unmute' : 'voice.controls.mute')}
          onPress={() => conversation.setMuted(!state.isMuted)}
        />
      )}
      <View style={styles.meter}>
        <LevelMeter level={level} isActive={selectAudioSource(state) === 'microphone'} />
      </View>
      <RoundControl
        icon="close"
        variant={isPaused(state) ? 'secondary' : 'primary'}
        label={t('voice.controls.end')}
        onPress={() => conversation.end()}
      />
    </View>
  );
}

function RoundControl(props: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <View style={styles.control}>
      <IconButton {...props} size={BUTTON_SIZE} />
      <Text aria-hidden variant="caption" align="center" maxFontSizeMultiplier={1.5}>
        {props.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: layout.screenMargin,
    paddingVertical: space[3],
  },
  control: { alignItems: 'center', gap: space[1.5], width: 96 },
  meter: { justifyContent: 'center', height: BUTTON_SIZE },
});
