import { daysBetween, weekdayOf, type DateKey } from '@/domain/time/dates';
import { HOUR_MS, MINUTE_MS, dateOf, timestampAt } from '@/domain/time/timestamps';
import { DROP_HOURS, DROP_HPA, highestOf, lowestOf, type Drop } from '@/domain/weather/drops';
import { DEEP_LOW_HPA } from '@/domain/weather/evenings';
import {
  trendOf,
  type Evening,
  type FetchFailure,
  type Hour,
  type PressureTrend,
} from '@/domain/weather/forecast';
import { placeOf, type Coordinates, type PlaceSettings } from '@/domain/weather/place';
import type { Units } from '@/domain/weather/units';
import type { Conditions } from '@/domain/wire';
import {
  WEEKDAY_NAMES,
  formatDate,
  formatDurationInUnits,
  formatMoment,
  formatTime,
  type Conventions,
} from './formats';
import { formatPressure, formatPressureCutOff, formatTemperatureChange } from './units';

/** What is needed to write weather as this user reads it. */
export interface Local {
  today: DateKey;
  zone: string;
  conventions: Conventions;
  units: Units;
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

export const largeFallWords = (units: Units): string =>
  `${formatPressureCutOff(DROP_HPA, units)} or more within ${DROP_HOURS}\u00a0h`;

export const deepLowWords = (units: Units): string => `${formatPressureCutOff(DEEP_LOW_HPA, units)} or less`;

export const onsetWords = (hpa: number, units: Units): string =>
  `Pressure at onset ${formatPressure(hpa, units)}`;

export const clockAt = (instant: number, { zone, conventions }: Local): string =>
  formatTime(timestampAt(instant, zone), conventions);

/** `Today, 21:00` or `Tue 16 Mar, 09:00`. */
export const momentAt = (instant: number, { zone, today, conventions }: Local): string =>
  formatMoment(timestampAt(instant, zone), today, conventions);

/** With yesterday, these are seven days, so that a weekday alone names only one of them. */
const WEEKDAY_IS_ENOUGH_DAYS = 5;

function dayAndClock(instant: number, local: Local): string {
  const date = dateOf(timestampAt(instant, local.zone));
  return daysBetween(local.today, date) <= WEEKDAY_IS_ENOUGH_DAYS
    ? `${WEEKDAY_NAMES[weekdayOf(date)]} ${clockAt(instant, local)}`
    : `${formatDate(date, local.conventions, { weekday: true, long: true })}, ${clockAt(instant, local)}`;
}

export const endWords = (hoursLeft: number): string =>
  hoursLeft > 0 ? `ends in ${formatDurationInUnits(hoursLeft * 3600)}` : 'ends now';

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
  `Pressure falls ${formatPressure(fallHpa, local.units)} over ${(end - start) / HOUR_MS} h from ${dayAndClock(start, local)}.`;

function describeSwing({ at, amount }: NonNullable<Evening['swing']>, local: Local): string {
  const [when, by] = [dayAndClock(at, local), formatTemperatureChange(Math.abs(amount), local.units)];
  return amount > 0
    ? `The high, around ${when}, is ${by} warmer than the day before.`
    : `The high, around ${when}, is ${by} colder than the day before.`;
}

export const describeEvening = ({ low, swing }: Evening, local: Local): string =>
  [
    low &&
      `Pressure is as low as ${formatPressure(low.amount, local.units)} around ${dayAndClock(low.at, local)}.`,
    swing && describeSwing(swing, local),
  ]
    .filter(Boolean)
    .join(' ');

/** What the chart shows, for someone who cannot see it. */
export function describeHours(hours: readonly Hour[], local: Local): string {
  const reading = ({ pressureHpa, at }: Hour): string =>
    `${formatPressure(pressureHpa, local.units)} on ${dayAndClock(at, local)}`;
  return `${PRESSURE_TREND_WORDS[trendOf(hours)].now} Highest ${reading(highestOf(hours))}, lowest ${reading(lowestOf(hours))}.`;
}

/** Why there is no forecast for a place. */
export const FETCH_FAILURE_WORDS: Record<FetchFailure, (place: string) => string> = {
  failed: (place) => `The forecast for ${place} could not be fetched.`,
  outside: (place) => `${place} is outside the area that the forecast covers.`,
};

export const deviceClockWords = (zone: string): string =>
  `Times follow this device’s clock (${zone.replaceAll('_', ' ')}).`;

export const formatCoordinates = ({ lat, lon }: Coordinates): string =>
  `${Math.abs(lat).toFixed(1)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(1)}° ${lon < 0 ? 'W' : 'E'}`;

export function placeLabel(settings: PlaceSettings): string | undefined {
  const place = placeOf(settings);
  return place && (settings.placeName || formatCoordinates(place));
}

export const CITIES_CREDIT = 'City names from GeoNames (geonames.org), CC BY 4.0';
