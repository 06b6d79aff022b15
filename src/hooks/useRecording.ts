import { useSyncExternalStore } from 'react';
import type { Recording } from '../actions/tracking/tracker';
import { useSession } from './useSession';

/** Re-renders the caller only when the selected value changes, not at every GPS fix. */
export function useRecording<Value>(
  select: (recording: Recording | null) => Value,
): Value {
  const { tracker } = useSession();
  return useSyncExternalStore(tracker.subscribe, () =>
    select(tracker.getRecording()),
  );
}
