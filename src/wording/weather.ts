import { weekdayOf } from '@/domain/time/dates';
import { HOUR_MS, MINUTE_MS, clockOf, dateOf, timestampAt } from '@/domain/time/timestamps';
import { highestOf, lowestOf, type Drop } from '@/domain/weather/drops';
import { trendOf, type Evening, type Hour, type PressureTrend } from '@/domain/weather/forecast';
import { placeOf, type Coordinates, type PlaceSettings } from '@/domain/weather/place';
import type { Conditions } from '@/domain/wire';
import { WEEKDAY_NAMES, formatDurationInUnits, formatHour, formatTime, type Conventions } from './formats';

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

/** Leaves out the minutes of a whole hour where the clock allows it: `6 PM`. */
export function shortClockAt(instant: number, local: Local): string {
  const [hour = 0, minute] = clockOf(timestampAt(instant, local.zone)).split(':').map(Number);
  return minute === 0 ? formatHour(hour, local.conventions) : clockAt(instant, local);
}

export const weekdayAt = (instant: number, { zone }: Local, names = WEEKDAY_NAMES): string =>
  names[weekdayOf(dateOf(timestampAt(instant, zone)))] ?? '';

const weekdayAndClock = (instant: number, local: Local): string =>
  `${weekdayAt(instant, local)} ${clockAt(instant, local)}`;

export function formatAge(fetchedAt: number, now: number): string {
  const age = now - fetchedAt;
  if (age < MINUTE_MS) return 'updated just now';
  const unit = age < HOUR_MS ? MINUTE_MS : HOUR_MS;
  return `updated ${formatDurationInUnits((age - (age % unit)) / 1000)} ago`;
}

export const PRESSURE_TREND_WORDS: Record<PressureTrend, { label: string; inSentence: string; now: string }> =
  {
    rising: { label: 'Rising', inSentence: 'rising', now: 'Rising now.' },
    steady: { label: 'Steady', inSentence: 'steady', now: 'Steady now.' },
    falling: { label: 'Falling', inSentence: 'falling', now: 'Falling now.' },
  };

export const describeDrop = ({ start, end, fallHpa }: Drop, local: Local): string =>
  `Pressure falls ${formatHpa(fallHpa)} over ${(end - start) / HOUR_MS} h from ${weekdayAndClock(start, local)}.`;

function describeSwing({ at, amount }: NonNullable<Evening['swing']>, local: Local): string {
  const [when, by] = [weekdayAndClock(at, local), formatCelsius(Math.abs(amount))];
  return amount > 0
    ? `The high, around ${when}, is ${by} warmer than the day before.`
    : `The high, around ${when}, is ${by} colder than the day before.`;
}

export const describeEvening = ({ low, swing }: Evening, local: Local): string =>
  [
    low && `Pressure is as low as ${formatHpa(low.amount)} around ${weekdayAndClock(low.at, local)}.`,
    swing && describeSwing(swing, local),
  ]
    .filter(Boolean)
    .join(' ');

/** What the chart shows, for someone who cannot see it. */
export function describeHours(hours: readonly Hour[], local: Local): string {
  const reading = ({ pressureHpa, at }: Hour): string =>
    `${formatHpa(pressureHpa)} on ${weekdayAndClock(at, local)}`;
  return `${PRESSURE_TREND_WORDS[trendOf(hours)].now} Highest ${reading(highestOf(hours))}, lowest ${reading(lowestOf(hours))}.`;
}

export const formatCoordinates = ({ lat, lon }: Coordinates): string =>
  `${Math.abs(lat).toFixed(1)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(1)}° ${lon < 0 ? 'W' : 'E'}`;

export function placeLabel(settings: PlaceSettings): string | undefined {
  const place = placeOf(settings);
  return place && (settings.placeName || formatCoordinates(place));
}

export const CITIES_CREDIT = 'City names from GeoNames (geonames.org), CC BY 4.0';
