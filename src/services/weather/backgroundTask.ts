import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logFailure, logged } from '@/services/failureLog';

const NAME = 'forecast';
const INTERVAL_MINUTES = 180;

export const defineBackgroundTask = (work: () => Promise<void>): void =>
  defineTask(NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      (error: unknown) => {
        logFailure('running the background task', error);
        return BackgroundTaskResult.Failed;
      },
    ),
  );

/** Best effort: the system decides when the task runs, and may refuse it. */
export function wantBackgroundTask(wanted: boolean): void {
  const change = wanted
    ? registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES })
    : unregisterTaskAsync(NAME);
  change.catch(logged('setting up the background task'));
}
