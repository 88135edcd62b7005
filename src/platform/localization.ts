import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** ISO 639-1 codes in order of preference. */
  languages: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
}

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languages: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  };
}
