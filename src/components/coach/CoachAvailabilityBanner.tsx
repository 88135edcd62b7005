import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/components/ui';
import { useAiConsent } from '@/hooks/coach/useAiConsent';
import { useCoachAvailability } from '@/hooks/coach/useCoachAvailability';

import { OfflineBanner } from '../common/OfflineBanner';

interface CoachAvailabilityBannerProps extends Pick<BannerProps, 'style'> {
  offlineMessage: string;
}

/** Says why a coach feature is disabled. Renders nothing while the coach is available. */
export function CoachAvailabilityBanner({
  offlineMessage,
  style,
}: CoachAvailabilityBannerProps): ReactElement {
  const { t } = useTranslation();
  const availability = useCoachAvailability();
  const { requestConsent } = useAiConsent();
  if (availability !== 'consentRequired')
    return <OfflineBanner message={offlineMessage} style={style} />;
  return (
    <Banner
      icon="sparkles-outline"
      title={t('coach.offTitle')}
      message={t('coach.offMessage')}
      action={{ label: t('coach.turnOn'), onPress: requestConsent }}
      style={style}
    />
  );
}
