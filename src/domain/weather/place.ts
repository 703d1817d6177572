import type { Settings } from '@/domain/records/settings';
import { HOUR_MS, timestampAt, wallTimeOf } from '@/domain/time/timestamps';

export interface Coordinates {
  lat: number;
  lon: number;
}

export type PlaceSettings = Pick<Settings, 'locationLat' | 'locationLon' | 'placeName'>;

/** To 0.1°, about 10 km. Adding zero turns -0 into 0. */
const coarse = (degrees: number): number => Math.round(degrees * 10) / 10 + 0;

export const placeSettings = ({ lat, lon }: Coordinates, placeName?: string): PlaceSettings => ({
  locationLat: coarse(lat),
  locationLon: coarse(lon),
  placeName,
});

/** Rounds again, since a restored file can hold finer coordinates. */
export const placeOf = ({ locationLat: lat, locationLon: lon }: PlaceSettings): Coordinates | undefined =>
  lat === undefined || lon === undefined ? undefined : { lat: coarse(lat), lon: coarse(lon) };

export const samePlace = (a: Coordinates | undefined, b: Coordinates | undefined): boolean =>
  a?.lat === b?.lat && a?.lon === b?.lon;

const FAR_HOURS = 2;

/** Whether a zone's clock is far from the sun's time at a place, whose own zone the app does not know. */
export function isFarFromZone({ lon }: Coordinates, zone: string, now: number): boolean {
  const offsetHours = (Date.parse(`${wallTimeOf(timestampAt(now, zone))}Z`) - now) / HOUR_MS;
  const apart = Math.abs(offsetHours - lon / 15) % 24;
  return Math.min(apart, 24 - apart) >= FAR_HOURS;
}
