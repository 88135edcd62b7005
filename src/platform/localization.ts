import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** ISO 639-1 codes in order of preference. */
  languages: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
  /** 0 for Sunday, 1 for Monday. */
  firstWeekday: number;
}

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languages: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    uses24HourClock: calendar.uses24hourClock ?? false,
    // expo-localization counts from 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}
