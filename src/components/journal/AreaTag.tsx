import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag, type IconName } from '@/components/ui';
import type { LifeArea } from '@/domain/lifeArea';

const AREA_ICONS: Record<LifeArea, IconName> = {
  personal: 'person-outline',
  family: 'people-outline',
  professional: 'briefcase-outline',
};

export function AreaTag({ area }: { area: LifeArea }): ReactElement {
  const { t } = useTranslation();
  return <Tag icon={AREA_ICONS[area]} label={t(`areas.${area}`)} />;
}
