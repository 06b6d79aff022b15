import { createContext, useContext, useEffect } from 'react';

const ACTIVITY_INTERVAL_MS = 10_000;

/** Restarts the app lock's inactivity timeout. */
export const RecordActivityContext = createContext<() => void>(() => {});

/** Keeps the app unlocked in the foreground while `isActive`, for use without touches. */
export function useAppLockSuspension(isActive: boolean): void {
  const recordActivity = useContext(RecordActivityContext);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const interval = setInterval(recordActivity, ACTIVITY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive, recordActivity]);
}
