import type { ReactElement } from 'react';
import { Contained, Task } from '@/components/common/Contained';
import { DiaryKeeper } from '@/components/launch/DiaryKeeper';
import { UsageReporter } from '@/components/launch/UsageReporter';
import { WeatherWatcher } from '@/components/pressure/WeatherWatcher';
import { repository } from '@/data/deviceRepository';
import { logged } from '@/services/failureLog';
import { clearTemporaryFiles } from '@/services/files';
import { onForeground } from '@/services/foreground';
import { installShortcuts } from '@/services/shortcuts';
import { checkEntitlement } from '@/stores/entitlement';
import { watchFirstLaunch } from '@/stores/trial';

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
      <UsageReporter />
      <Task run={installShortcuts} />
      <Task run={tidyStorage} />
      <Task run={tidyFiles} />
      <Task run={followEntitlement} />
      <Task run={watchFirstLaunch} />
    </Contained>
  );
}
