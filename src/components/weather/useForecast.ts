import { instantOf } from '@/domain/time/timestamps';
import { isStale, usableForecast, type FetchFailure, type Forecast } from '@/domain/weather/forecast';
import { placeOf, samePlace } from '@/domain/weather/place';
import { useClock } from '@/stores/clock';
import { useSettings } from '@/stores/diary/settings';
import { useForecastCache } from '@/stores/weather/forecast';
import { useForecastFetch } from '@/stores/weather/updates';
import { formatAge, placeLabel } from '@/wording/weather';

export const usePlaceLabel = (): string | undefined => useSettings(({ settings }) => placeLabel(settings));

export interface ShownForecast {
  now: number;
  place?: string;
  forecast?: Forecast;
  /** "updated 3 h ago". */
  age?: string;
  /** The age is worth pointing out. */
  old: boolean;
  loading: boolean;
  failure?: FetchFailure;
}

export function useForecast(): ShownForecast {
  const now = useClock((clock) => instantOf(clock.now));
  const place = usePlaceLabel();
  const { cache, read } = useForecastCache();
  const forecast = useSettings(({ settings }) => usableForecast(cache, settings, now));
  const { request, failure: last } = useForecastFetch();
  const failure = useSettings(({ settings }) =>
    samePlace(last?.place, placeOf(settings)) ? last?.cause : undefined,
  );
  return {
    now,
    place,
    forecast,
    age: forecast && formatAge(forecast.fetchedAt, now),
    // The clock's time can be a minute behind the fetch's.
    old:
      failure !== undefined ||
      (forecast !== undefined && isStale(forecast, Math.max(now, forecast.fetchedAt))),
    loading: place !== undefined && !failure && (!read || request !== undefined),
    failure,
  };
}
