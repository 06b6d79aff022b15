import type { Unsubscribe } from '../utils/emitter';

/** Must not reject. The system suspends the app again when it resolves, or after about 30 s. */
export type BackgroundTask = () => Promise<void>;

/** The system decides when a task runs: at best every 15 minutes, and only with a network. */
export interface BackgroundFetchService {
  /** Runs `task` while the app is suspended. There is one subscriber at a time. */
  subscribe(task: BackgroundTask): Unsubscribe;
  /** Android runs `task`, with no UI, after the app was closed. iOS never does. */
  registerHeadlessTask(task: BackgroundTask): void;
}
