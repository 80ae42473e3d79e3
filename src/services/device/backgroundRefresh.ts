import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh';

/** Has the system run `refresh` now and then while the app is closed. Must be called as the bundle loads. */
export function refreshInBackground(everyMinutes: number, refresh: () => Promise<void>): void {
  defineTask(TASK, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // The user may have turned background work off; the app then refreshes only while it is open.
  registerTaskAsync(TASK, { minimumInterval: everyMinutes }).catch(() => {});
}
