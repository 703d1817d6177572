import type { PlatformLocale } from './platformLocale';

export function readPlatformLocale(): PlatformLocale {
  const languageTag = new Intl.DateTimeFormat().resolvedOptions().locale;
  const { hour12 = false } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  // Firefox lacks `getWeekInfo`.
  const locale: Partial<Intl.Locale> = new Intl.Locale(languageTag);
  return { languageTag, hour12, firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7 };
}
