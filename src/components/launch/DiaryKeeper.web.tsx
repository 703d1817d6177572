import { useEffect } from 'react';
import { useSetting } from '@/hooks/useSetting';

/** Asks the browser not to clear the diary when it runs short of room. Some browsers prompt, so it waits for set-up. */
export function DiaryKeeper(): null {
  const setUp = useSetting('firstLaunchAt') !== undefined;
  useEffect(() => {
    if (setUp) navigator.storage.persist().catch(() => undefined);
  }, [setUp]);
  return null;
}
