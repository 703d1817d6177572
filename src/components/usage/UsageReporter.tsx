import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import type { StackRoutes, TabRoutes } from '@/constants/routes';
import { useSetting } from '@/hooks/useSetting';
import { useSheet } from '@/stores/logging/sheets';
import { countLogging, countScreen, forgetInstallId, type UsageScreen } from '@/stores/usage';

/** A route's own name and parameters never leave the device. */
const SCREEN_NAMES: Record<keyof StackRoutes | keyof TabRoutes, UsageScreen> = {
  Tabs: 'home',
  Home: 'home',
  LogDizzy: 'log',
  LogHeadache: 'log',
  Spell: 'log',
  Episode: 'log',
  NewEpisode: 'log',
  DailyLog: 'log',
  History: 'history',
  Day: 'history',
  Pressure: 'pressure',
  Insights: 'insights',
  Reports: 'reports',
  Visit: 'visit',
  LookBack: 'lookBack',
  Settings: 'settings',
  Medications: 'settings',
  Place: 'settings',
  About: 'settings',
  Paywall: 'paywall',
};

/** Counts the screens that are opened and the entries that are logged, for a user who has agreed. */
export function UsageReporter(): null {
  const navigation = use(NavigationContainerRefContext);
  const agreed = useSetting('usageOptIn');

  // This also covers an erased diary, and a keychain that has outlived a reinstall.
  useEffect(() => {
    if (!agreed) forgetInstallId();
  }, [agreed]);

  useEffect(countLogging, []);
  useEffect(() => {
    const report = (): void => {
      const route = navigation?.getCurrentRoute()?.name as keyof typeof SCREEN_NAMES | undefined;
      countScreen(useSheet.getState().sheet ? 'log' : SCREEN_NAMES[route ?? 'Home']);
    };
    report();
    const stops = [navigation?.addListener('state', report), useSheet.subscribe(report)];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation]);
  return null;
}
