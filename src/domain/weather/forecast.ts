import * as v from 'valibot';
import { RECORD_SCHEMAS } from '@/domain/records/records';
import { HOUR_MS, instantOf } from '@/domain/time/timestamps';
import { FORECAST_POINT } from '@/domain/wire';
import { placeOf, samePlace, type PlaceSettings } from './place';

/** Far more than the eight days that the backend sends. */
const MOST_HOURS = 1_000;

/** What Home shows, and how far the pre-drop alert looks. */
export const NEAR_HOURS = 24;

/** Hourly points in order, with none missing. Each gains `at`, its instant. */
export const SERIES = v.pipe(
  v.array(v.unknown()),
  v.minLength(2),
  v.maxLength(MOST_HOURS),
  v.array(
    v.pipe(
      FORECAST_POINT,
      v.transform((point) => ({ ...point, at: instantOf(point.time) })),
    ),
  ),
  v.checkItems(({ at }, index, [first]) => at - (first?.at ?? at) === index * HOUR_MS),
);
export type Hour = v.InferOutput<typeof SERIES>[number];

const FINDING = v.optional(v.object({ at: v.number(), amount: v.number() }));

/** What the day after `date` holds: a `low` in hPa, or a `swing` of the day's high in °C. */
const EVENING = v.object({ date: v.string(), low: FINDING, swing: FINDING });
export type Evening = v.InferOutput<typeof EVENING>;

export const FORECAST = v.object({
  lat: v.number(),
  lon: v.number(),
  fetchedAt: v.number(),
  sample: v.boolean(),
  credit: v.optional(v.string()),
  points: SERIES,
  /** What earlier series found, for the evenings that this one cannot judge. */
  earlierEvenings: v.array(EVENING),
  /** What earlier real series gave for dates that are not in the diary yet. A new one may begin after today does. */
  earlierDays: v.optional(v.array(RECORD_SCHEMAS.weatherDays), []),
});
export type Forecast = v.InferOutput<typeof FORECAST>;

/** Why a request brought no forecast. Trying again does not help a place that is `outside` the server's grid. */
export type FetchFailure = 'failed' | 'outside';

/** Weather is compared in whole tenths, where 1024.1 − 1018.1 is exactly 6. */
const tenths = (value: number): number => Math.round(value * 10);

export const difference = (a: number, b: number): number => (tenths(a) - tenths(b)) / 10;

/** The point nearest to `now` and up to `hours` more. Empty when no point is within an hour of `now`. */
export function hoursFrom(points: readonly Hour[], now: number, hours = 0): Hour[] {
  const nearest = Math.round((now - (points[0]?.at ?? 0)) / HOUR_MS);
  const first = Math.min(Math.max(nearest, 0), points.length - 1);
  return Math.abs((points[first]?.at ?? Infinity) - now) <= HOUR_MS
    ? points.slice(first, first + hours + 1)
    : [];
}

/** A cache belongs to its place, and one with no point near now counts as none. */
export const usableForecast = (
  cache: Forecast | undefined,
  settings: PlaceSettings,
  now: number,
): Forecast | undefined =>
  cache && samePlace(cache, placeOf(settings)) && hoursFrom(cache.points, now).length > 0 ? cache : undefined;

const endOf = ({ points }: Forecast): number => points.at(-1)?.at ?? 0;

/** A reply that ends sooner than the cache, and within a day, does not replace it. Real weather does replace a sample. */
export const replaces = (reply: Forecast, cache: Forecast | undefined, now: number): boolean =>
  !cache ||
  (cache.sample && !reply.sample) ||
  endOf(reply) >= endOf(cache) ||
  hoursFrom(reply.points, now, NEAR_HOURS).length > NEAR_HOURS;

/** A clock that was set back makes the age unknown, so that is stale too. */
export const isStale = ({ fetchedAt }: Forecast, now: number): boolean =>
  now < fetchedAt || now - fetchedAt >= HOUR_MS;

export type PressureTrend = 'rising' | 'steady' | 'falling';

const TREND_HOURS = 3;
const TREND_HPA = 1;

/** Where the first hours of a series are heading. */
export function trendOf(hours: readonly Hour[]): PressureTrend {
  const ahead = hours.slice(0, TREND_HOURS + 1);
  const change = difference(ahead.at(-1)?.pressureHpa ?? 0, ahead[0]?.pressureHpa ?? 0);
  if (Math.abs(change) < TREND_HPA) return 'steady';
  return change > 0 ? 'rising' : 'falling';
}
