import { DAY_MS } from '@/domain/time/dates';
import type { Coordinates } from './place';

export type Daylight = 'day' | 'twilight' | 'night';

const RADIANS = Math.PI / 180;
const TILT = 23.44 * RADIANS;
const YEAR_MS = 365.2422 * DAY_MS;
const A_DECEMBER_SOLSTICE = Date.UTC(2000, 11, 21, 13, 37);
const TWILIGHT_DEGREES = 6;

/** From the sun's height, to within a few degrees: enough to colour a sky. */
export function daylightAt(instant: number, { lat, lon }: Coordinates): Daylight {
  const declination = -TILT * Math.cos((2 * Math.PI * (instant - A_DECEMBER_SOLSTICE)) / YEAR_MS);
  const hourAngle = (((instant % DAY_MS) / DAY_MS) * 360 + lon - 180) * RADIANS;
  const sine =
    Math.sin(lat * RADIANS) * Math.sin(declination) +
    Math.cos(lat * RADIANS) * Math.cos(declination) * Math.cos(hourAngle);
  if (Math.abs(sine) <= Math.sin(TWILIGHT_DEGREES * RADIANS)) return 'twilight';
  return sine > 0 ? 'day' : 'night';
}
