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
import { closeSheet } from '@/stores/logging/sheets';
import { useForecastCache } from '@/stores/weather/forecast';
import { rebuildNotifications, useNotifications } from '@/stores/weather/notifications';
import { refreshForecast, refreshStaleForecast } from '@/stores/weather/updates';

function useFreshForecast(place: string | undefined, hour: number): void {
  // At the hour the last reply is some seconds short of an hour old, so its age is not asked.
  useEffect(() => void refreshForecast(), [place, hour]);
  useEffect(() => onForeground(() => void refreshStaleForecast()), []);
  useEffect(() => onReconnect(() => void refreshForecast()), []);
}

/** Planning is too much work for every tap, so it follows only what can change the plan. */
function useCurrentNotifications(place: string | undefined, hour: number): void {
  const cache = useForecastCache((state) => state.cache);
  const choices = useSettings(({ settings }) =>
    [
      settings.alertsOn,
      settings.eveningAlertsOn,
      settings.reminderTime,
      settings.pressureUnit,
      settings.temperatureUnit,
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
        closeSheet();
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
