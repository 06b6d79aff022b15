import { computeHaversineMeters, type Coordinate } from './distance';
import type { Trip } from './records';

export const MAX_ACCURACY_METERS = 50;
const MAX_SPEED_MPS = 200 / 3.6;
const MIN_DEADBAND_METERS = 10;
const FRESH_ANCHOR_MS = 5000;
const MIN_GAP_MS = 30_000;
const MIN_GAP_METERS = 50;
const MAX_FIRST_FIX_DELAY_MS = 5 * 60_000;
const MIN_DRIVING_SPEED_MPS = 5;
/** iOS has no precision flag; with Precise Location off, it reports kilometers. */
const MIN_APPROXIMATE_ACCURACY_METERS = 1000;

export type ReviewReason = Trip['reviewReasons'][number];

export interface TrackPoint extends Coordinate {
  accuracyM: number;
  timeMs: number;
  isMocked: boolean;
}

/** The running result of a track. `addTrackPoint` updates it in constant time. */
export interface Odometer {
  startTimeMs: number;
  distanceMeters: number;
  /** The last point that passed every filter. */
  lastPoint: TrackPoint | null;
  /** The last point that added distance. */
  anchor: TrackPoint | null;
  /** Whether the car was at driving speed at `lastPoint`. Jitter within the deadband is not. */
  isDriving: boolean;
  hasSpeedFailure: boolean;
  /** The total time that re-anchoring left unmeasured. */
  skippedMs: number;
  hasGap: boolean;
  hasMockedPoint: boolean;
  /** Whether the latest fix was approximate. */
  isApproximate: boolean;
  /** Whether updates have stopped, as by an app kill, since `lastPoint`. */
  isInterrupted: boolean;
}

export interface Measurement {
  distanceMeters: number;
  /** Empty when the distance is GPS-verified. */
  reviewReasons: ReviewReason[];
}

export function createOdometer(startTimeMs: number): Odometer {
  return {
    startTimeMs,
    distanceMeters: 0,
    lastPoint: null,
    anchor: null,
    isDriving: false,
    hasSpeedFailure: false,
    skippedMs: 0,
    hasGap: false,
    hasMockedPoint: false,
    isApproximate: false,
    isInterrupted: false,
  };
}

/** Uses the worse accuracy twice: the sum of both lets jitter pass after a precise anchor. */
function computeDeadbandMeters(anchor: TrackPoint, point: TrackPoint): number {
  const factor = point.timeMs - anchor.timeMs > FRESH_ANCHOR_MS ? 2 : 1;
  return Math.max(
    MIN_DEADBAND_METERS,
    factor * 2 * Math.max(anchor.accuracyM, point.accuracyM),
  );
}

function addAccuratePoint(odometer: Odometer, point: TrackPoint): Odometer {
  const { lastPoint, anchor, startTimeMs } = odometer;
  const accepted = {
    ...odometer,
    lastPoint: point,
    hasSpeedFailure: false,
    isInterrupted: false,
  };
  if (!lastPoint || !anchor) {
    const hasGap = point.timeMs - startTimeMs >= MAX_FIRST_FIX_DELAY_MS;
    return { ...accepted, anchor: point, hasGap };
  }

  const stepMs = point.timeMs - lastPoint.timeMs;
  const stepMeters = computeHaversineMeters(lastPoint, point);
  if (stepMeters / (stepMs / 1000) > MAX_SPEED_MPS) {
    // After two failures in a row, `lastPoint` is the likelier outlier.
    return odometer.hasSpeedFailure
      ? { ...accepted, anchor: point, skippedMs: odometer.skippedMs + stepMs }
      : { ...odometer, hasSpeedFailure: true };
  }

  const isMovingGap =
    stepMs >= MIN_GAP_MS &&
    stepMeters >
      Math.max(MIN_GAP_METERS, computeDeadbandMeters(lastPoint, point));
  const hasGap = odometer.hasGap || isMovingGap;
  const anchorMeters = computeHaversineMeters(anchor, point);
  const anchorMs = point.timeMs - anchor.timeMs;
  const isFast = anchorMeters / (anchorMs / 1000) >= MIN_DRIVING_SPEED_MPS;
  if (anchorMeters < computeDeadbandMeters(anchor, point)) {
    return { ...accepted, hasGap, isDriving: odometer.isDriving && isFast };
  }

  const isDrivingAtLateFirstFix =
    isFast &&
    odometer.distanceMeters === 0 &&
    anchor.timeMs - startTimeMs >= MIN_GAP_MS;
  return {
    ...accepted,
    anchor: point,
    isDriving: isFast,
    hasGap: hasGap || isDrivingAtLateFirstFix,
    distanceMeters: odometer.distanceMeters + anchorMeters,
  };
}

export function addTrackPoint(odometer: Odometer, point: TrackPoint): Odometer {
  const isStale = odometer.lastPoint
    ? point.timeMs <= odometer.lastPoint.timeMs
    : point.timeMs < odometer.startTimeMs;
  // iOS marks an invalid fix with a negative accuracy.
  if (isStale || point.accuracyM < 0) {
    return odometer;
  }
  const flagged = {
    ...odometer,
    hasMockedPoint: odometer.hasMockedPoint || point.isMocked,
    isApproximate: point.accuracyM >= MIN_APPROXIMATE_ACCURACY_METERS,
  };
  return point.accuracyM <= MAX_ACCURACY_METERS
    ? addAccuratePoint(flagged, point)
    : flagged;
}

/** The result of a track that ends at `endTimeMs`. */
export function measureTrack(
  odometer: Odometer,
  endTimeMs: number,
): Measurement {
  const { lastPoint, distanceMeters, isApproximate } = odometer;
  const reviewReasons: ReviewReason[] = [];
  if (odometer.hasMockedPoint) {
    reviewReasons.push('mocked');
  }
  if (!lastPoint) {
    reviewReasons.push(isApproximate ? 'approximate' : 'no_location');
    return { distanceMeters, reviewReasons };
  }
  // Fixes also stop in a garage or indoors, so silence alone is not a gap.
  const isSilent = endTimeMs - lastPoint.timeMs >= MIN_GAP_MS;
  const isEndMissing =
    isSilent && (odometer.isInterrupted || odometer.isDriving);
  if (odometer.hasGap || isEndMissing || odometer.skippedMs >= MIN_GAP_MS) {
    reviewReasons.push('gap');
  }
  if (isSilent && isApproximate) {
    reviewReasons.push('approximate');
  }
  return { distanceMeters, reviewReasons };
}
