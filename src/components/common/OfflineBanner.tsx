import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/components/ui';
import { useDeviceState } from '@/hooks/useAppServices';

/** Renders nothing while the device is online. */
export function OfflineBanner(props: Pick<BannerProps, 'message' | 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useDeviceState('isOnline');
  return isOnline ? null : (
    <Banner icon="cloud-offline-outline" title={t('coach.offlineTitle')} {...props} />
  );
}
