import type { Conventions } from '@/wording/formats';
import { readPlatformLocale } from './platformLocale';

export interface DeviceLocale {
  zone: string;
  /** The region that the user chose for the device, such as `DE`. */
  region?: string;
  /** The same, or in a browser that of its language: it says how to write values, not where the user is. */
  unitsRegion?: string;
  conventions: Conventions;
}

function dateOrderOf(languageTag: string): Conventions['dateOrder'] {
  const sample = new Intl.DateTimeFormat(languageTag, {
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  }).format(Date.UTC(2033, 10, 22));
  if (sample.indexOf('33') < sample.indexOf('22')) return 'ymd';
  return sample.indexOf('11') < sample.indexOf('22') ? 'mdy' : 'dmy';
}

export function readDeviceLocale(): DeviceLocale {
  const { zone, region, languageTag, hour12, firstWeekday } = readPlatformLocale();
  const unitsRegion = region ?? /-([A-Z]{2})\b/.exec(languageTag)?.[1];
  return {
    zone,
    region,
    unitsRegion,
    conventions: { hour12, firstWeekday, dateOrder: dateOrderOf(languageTag) },
  };
}
