import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlockedNotice } from '@/components/safety/BlockedNotice';
import { Button, ScrollBody } from '@/components/ui';
import type { Conversation } from '@/services/voice/Conversation';
import { space } from '@/theme';

interface CrisisSupportProps {
  conversation: Conversation;
  /** The verdict on the last words can arrive after the conversation has ended. */
  isLive: boolean;
}

export function CrisisSupport({ conversation, isLive }: CrisisSupportProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody contentStyle={styles.content}>
      <BlockedNotice isCrisis />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t(isLive ? 'voice.controls.keepTalking' : 'voice.controls.continue')}
          onPress={() => conversation.dismissCrisis()}
        />
        {isLive && (
          <Button
            variant="plain"
            label={t('voice.controls.endConversation')}
            onPress={() => {
              conversation.end();
              conversation.dismissCrisis();
            }}
          />
        )}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  actions: { gap: space[1] },
});
