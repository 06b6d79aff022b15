import type {
  BackgroundFetchService,
  BackgroundTask,
} from '../../src/services/backgroundFetch';
import type { FakeEnvironment } from './environment';

/** Like the system, it never runs a task on its own schedule, in the foreground, or offline. */
export function createFakeBackgroundFetchService({
  appStatus,
  isAirplaneMode,
}: FakeEnvironment) {
  let subscriber: BackgroundTask | null = null;
  let headlessTask: BackgroundTask | null = null;
  const service: BackgroundFetchService = {
    subscribe(task) {
      subscriber = task;
      return () => {
        if (subscriber === task) {
          subscriber = null;
        }
      };
    },
    registerHeadlessTask(task) {
      headlessTask = task;
    },
  };
  return {
    ...service,
    async runTask() {
      if (appStatus.get() === 'background' && !isAirplaneMode.get()) {
        await subscriber?.();
      }
    },
    async runHeadlessTask() {
      if (!isAirplaneMode.get()) {
        await headlessTask?.();
      }
    },
  };
}
