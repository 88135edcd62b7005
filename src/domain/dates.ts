import dayjs, { type ConfigType, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const CALENDAR_DAY_FORMAT = 'YYYY-MM-DD';
const WALL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss';

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export function toCalendarDay(date: ConfigType): string {
  return dayjs(date).format(CALENDAR_DAY_FORMAT);
}

/** Counts the calendar days from `startDay` to `endDay`; negative if `endDay` is earlier. */
export function countDaysBetween(startDay: string, endDay: string): number {
  return dayjs.utc(endDay).diff(dayjs.utc(startDay), 'day');
}

export function addDays(day: string, dayCount: number): string {
  return toCalendarDay(dayjs.utc(day).add(dayCount, 'day'));
}

/**
 * Returns local date, time and UTC offset, such as `2026-03-10T23:30:00-06:00`. Entries sort and
 * group by this text, so a change of time zone never moves one to another day.
 */
export function toEntryDate(date: ConfigType): string {
  return dayjs(date).format(`${WALL_TIME_FORMAT}Z`);
}

export function getEntryDay(entryDate: string): string {
  return entryDate.slice(0, CALENDAR_DAY_FORMAT.length);
}

/** Returns the clock time of `entryDate` for display. UTC mode keeps local DST gaps out of it. */
export function getEntryWallTime(entryDate: string): Dayjs {
  return dayjs.utc(entryDate.slice(0, WALL_TIME_FORMAT.length));
}

export function getDayPeriod(date: ConfigType): 'morning' | 'afternoon' | 'evening' {
  const hour = dayjs(date).hour();
  if (hour < 5 || hour >= 19) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
