import dayjs from 'dayjs';

import { addDays, toCalendarDay } from './dates';

export const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is `monthCount` months after the one of `day`. */
export function getMonthStart(day: string, monthCount = 0): string {
  return toCalendarDay(dayjs.utc(day).startOf('month').add(monthCount, 'month'));
}

/**
 * Returns the month's days in rows of seven, padded with null.
 * `firstWeekday` is 0 for Sunday and 1 for Monday.
 */
export function buildMonthGrid(monthStart: string, firstWeekday: number): (string | null)[][] {
  const start = dayjs.utc(monthStart);
  const dayCount = start.daysInMonth();
  const paddingCount = (start.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((paddingCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, columnIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + columnIndex - paddingCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addDays(monthStart, dayIndex) : null;
    }),
  );
}
