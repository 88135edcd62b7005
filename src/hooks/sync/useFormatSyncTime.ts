import { useTranslation } from 'react-i18next';

import { toCalendarDay } from '@/domain/dates';

import { useClock } from '../useClock';
import { useFormatters } from '../useFormatters';

const MINUTE_MS = 60_000;

/** Returns a function that gives "just now", "at 8:12 PM" or "on Jan 9". */
export function useFormatSyncTime(): (time: number) => string {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const now = useClock((time) => time - (time % MINUTE_MS));

  return (time) => {
    if (now - time < MINUTE_MS) return t('sync.time.justNow');
    return toCalendarDay(time) === toCalendarDay(now)
      ? t('sync.time.today', { time: formatTime(time) })
      : t('sync.time.earlier', { date: formatShortDate(time) });
  };
}
