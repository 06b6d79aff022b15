import {
  addTrackPoint,
  createOdometer,
  measureTrack,
  type Measurement,
  type TrackPoint,
} from '../../src/domain/track';

/** Measures a recording as the app would, with the phase running from its first point to its last. */
export function evaluateTrack(points: TrackPoint[]): Measurement {
  const odometer = createOdometer(points[0]?.timeMs ?? 0);
  return measureTrack(
    points.reduce(addTrackPoint, odometer),
    points.at(-1)?.timeMs ?? 0,
  );
}
