import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { LIFE_AREAS, type LifeArea } from '@/domain/lifeArea';

interface AreaPickerProps {
  value: LifeArea | null;
  onChange: (area: LifeArea) => void;
}

export const AreaPicker = memo(function AreaPicker(props: AreaPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = LIFE_AREAS.map((area) => ({ value: area, label: t(`areas.${area}`) }));
  return <SegmentedControl label={t('common.area')} options={options} {...props} />;
});
