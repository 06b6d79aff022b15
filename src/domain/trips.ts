import { LIMITS } from '../api/generated/limits';
import { formatDistance, METERS_PER_MILE, METERS_PER_UNIT } from './distance';
import type { Trip, Units } from './records';
import type { Measurement } from './track';

export type TripCategory = Trip['category'];
export type TripStatus = 'verified' | 'manual' | 'needs_review';
export type TripDetails = Pick<
  Trip,
  'purpose' | 'category' | 'destinationCity' | 'destinationZip'
>;

export const TRIP_CATEGORIES = ['business', 'commute', 'personal'] as const;

/** Hundredths of a mile: the integer unit of every total and amount. */
export function toCentimiles(miles: number): number {
  return Math.round(miles * 100);
}

/** Rounds to a hundredth of a mile. */
export function convertToMiles(meters: number): number {
  return toCentimiles(meters / METERS_PER_MILE) / 100;
}

export function convertFromMiles(miles: number, units: Units): number {
  return (miles * METERS_PER_MILE) / METERS_PER_UNIT[units];
}

export function formatMiles(miles: number, units: Units): string {
  return formatDistance(miles * METERS_PER_MILE, units);
}

export function getTripStatus(
  trip: Pick<Trip, 'manual' | 'measuredMiles' | 'reviewReasons'>,
): TripStatus {
  if (trip.manual) {
    return 'manual';
  }
  return trip.measuredMiles !== null && trip.reviewReasons.length === 0
    ? 'verified'
    : 'needs_review';
}

export type TripDistance = Pick<
  Trip,
  'miles' | 'measuredMiles' | 'manual' | 'reason' | 'reviewReasons'
>;

export function buildMeasuredDistance({
  distanceMeters,
  reviewReasons,
}: Measurement): TripDistance {
  const miles = Math.min(
    convertToMiles(distanceMeters),
    LIMITS.Trip.miles.maximum,
  );
  const hasNoFix = miles === 0 && reviewReasons.length > 0;
  return {
    miles,
    measuredMiles: hasNoFix ? null : miles,
    manual: false,
    reason: null,
    reviewReasons,
  };
}

/** Keeps `measuredMiles`. A reason settles a trip that needs review, also at the same distance. */
export function editDistance<Distance extends TripDistance>(
  distance: Distance,
  miles: number,
  reason: string,
): Distance {
  const isSettled = reason !== '' && distance.reviewReasons.length > 0;
  const manual =
    reason !== '' && (miles !== distance.measuredMiles || isSettled);
  return { ...distance, miles, manual, reason: reason || null };
}

/** Whether saving `miles` needs a reason: it is neither what GPS measured nor left untouched. */
export function isReasonRequired(
  distance: TripDistance | null,
  miles: number,
): boolean {
  return (
    !distance ||
    (miles !== distance.measuredMiles &&
      (distance.manual || miles !== distance.miles))
  );
}
