import { useEffect } from 'react';
import { useSetting } from '@/hooks/useSetting';
import { logged } from '@/services/failureLog';

/** Asks the browser not to clear the diary when it runs short of room. Some browsers prompt, so it waits for set-up. */
export function DiaryKeeper(): null {
  const setUp = useSetting('firstLaunchAt') !== undefined;
  useEffect(() => {
    // Some browsers have no `storage`, and none has it on a page that is not secure.
    const storage: Partial<StorageManager> | undefined = navigator.storage;
    if (setUp) storage?.persist?.().catch(logged('asking the browser to keep the diary'));
  }, [setUp]);
  return null;
}
