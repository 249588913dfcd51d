import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'stale-rate-check';
/** Half the alert's 24-hour spacing, so that a run slightly too early does not cost a whole day. */
const MIN_INTERVAL_MINUTES = 12 * 60;

/** Must be called at module scope: the system starts the task without mounting any component. */
export function registerAlertTask(checkAlert: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    checkAlert().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system refuses background work, the check still runs on app open.
  void Promise.allSettled([
    registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  ]);
}
