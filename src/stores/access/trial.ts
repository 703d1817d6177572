import { isFirstLaunchWrong } from '@/domain/access/access';
import { now, useClock } from '@/stores/clock';
import { changeSettings, currentSettings, useSettings } from '@/stores/diary/settings';

function mendFirstLaunch(): void {
  const { firstLaunchAt } = currentSettings();
  if (firstLaunchAt && isFirstLaunchWrong(firstLaunchAt, now()))
    void changeSettings({ firstLaunchAt: now() });
}

/** Starts the trial again if it began under a wrong clock, as soon as the clock is right. */
export function watchFirstLaunch(): () => void {
  mendFirstLaunch();
  const stops = [useClock.subscribe(mendFirstLaunch), useSettings.subscribe(mendFirstLaunch)];
  return () => stops.forEach((stop) => stop());
}
