import { useRef, useState } from 'react';
import { showToast } from '../components/Toast';
import { describeError } from '../utils/describeError';
import { reportUnexpectedError } from '../utils/reportUnexpectedError';
import { useServices } from './useServices';

function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
}

/** Wraps a tap handler: ignores calls while one is running, and shows a failure to the user. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  showError: (error: unknown) => void = showErrorToast,
): [run: (...args: Args) => Promise<void>, isRunning: boolean] {
  const { crashReporter, haptics } = useServices();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAndReport(args: Args): Promise<void> {
    try {
      await action(...args);
    } catch (error) {
      reportUnexpectedError({ crashReporter }, error);
      haptics.trigger('notificationError');
      showError(error);
    }
  }

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    // React Compiler skips a hook that has a `finally` clause.
    await runAndReport(args).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [runAction, isRunning];
}
