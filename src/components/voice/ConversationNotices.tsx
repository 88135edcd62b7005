import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { BlockedNotice } from '@/components/safety/BlockedNotice';
import { Banner, type IconName } from '@/components/ui';
import type { ConversationState } from '@/services/voice/conversationState';

const NOTICE_ICONS = {
  background: 'pause-circle-outline',
  microphone: 'mic-off-outline',
  playback: 'volume-mute-outline',
  silentMicrophone: 'mic-off-outline',
  turnFailed: 'ear-outline',
  timeWarning: 'time-outline',
} satisfies Record<string, IconName>;

export function ConversationNotices({ state }: { state: ConversationState }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {state.turnRejection === 'blocked' && <BlockedNotice isCrisis={false} />}
      {state.turnRejection === 'failed' && <Notice name="turnFailed" />}
      {state.hasTimeWarning && <Notice name="timeWarning" />}
      {state.isMicrophoneSilent && <Notice name="silentMicrophone" />}
      {state.pauseReason !== null && <Notice name={state.pauseReason} />}
      <OfflineBanner message={t('voice.notices.offline')} />
    </>
  );
}

function Notice({ name }: { name: keyof typeof NOTICE_ICONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={NOTICE_ICONS[name]}
      title={t(`voice.notices.${name}.title`)}
      message={t(`voice.notices.${name}.message`)}
    />
  );
}
