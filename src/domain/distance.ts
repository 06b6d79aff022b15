import type { Units } from './records';

export const METERS_PER_MILE = 1609.34;
export const METERS_PER_UNIT: Record<Units, number> = {
  mi: METERS_PER_MILE,
  km: 1000,
};

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinate {
  lat: number;
  lng: number;
}

export function computeHaversineMeters(
  from: Coordinate,
  to: Coordinate,
): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 *
    EARTH_RADIUS_METERS *
    Math.asin(Math.min(1, Math.sqrt(latSine ** 2 + cosines * lngSine ** 2)))
  );
}

const DISTANCE_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** "5,538.6" */
export function formatDistanceValue(meters: number, units: Units): string {
  return DISTANCE_FORMAT.format(meters / METERS_PER_UNIT[units]);
}

/** "5.8 mi" */
export function formatDistance(meters: number, units: Units): string {
  return `${formatDistanceValue(meters, units)} ${units}`;
}
