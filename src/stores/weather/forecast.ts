import { create } from 'zustand';
import { repository } from '@/data/diary/deviceRepository';
import { instantOf, type Timestamp } from '@/domain/time/timestamps';
import { FORECAST, hoursFrom, usableForecast, type Forecast } from '@/domain/weather/forecast';
import { logged } from '@/services/failureLog';
import { currentSettings } from '@/stores/diary/settings';

// Logging uses this, so it is in the launch bundle. Fetching is in updates.ts.

const CACHE = 'forecast';

export const useForecastCache = create<{ cache?: Forecast; read: boolean }>(() => ({ read: false }));

/** Reads the stored forecast, once. One that cannot be read counts as none. */
export async function readForecastCache(): Promise<void> {
  if (useForecastCache.getState().read) return;
  const cache = await repository.readDeviceValue(CACHE, FORECAST).catch(logged('reading the forecast'));
  useForecastCache.setState((state) => (state.read ? state : { cache, read: true }));
}

/** One that cannot be stored still shows, and is fetched again at the next launch. */
export async function cacheForecast(cache: Forecast | undefined): Promise<void> {
  useForecastCache.setState({ cache, read: true });
  await repository.writeDeviceValue(CACHE, cache).catch(logged('storing the forecast'));
}

export const forecastAt = (instant: number): Forecast | undefined =>
  usableForecast(useForecastCache.getState().cache, currentSettings(), instant);

/** Never from a sample: a made-up value must not enter the diary. */
export function realPressureAt(at: Timestamp): number | undefined {
  const forecast = forecastAt(instantOf(at));
  return forecast && !forecast.sample ? hoursFrom(forecast.points, instantOf(at))[0]?.pressureHpa : undefined;
}
