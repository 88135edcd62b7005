import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoachAvailabilityBanner } from '@/components/coach/CoachAvailabilityBanner';
import { Banner } from '@/components/ui';
import { usePlatform } from '@/hooks/useAppServices';
import { useVoiceAvailability } from '@/hooks/voice/useVoiceAvailability';

/** Says what prevents a conversation. Renders nothing when one can start. */
export function VoiceAvailabilityBanner({
  isMicrophoneDenied,
}: {
  isMicrophoneDenied: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { openAppSettings } = usePlatform();
  const availability = useVoiceAvailability();
  if (availability === 'unsupported') {
    return (
      <Banner
        icon="volume-mute-outline"
        title={t('voice.picker.unavailableTitle')}
        message={t('voice.picker.unavailableMessage')}
      />
    );
  }
  if (availability === 'available' && isMicrophoneDenied) {
    return (
      <Banner
        icon="mic-off-outline"
        title={t('voice.picker.deniedTitle')}
        message={t('voice.picker.deniedMessage')}
        action={{ label: t('common.openSettings'), onPress: openAppSettings }}
      />
    );
  }
  return <CoachAvailabilityBanner offlineMessage={t('voice.picker.offline')} />;
}
