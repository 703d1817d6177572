import { logFailure } from '@/services/failureLog';

/** Logs the errors and rejections that nothing else caught. */
export function logUncaught(): void {
  addEventListener('error', ({ error }) => logFailure('running the app', error));
  addEventListener('unhandledrejection', ({ reason }) => logFailure('working in the background', reason));
}
