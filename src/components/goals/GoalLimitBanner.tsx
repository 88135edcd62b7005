import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { MAX_ACTIVE_GOAL_COUNT } from '@/domain/goal';

export function GoalLimitBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="flag-outline"
      title={t('goals.limit.bannerTitle')}
      message={t('goals.errors.limit_reached', { limit: MAX_ACTIVE_GOAL_COUNT })}
    />
  );
}
