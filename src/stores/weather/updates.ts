import { create } from 'zustand';
import { findEvenings } from '@/domain/weather/evenings';
import { isStale, replaces, usableForecast, type FetchFailure } from '@/domain/weather/forecast';
import { placeOf, samePlace, type Coordinates } from '@/domain/weather/place';
import { logFailure } from '@/services/failureLog';
import { fetchFailureOf, fetchForecast } from '@/services/weather/forecasts';
import { checkEntitlement } from '@/stores/access/entitlement';
import { readDeviceAgain, useClock } from '@/stores/clock';
import { openDiary, useDiary } from '@/stores/diary/diary';
import { currentSettings } from '@/stores/diary/settings';
import { cacheForecast, forecastAt, readForecastCache, useForecastCache } from './forecast';
import { rebuildNotifications } from './notifications';
import { cachedWeatherDays, keepFinishedDays } from './weatherDays';

interface FetchState {
  /** The request that is under way. */
  request?: { place: Coordinates; done: Promise<void> };
  /** Why the last request for the place brought no forecast. It stands while the next is under way. */
  failure?: { place: Coordinates; cause: FetchFailure };
}

export const useForecastFetch = create<FetchState>(() => ({}));

/** Resolves to nothing if the reply was kept. The place may have been changed, or erased, while it was awaited. */
async function fetchAndCache(place: Coordinates): Promise<FetchFailure | void> {
  const kept = await keepFinishedDays();
  const reply = await fetchForecast(place);
  const fetchedAt = Date.now();
  const earlier = forecastAt(fetchedAt);
  const earlierEvenings =
    earlier?.sample === reply.sample ? findEvenings(earlier, useClock.getState().zone) : [];
  const earlierDays = cachedWeatherDays().filter(({ date }) => !kept.some((day) => day.date === date));
  const forecast = usableForecast(
    { ...place, ...reply, fetchedAt, earlierEvenings, earlierDays },
    currentSettings(),
    fetchedAt,
  );
  if (!forecast || !replaces(forecast, earlier, fetchedAt)) return 'failed';
  await cacheForecast(forecast);
  // Around midnight, the reply covers all of yesterday.
  await keepFinishedDays();
}

/** Fetches the place's forecast. Any failure leaves the cache as it was. With no place, nothing is asked or kept. */
export async function refreshForecast(): Promise<void> {
  await readForecastCache();
  const place = placeOf(currentSettings());
  if (!place) return useForecastCache.getState().cache && cacheForecast(undefined);
  const { request } = useForecastFetch.getState();
  if (request && samePlace(request.place, place)) return request.done;
  const done: Promise<void> = fetchAndCache(place)
    .catch((error: unknown) => {
      logFailure('fetching the forecast', error);
      return fetchFailureOf(error);
    })
    .then((cause) =>
      useForecastFetch.setState((state) =>
        state.request?.done === done
          ? { request: undefined, failure: cause ? { place, cause } : undefined }
          : state,
      ),
    );
  useForecastFetch.setState({ request: { place, done } });
  return done;
}

export async function refreshStaleForecast(): Promise<void> {
  const forecast = forecastAt(Date.now());
  if (!forecast || isStale(forecast, Date.now())) await refreshForecast();
}

/** The background task's work. The app may or may not be running. */
export async function updateInBackground(): Promise<void> {
  readDeviceAgain();
  if (useDiary.getState().status !== 'open') await openDiary();
  if (useDiary.getState().status !== 'open') throw new Error('The diary could not be opened.');
  await checkEntitlement();
  await refreshForecast();
  await rebuildNotifications();
}
