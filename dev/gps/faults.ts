import type { TrackPoint } from '../../src/domain/track';

const METERS_PER_DEGREE = 111_195;
const JITTER_TIME_CONSTANT_SEC = 30;
/** Accuracy is the 68% radius, which is 1.51 standard deviations of each axis. */
const SIGMAS_PER_ACCURACY = 1.51;

export function offsetPoint(
  point: TrackPoint,
  northMeters: number,
  eastMeters = 0,
): TrackPoint {
  const lngScale = Math.cos((point.lat * Math.PI) / 180);
  return {
    ...point,
    lat: point.lat + northMeters / METERS_PER_DEGREE,
    lng: point.lng + eastMeters / (METERS_PER_DEGREE * lngScale),
  };
}

function createGaussianSource(seed: number): () => number {
  let state = seed * 7919;
  const drawUniform = () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
  return () =>
    Math.sqrt(-2 * Math.log(drawUniform())) *
    Math.cos(2 * Math.PI * drawUniform());
}

/** Appends ten minutes of 1 Hz Gauss-Markov noise around the last point. `seed` is positive. */
export function appendParkedJitter(
  points: TrackPoint[],
  accuracyM: number,
  seed: number,
): TrackPoint[] {
  const drawGaussian = createGaussianSource(seed);
  const lastPoint = points[points.length - 1];
  const decay = Math.exp(-1 / JITTER_TIME_CONSTANT_SEC);
  const sigma = (accuracyM / SIGMAS_PER_ACCURACY) * Math.sqrt(1 - decay ** 2);
  let north = 0;
  let east = 0;
  const parkedPoints = Array.from({ length: 600 }, (_, index) => {
    north = decay * north + sigma * drawGaussian();
    east = decay * east + sigma * drawGaussian();
    const timeMs = lastPoint.timeMs + (index + 1) * 1000;
    return { ...offsetPoint(lastPoint, north, east), accuracyM, timeMs };
  });
  return [...points, ...parkedPoints];
}

export function displaceFirstFix(points: TrackPoint[]): TrackPoint[] {
  return [offsetPoint(points[0], 2000), ...points.slice(1)];
}
