import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundRefreshService } from '@/services';

const TASK_NAME = 'background-refresh';
const MIN_INTERVAL_MINUTES = 30;

/** Call it while the entry module is evaluated: a headless launch looks the task up right after. */
export function createBackgroundRefreshService(): BackgroundRefreshService {
  let handleRefresh: (() => Promise<boolean>) | undefined;

  defineTask(TASK_NAME, async () =>
    (await handleRefresh?.()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );

  return {
    setRefreshHandler(handler) {
      handleRefresh = handler;
    },
    async enableRefresh() {
      if ((await getStatusAsync()) === BackgroundTaskStatus.Available)
        await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    },
    disableRefresh: () => unregisterTaskAsync(TASK_NAME),
  };
}
