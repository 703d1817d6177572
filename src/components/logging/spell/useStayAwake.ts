import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { onForeground } from '@/services/device/foreground';
import { logged } from '@/services/failureLog';

const TAG = 'spell';

/** Keeps the screen on. A browser may refuse, and lets go whenever the page is hidden. */
export function useStayAwake(): void {
  useEffect(() => {
    const hold = (): void => void activateKeepAwakeAsync(TAG).catch(logged('keeping the screen on'));
    hold();
    const stopListening = onForeground(hold);
    return () => {
      stopListening();
      deactivateKeepAwake(TAG).catch(logged('letting the screen sleep'));
    };
  }, []);
}
