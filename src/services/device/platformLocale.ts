import { getCalendars, getLocales } from 'expo-localization';

export interface PlatformLocale {
  languageTag: string;
  hour12: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export function readPlatformLocale(): PlatformLocale {
  const [calendar] = getCalendars();
  return {
    languageTag: getLocales()[0].languageTag,
    hour12: calendar.uses24hourClock === false,
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
  };
}
