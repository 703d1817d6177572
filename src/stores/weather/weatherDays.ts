import type { WeatherDay } from '@/domain/records/records';
import { dateOf } from '@/domain/time/timestamps';
import { placeOf, samePlace } from '@/domain/weather/place';
import { findWeatherDays, keepWeather } from '@/domain/weather/weatherDays';
import { logFailure } from '@/services/failureLog';
import { now, useClock } from '@/stores/clock';
import { betweenSaves, commitShown } from '@/stores/diary/saving';
import { currentSettings } from '@/stores/diary/settings';
import { useForecastCache } from './forecast';

/** Also of a cache that has run out: it alone knows the days on which the app was closed. */
export function cachedWeatherDays(): WeatherDay[] {
  const { cache } = useForecastCache.getState();
  return cache && samePlace(cache, placeOf(currentSettings()))
    ? findWeatherDays(cache, useClock.getState().zone)
    : [];
}

const finishedDays = (): WeatherDay[] => cachedWeatherDays().filter(({ date }) => date < dateOf(now()));

/**
 * Puts the dates that are over into the diary, and resolves to those that it now holds. The user did not ask for
 * this, so it says nothing: what fails stays in the cache for the next time.
 */
export async function keepFinishedDays(): Promise<WeatherDay[]> {
  if (finishedDays().length === 0) return [];
  try {
    return await betweenSaves(async () => {
      // Looked up again, since the diary may have been erased during the wait.
      const days = finishedDays();
      await commitShown(days.map(keepWeather));
      return days;
    });
  } catch (error) {
    logFailure('storing the weather', error);
    return [];
  }
}
