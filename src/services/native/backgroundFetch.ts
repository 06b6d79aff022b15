import BackgroundFetch from 'react-native-background-fetch';
import type {
  BackgroundFetchService,
  BackgroundTask,
} from '../backgroundFetch';

const MIN_INTERVAL_MINUTES = 15;

/** An unfinished task counts against the app, and the system then runs it less often. */
async function runTask(taskId: string, task: BackgroundTask | null) {
  try {
    await task?.();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export function createNativeBackgroundFetchService(): BackgroundFetchService {
  let subscriber: BackgroundTask | null = null;
  return {
    subscribe(task) {
      subscriber = task;
      BackgroundFetch.configure(
        {
          minimumFetchInterval: MIN_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        taskId => runTask(taskId, subscriber),
        taskId => BackgroundFetch.finish(taskId),
      ).catch(() => {
        // iOS rejects when Background App Refresh is off. Sync still runs in the foreground.
      });
      return () => {
        if (subscriber === task) {
          subscriber = null;
        }
      };
    },
    registerHeadlessTask(task) {
      BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
        runTask(taskId, timeout ? null : task),
      );
    },
  };
}
