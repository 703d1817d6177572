import { logFailure } from '@/services/failureLog';

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** React Native's own handler ends the app on a fatal error, so the log gets this long to be stored. */
const LAST_WRITE_MS = 300;

/** Logs the errors and rejections that nothing else caught. */
export function logUncaught(): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    logFailure('running the app', error);
    setTimeout(() => handle(error, isFatal), LAST_WRITE_MS);
  });
  // There is room for one tracker, and in development React Native's shows the rejection on screen.
  if (__DEV__) return;
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => logFailure('working in the background', error),
  });
}
