import type { TrackPoint } from '../domain/track';

/** iOS does not report "approximate": there it shows in the accuracy of the fixes. */
export type LocationAccess = 'precise' | 'approximate' | 'denied';

export interface LocationListener {
  onFix(point: TrackPoint): void;
  /** "unavailable" can be transient: a later fix ends it. */
  onError(kind: 'denied' | 'unavailable'): void;
}

export interface LocationService {
  /** Shows the system prompt when the user can still be asked. */
  requestAccess(): Promise<LocationAccess>;
  /** Never prompts: "denied" until the user has agreed. */
  getAccess(): Promise<LocationAccess>;
  /**
   * Starts the only watch, which continues in the background. Call it in the foreground, with
   * precise access. Fixes arrive about once a second while there is a signal.
   */
  startWatch(listener: LocationListener): Promise<void>;
  stopWatch(): void;
  /** Null when no fix arrives in time. On iOS, a call during a watch ends that watch. */
  getCurrentFix(options: { isPrecise: boolean }): Promise<TrackPoint | null>;
}
