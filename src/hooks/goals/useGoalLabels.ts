import { useTranslation } from 'react-i18next';

import { getTimeLeft, type Goal } from '@/domain/goal';

import { useToday } from '../useClock';
import { useFormatters } from '../useFormatters';

export function useTimeLeftLabel({ timeBound }: Goal): string {
  const { t } = useTranslation();
  const timeLeft = getTimeLeft(timeBound, useToday());
  return 'count' in timeLeft
    ? t(`goals.timeLeft.${timeLeft.kind}`, { count: timeLeft.count })
    : t(`goals.timeLeft.${timeLeft.kind}`);
}

export function useCompletionLabel({ completedAt, updatedAt }: Goal): string {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  return t('goals.completedOn', { date: formatLongDate(completedAt ?? updatedAt) });
}
