import * as v from 'valibot';
import { HOUR_MS } from '@/domain/time/timestamps';
import { SERIES, type Forecast } from '@/domain/weather/forecast';
import type { ForecastPoint } from '@/domain/wire';

/** On the hour, so that "in 10 h" is one of the points. Wednesday, in Berlin. */
export const START = '2027-03-10T14:00:00+01:00';
export const BERLIN = { locationLat: 52.5, locationLon: 13.4, placeName: 'Berlin' };

export const hoursAfter = (hours: number, start = START) => Date.parse(start) + hours * HOUR_MS;
export const timeAfter = (hours: number) => new Date(hoursAfter(hours)).toISOString();

type Curve = (hour: number) => number;

export const flat: Curve = () => 1016;

/** Flat, then down by `hpa` over so many hours, then flat. */
export const fall =
  (from = 10, over = 6, hpa = 8, level = 1016): Curve =>
  (hour) =>
    level - hpa * Math.min(Math.max((hour - from) / over, 0), 1);

export interface Shape {
  start?: string;
  /** The first and last hour, counted from `start`. */
  from?: number;
  to?: number;
  temp?: Curve;
}

/** What the backend would send. */
export const series = (pressure: Curve, { start, from = -24, to = 168, temp = () => 10 }: Shape = {}) =>
  Array.from({ length: to - from + 1 }, (_, index): ForecastPoint => ({
    time: new Date(hoursAfter(from + index, start)).toISOString(),
    pressureHpa: Math.round(pressure(from + index) * 10) / 10,
    tempC: temp(from + index),
    conditions: 'cloudy',
  }));

export const forecastOf = (points: ForecastPoint[], more: Partial<Forecast> = {}): Forecast => ({
  lat: BERLIN.locationLat,
  lon: BERLIN.locationLon,
  fetchedAt: hoursAfter(0),
  sample: false,
  points: v.parse(SERIES, points),
  earlierEvenings: [],
  earlierDays: [],
  ...more,
});
