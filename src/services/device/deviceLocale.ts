import type { Conventions } from '@/wording/formats';
import { readWhereabouts } from './deviceTime';
import { readPlatformLocale } from './platformLocale';

export interface DeviceLocale {
  /** The device's region, or in a browser that of its language: it says how to write values, not where the user is. */
  unitsRegion?: string;
  conventions: Conventions;
}

function dateOrderOf(languageTag: string): Conventions['dateOrder'] {
  const sample = new Intl.DateTimeFormat(languageTag, {
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  }).format(Date.UTC(2033, 10, 22));
  // A year is known by its length, since Hermes on Android ignores `calendar` and gives Thai the year 2576.
  const [first = ''] = sample.match(/\d+/) ?? [];
  if (first.length > 2) return 'ymd';
  return first === '11' ? 'mdy' : 'dmy';
}

export function readDeviceLocale(): DeviceLocale {
  const { languageTag, hour12, firstWeekday } = readPlatformLocale();
  return {
    unitsRegion: readWhereabouts().region ?? /-([A-Z]{2})\b/.exec(languageTag)?.[1],
    conventions: { hour12, firstWeekday, dateOrder: dateOrderOf(languageTag) },
  };
}
