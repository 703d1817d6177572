import { useEffect, type ReactElement } from 'react';
import { UsageReporter } from '@/components/launch/UsageReporter';
import { WeatherWatcher } from '@/components/pressure/WeatherWatcher';
import { onForeground } from '@/services/foreground';
import { installShortcuts } from '@/services/shortcuts';
import { checkEntitlement } from '@/stores/entitlement';

/** Background work. It is mounted once the diary is open and Home is drawn, so none of it delays logging. */
export function Upkeep(): ReactElement {
  useEffect(installShortcuts, []);
  useEffect(() => {
    void checkEntitlement();
    return onForeground(() => void checkEntitlement());
  }, []);
  return (
    <>
      <WeatherWatcher />
      <UsageReporter />
    </>
  );
}
