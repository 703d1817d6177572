import { getCalendars, getLocales } from 'expo-localization';
import { timestampAt, type Timestamp } from '@/domain/time/timestamps';

export interface Whereabouts {
  zone: string;
  /** The region that the user chose for the device, such as `DE`. */
  region?: string;
}

/** Asks the system each time, because Hermes' `Date` keeps the old time zone until the app restarts. */
export const readWhereabouts = (): Whereabouts => ({
  zone: getCalendars()[0].timeZone ?? 'UTC',
  region: getLocales()[0].regionCode ?? undefined,
});

/** The time on the device's clock. `zone` must be the device's own. */
export const readTime = (zone: string): Timestamp => timestampAt(Date.now(), zone);
