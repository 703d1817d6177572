import { combined } from '@/domain/records/combining';
import { put, type Edit } from '@/domain/records/edits';
import type { WeatherDay } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { HOUR_MS, timestampAt } from '@/domain/time/timestamps';
import { DROP_HOURS, highestOf, lowestOf } from './drops';
import { difference, type Forecast, type Hour } from './forecast';
import { datesOf, hoursOn, spanOf } from './localDays';

/**
 * Of the 6-hour windows that belong to a span. One that crosses midnight belongs to the side on which most of its
 * fall happens, so that a fall is neither cut in two nor laid at the door of a calm day.
 */
function largestFall(points: readonly Hour[], [from, to]: [number, number]): number {
  const falls = points.slice(DROP_HOURS).map((_, index) => {
    const window = points.slice(index, index + DROP_HOURS + 1);
    const inside = window.filter(({ at }) => at >= from && at <= to);
    const fallOver = (hours: Hour[]): number =>
      difference(hours[0]?.pressureHpa ?? 0, hours.at(-1)?.pressureHpa ?? 0);
    return 2 * fallOver(inside) >= fallOver(window) ? fallOver(window) : 0;
  });
  return Math.max(0, ...falls);
}

function weatherOn(date: DateKey, { points, fetchedAt }: Forecast, zone: string): WeatherDay[] {
  const [from, to] = spanOf(date, zone);
  const hours = hoursOn(date, points, zone);
  if (hours.length < Math.floor((to - from) / HOUR_MS)) return [];
  const [lowHpa, highHpa] = [lowestOf(hours).pressureHpa, highestOf(hours).pressureHpa];
  return [
    {
      date,
      lowHpa,
      highHpa,
      largestFallHpa: largestFall(points, [from, to]),
      updatedAt: timestampAt(fetchedAt, zone),
    },
  ];
}

/** Each date's weather, from the latest real series that covers all of it. A sample adds nothing. */
export function findWeatherDays(forecast: Forecast, zone: string): WeatherDay[] {
  const { points, sample, earlierDays } = forecast;
  const own = sample ? [] : datesOf(points, zone).flatMap((date) => weatherOn(date, forecast, zone));
  return [...earlierDays.filter(({ date }) => !own.some((day) => day.date === date)), ...own];
}

/** Adds a date's weather, unless the diary has it from a later forecast. */
export const keepWeather = (day: WeatherDay): Edit<'weatherDays'> => ({
  ...put('weatherDays', day),
  apply: (current) => (current ? combined('weatherDays', day, current) : day),
});
