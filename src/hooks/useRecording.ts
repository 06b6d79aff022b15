import { useSyncExternalStore } from 'react';
import type { Recording } from '../actions/tracking/tracker';
import type { Track } from '../database/trackRepository';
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

/** The drive without a visit that is being tracked, if any. */
export function useRunningDrive(): Track | null {
  return useRecording(recording =>
    recording && !recording.track.isVisit ? recording.track : null,
  );
}
