import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/locales/formatters';

import { useDeviceState } from './useAppServices';
import { useLocale } from './useLocale';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const uses24HourClock = useDeviceState('uses24HourClock');
  return useMemo(() => createFormatters(t, locale, uses24HourClock), [t, locale, uses24HourClock]);
}
