/**
 * Returns a function that runs `task` one at a time. Calls during a run share one further run,
 * so each caller's promise settles after a run that started after its call.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return () => {
    if (!queuedRun) {
      queuedRun = latestRun.then(() => {
        queuedRun = null;
        return task();
      });
      latestRun = queuedRun.catch(() => undefined);
    }
    return queuedRun;
  };
}
