import { getCalendars, getLocales } from 'expo-localization';

export interface PlatformLocale {
  zone: string;
  region?: string;
  languageTag: string;
  hour12: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** Asks the system each time, because Hermes' `Date` keeps the old time zone until the app restarts. */
export function readPlatformLocale(): PlatformLocale {
  const [calendar] = getCalendars();
  const [locale] = getLocales();
  return {
    zone: calendar.timeZone ?? 'UTC',
    region: locale.regionCode ?? undefined,
    languageTag: locale.languageTag,
    hour12: calendar.uses24hourClock === false,
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
  };
}
