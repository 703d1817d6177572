import { weekdayOf } from '@/domain/time/dates';
import { highestOf, lowestOf, type Drop } from '@/domain/weather/drops';
import { difference, type Evening, type Hour } from '@/domain/weather/forecast';
import { WEEKDAY_NAMES, formatDurationInUnits, formatTime, type Conventions } from './formats';
import { HOUR_MS, MINUTE_MS, dateOf, timestampAt } from '@/domain/time/timestamps';
import type { Conditions } from '@/domain/wire';

export interface Local {
  zone: string;
  conventions: Conventions;
}

export const SAMPLE_FORECAST = 'Sample forecast';
export const PRESSURE_UNAVAILABLE = 'Pressure unavailable';

export const CONDITION_WORDS: Record<Conditions, string> = {
  clear: 'Clear',
  partlyCloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  rain: 'Rain',
  snow: 'Snow',
  unknown: 'Sky not known',
};

export const formatHpa = (hpa: number): string => `${hpa.toFixed(1)} hPa`;

export const formatCelsius = (tempC: number): string => `${Math.round(tempC)} °C`;

export const clockAt = (instant: number, { zone, conventions }: Local): string =>
  formatTime(timestampAt(instant, zone), conventions);

export const weekdayAt = (instant: number, { zone }: Local): string =>
  WEEKDAY_NAMES[weekdayOf(dateOf(timestampAt(instant, zone)))] ?? '';

const weekdayAndClock = (instant: number, local: Local): string =>
  `${weekdayAt(instant, local)} ${clockAt(instant, local)}`;

export function formatAge(fetchedAt: number, now: number): string {
  const age = now - fetchedAt;
  if (age < MINUTE_MS) return 'updated just now';
  const unit = age < HOUR_MS ? MINUTE_MS : HOUR_MS;
  return `updated ${formatDurationInUnits((age - (age % unit)) / 1000)} ago`;
}

export type Trend = 'Rising' | 'Steady' | 'Falling';

const TREND_HOURS = 3;
const TREND_HPA = 1;

/** Where the first hours of a series are heading. */
export function trendOf(hours: readonly Hour[]): Trend {
  const ahead = hours.slice(0, TREND_HOURS + 1);
  const change = difference(ahead.at(-1)?.pressureHpa ?? 0, ahead[0]?.pressureHpa ?? 0);
  if (Math.abs(change) < TREND_HPA) return 'Steady';
  return change > 0 ? 'Rising' : 'Falling';
}

export const describeDrop = ({ start, end, fallHpa }: Drop, local: Local): string =>
  `Pressure falls ${formatHpa(fallHpa)} over ${(end - start) / HOUR_MS} h from ${weekdayAndClock(start, local)}.`;

export const describeEvening = ({ low, swing }: Evening, local: Local): string =>
  [
    low && `Pressure is as low as ${formatHpa(low.amount)} around ${weekdayAndClock(low.at, local)}.`,
    swing &&
      `The high, around ${weekdayAndClock(swing.at, local)}, is ${formatCelsius(Math.abs(swing.amount))} ` +
        `${swing.amount > 0 ? 'warmer' : 'colder'} than the day before.`,
  ]
    .filter(Boolean)
    .join(' ');

/** What the chart shows, for someone who cannot see it. */
export function describeHours(hours: readonly Hour[], local: Local): string {
  const reading = ({ pressureHpa, at }: Hour): string =>
    `${formatHpa(pressureHpa)} on ${weekdayAndClock(at, local)}`;
  return `${trendOf(hours)} now. Highest ${reading(highestOf(hours))}, lowest ${reading(lowestOf(hours))}.`;
}
