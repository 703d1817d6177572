import type { ForecastPoint } from '../../src/domain/wire';

export interface Place {
  lat: number;
  lon: number;
}

export interface Forecast {
  points: ForecastPoint[];
  source: string;
  credit?: string;
}

/** `now` is in epoch milliseconds. */
export type Forecaster = (place: Place, now: number) => Forecast | 'noCurrentRun' | 'outsideGrid';

export const HOUR = 3_600_000;
const HOURS_BACK = 24;
const HOURS_AHEAD = 7 * 24;

export const startOfHour = (time: number): number => Math.floor(time / HOUR) * HOUR;

/** The whole hours that a reply may hold, oldest first. */
export function hoursAround(now: number): number[] {
  const first = startOfHour(now) - HOURS_BACK * HOUR;
  return Array.from({ length: HOURS_BACK + HOURS_AHEAD + 1 }, (_, index) => first + index * HOUR).filter(
    (time) => time >= now - HOURS_BACK * HOUR,
  );
}

const toTenths = (value: number) => Math.round(value * 10) / 10;

export function toPoint(time: number, weather: Omit<ForecastPoint, 'time'>): ForecastPoint {
  return {
    time: new Date(time).toISOString().replace('.000', ''),
    pressureHpa: toTenths(weather.pressureHpa),
    tempC: toTenths(weather.tempC),
    conditions: weather.conditions,
  };
}
