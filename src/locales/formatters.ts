import 'dayjs/locale/es';

import dayjs, { type ConfigType } from 'dayjs';
import type { TFunction } from 'i18next';

import { countDaysBetween } from '@/domain/dates';
import type { Locale } from '@/domain/profile';

export interface Formatters {
  /** Formats with a Day.js pattern, and capitalizes the result. */
  formatDate: (date: ConfigType, pattern: string) => string;
  /** "January 9, 2027" */
  formatLongDate: (date: ConfigType) => string;
  /** "Jan 9" */
  formatShortDate: (date: ConfigType) => string;
  /** "Saturday, January 9", with the year unless it is the current one. */
  formatWeekdayDate: (date: ConfigType) => string;
  /** "Today", "Yesterday" or the weekday date. Both parameters are `YYYY-MM-DD`. */
  formatRelativeDay: (day: string, today: string) => string;
  /** "8:12 PM" or "20:12" */
  formatTime: (date: ConfigType) => string;
}

export function createFormatters(
  t: TFunction,
  locale: Locale,
  uses24HourClock: boolean,
): Formatters {
  function formatDate(date: ConfigType, pattern: string): string {
    const text = dayjs(date).locale(locale).format(pattern);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatWeekdayDate(date: ConfigType): string {
    const isCurrentYear = dayjs(date).year() === dayjs().year();
    return formatDate(
      date,
      t(isCurrentYear ? 'common.datePatterns.weekday' : 'common.datePatterns.weekdayWithYear'),
    );
  }

  return {
    formatDate,
    formatWeekdayDate,
    formatLongDate: (date) => formatDate(date, t('common.datePatterns.long')),
    formatShortDate: (date) => formatDate(date, t('common.datePatterns.short')),
    formatTime: (date) => formatDate(date, uses24HourClock ? 'H:mm' : 'h:mm A'),
    formatRelativeDay: (day, today) => {
      const dayCount = countDaysBetween(day, today);
      if (dayCount === 0) return t('common.today');
      return dayCount === 1 ? t('common.yesterday') : formatWeekdayDate(day);
    },
  };
}
