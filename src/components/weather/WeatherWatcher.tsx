import { useEffect } from 'react';
import { accessEnd } from '@/domain/access/access';
import { isDateKey } from '@/domain/time/dates';
import { HOUR_MS, instantOf } from '@/domain/time/timestamps';
import { placeOf } from '@/domain/weather/place';
import { useRecentRecords } from '@/hooks/useRecords';
import { useStack } from '@/hooks/useScreen';
import { onForeground } from '@/services/device/foreground';
import { wantBackgroundTask } from '@/services/weather/backgroundTask';
import { onReconnect } from '@/services/weather/connection';
import { notifier } from '@/services/weather/notifier';
import { useClock } from '@/stores/clock';
import { useSettings } from '@/stores/diary/settings';
import { forecastAt, useForecastCache } from '@/stores/weather/forecast';
import { rebuildNotifications, useNotifications } from '@/stores/weather/notifications';
import { refreshForecast, refreshStaleForecast } from '@/stores/weather/updates';

function useFreshForecast(place: string | undefined, hour: number): void {
  useEffect(() => void refreshForecast(), [place]);
  useEffect(() => onForeground(() => void refreshStaleForecast()), []);
  useEffect(() => onReconnect(() => void refreshForecast()), []);
  useEffect(() => {
    // Each new sample would move its drop ten hours on, and its alert would never come.
    if (!forecastAt(Date.now())?.sample) void refreshStaleForecast();
  }, [hour]);
}

/** Planning is too much work for every tap, so it follows only what can change the plan. */
function useCurrentNotifications(place: string | undefined, hour: number): void {
  const cache = useForecastCache((state) => state.cache);
  const choices = useSettings(({ settings }) =>
    [
      settings.alertsOn,
      settings.eveningAlertsOn,
      settings.reminderTime,
      accessEnd('alerts', settings),
    ].join(),
  );
  const today = useClock((clock) => clock.today);
  const logged = useRecentRecords()
    .records.dailyLogs.map(({ date }) => date)
    .filter((date) => date >= today)
    .join();
  const next = useNotifications(
    ({ plan }) => plan?.find(({ kind }) => kind !== 'reminder')?.time ?? Infinity,
  );
  const alertIsDue = useClock((clock) => instantOf(clock.now) >= next);
  useEffect(() => void rebuildNotifications(), [place, hour, cache, choices, logged, alertIsDue]);
  useEffect(() => onForeground(() => void rebuildNotifications()), []);
}

function useNotificationPresses(): void {
  const navigation = useStack();
  useEffect(
    () =>
      notifier.onPress((date) => {
        if (typeof date === 'string' && isDateKey(date)) navigation.navigate('DailyLog', { date });
        else navigation.navigate('Tabs', { screen: 'Pressure' }, { pop: true });
      }),
    [navigation],
  );
}

/** Keeps the forecast and the notifications in step with the settings, which a restore or an erase can change. */
export function WeatherWatcher(): null {
  const place = useSettings(({ settings }) => JSON.stringify(placeOf(settings)) as string | undefined);
  const hour = useClock((clock) => Math.floor(instantOf(clock.now) / HOUR_MS));
  const hasWork = useSettings(({ settings }) => Boolean(placeOf(settings) ?? settings.reminderTime));
  useFreshForecast(place, hour);
  useCurrentNotifications(place, hour);
  useNotificationPresses();
  useEffect(() => wantBackgroundTask(hasWork), [hasWork]);
  return null;
}
