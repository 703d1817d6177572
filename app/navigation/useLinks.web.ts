import { getStateFromPath, type InitialState } from '@react-navigation/native';
import { useState } from 'react';
import { usePainted } from '@/hooks/usePainted';
import { logFailure } from '@/services/failureLog';
import { runningSpell } from '@/stores/diary/diary';
import { LINK_PATHS } from './linkPaths';
import type { Links } from './useLinks';

/** Undefined opens Home. */
function stateOfAddress(): InitialState | undefined {
  const { pathname, search } = location;
  try {
    return pathname === '/' ? undefined : getStateFromPath(pathname + search, LINK_PATHS.config);
  } catch (error) {
    logFailure('following a link', error);
    return undefined;
  }
}

/**
 * Writing the address is costly for a browser, so that starts after the first paint. A timer that is resumed cannot
 * wait, because the browser's Back needs an entry for Home under it.
 */
export function useLinks(): Links {
  const [initialState] = useState(stateOfAddress);
  const [resuming] = useState(() => runningSpell() !== undefined);
  return { initialState, linking: { ...LINK_PATHS, enabled: usePainted(true, resuming) } };
}
