import { useEffect, type ReactElement } from 'react';
import { DiaryKeeper } from '@/components/launch/DiaryKeeper';
import { UsageReporter } from '@/components/launch/UsageReporter';
import { WeatherWatcher } from '@/components/pressure/WeatherWatcher';
import { repository } from '@/data/deviceRepository';
import { clearTemporaryFiles } from '@/services/files';
import { onForeground } from '@/services/foreground';
import { installShortcuts } from '@/services/shortcuts';
import { checkEntitlement } from '@/stores/entitlement';

/** Background work. It is mounted once the diary is open and Home is drawn, so none of it delays logging. */
export function Upkeep(): ReactElement {
  useEffect(installShortcuts, []);
  useEffect(() => {
    // Whatever is left over is tried again at the next launch.
    void Promise.allSettled([repository.tidy(), Promise.resolve().then(() => clearTemporaryFiles())]);
  }, []);
  useEffect(() => {
    void checkEntitlement();
    return onForeground(() => void checkEntitlement());
  }, []);
  return (
    <>
      <DiaryKeeper />
      <WeatherWatcher />
      <UsageReporter />
    </>
  );
}
