import type { ReactElement } from 'react';
import { Contained, Task } from '@/components/common/Contained';
import { DiaryKeeper } from '@/components/recovery/DiaryKeeper';
import { UsageReporter } from '@/components/usage/UsageReporter';
import { WeatherWatcher } from '@/components/weather/WeatherWatcher';
import { repository } from '@/data/diary/deviceRepository';
import { clearTemporaryFiles } from '@/services/device/files';
import { onForeground } from '@/services/device/foreground';
import { logged } from '@/services/failureLog';
import { keepOffline } from '@/services/install/offline';
import { installShortcuts } from '@/services/logging/shortcuts';
import { checkEntitlement } from '@/stores/access/entitlement';
import { watchFirstLaunch } from '@/stores/access/trial';
import { usageNameOf } from './navigation/screens';

// Whatever these two leave over is tried again at the next launch.
const tidyStorage = (): void => void repository.tidy().catch(logged('tidying storage'));
const tidyFiles = (): void => clearTemporaryFiles();

function followEntitlement(): () => void {
  void checkEntitlement();
  return onForeground(() => void checkEntitlement());
}

/** Background work. It is mounted once the diary is open and Home is drawn, so none of it delays logging. */
export function Upkeep(): ReactElement {
  return (
    <Contained quiet during="working in the background">
      <DiaryKeeper />
      <WeatherWatcher />
      <UsageReporter nameOf={usageNameOf} />
      <Task run={keepOffline} />
      <Task run={installShortcuts} />
      <Task run={tidyStorage} />
      <Task run={tidyFiles} />
      <Task run={followEntitlement} />
      <Task run={watchFirstLaunch} />
    </Contained>
  );
}
