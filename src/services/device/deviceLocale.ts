import type { Conventions } from '@/wording/formats';
import { readPlatformLocale } from './platformLocale';

export interface DeviceLocale {
  zone: string;
  /** The region that the user chose for the device, such as `DE`. */
  region?: string;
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
  return { zone, region, conventions: { hour12, firstWeekday, dateOrder: dateOrderOf(languageTag) } };
}
