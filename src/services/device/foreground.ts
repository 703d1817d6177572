import { AppState } from 'react-native';

function onAppState(inFront: boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === inFront) listener();
  });
  return () => subscription.remove();
}

/** Calls back each time the app comes to the front. */
export const onForeground = (listener: () => void): (() => void) => onAppState(true, listener);

/** Calls back each time the app leaves the front, after which it may be ended without warning. */
export const onBackground = (listener: () => void): (() => void) => onAppState(false, listener);
