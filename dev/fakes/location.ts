import {
  computeHaversineMeters,
  type Coordinate,
} from '../../src/domain/distance';
import type { TrackPoint } from '../../src/domain/track';
import type {
  LocationAccess,
  LocationListener,
  LocationService,
} from '../../src/services/location';
import { createStoredValue, type FakeEnvironment } from './environment';

const PATTERSON_PARK: Coordinate = { lat: 39.2895, lng: -76.5785 };
const METERS_PER_DEGREE = computeHaversineMeters(
  { lat: 0, lng: 0 },
  { lat: 1, lng: 0 },
);
const FIX_INTERVAL_MS = 4000;
const CRUISING_STEP_METERS = 55;
const PARKING_STEP_METERS = 12;
const APPROXIMATE_ACCURACY_METERS = 3000;

export function createFakeLocationService(environment: FakeEnvironment) {
  const { disk, clock, appStatus } = environment;
  const access = createStoredValue<LocationAccess>(
    disk,
    'locationAccess',
    'precise',
  );
  const position = createStoredValue(disk, 'position', PATTERSON_PARK);
  const hasSignal = createStoredValue(disk, 'hasGpsSignal', true);
  const isMocked = createStoredValue(disk, 'isLocationMocked', false);
  let listener: LocationListener | null = null;

  access.subscribe(value => value === 'denied' && listener?.onError('denied'));

  function readFix(): TrackPoint | null {
    return access.get() === 'denied' || !hasSignal.get()
      ? null
      : {
          ...position.get(),
          accuracyM:
            access.get() === 'precise' ? 5 : APPROXIMATE_ACCURACY_METERS,
          timeMs: clock.getTime(),
          isMocked: isMocked.get(),
        };
  }

  function emitFix(point: TrackPoint | null = readFix()) {
    if (point) {
      listener?.onFix(point);
    }
  }

  function moveNorth(meters: number) {
    const { lat, lng } = position.get();
    environment.advanceClock(FIX_INTERVAL_MS);
    position.set({ lat: lat + meters / METERS_PER_DEGREE, lng });
    emitFix();
  }

  const service: LocationService = {
    requestAccess: async () => access.get(),
    getAccess: async () => access.get(),
    async startWatch(nextListener) {
      if (appStatus.get() === 'background' || access.get() !== 'precise') {
        throw new Error('a watch needs the foreground and precise access');
      }
      listener = nextListener;
      emitFix();
    },
    stopWatch() {
      listener = null;
    },
    async getCurrentFix() {
      listener = null;
      return readFix();
    },
  };

  return {
    ...service,
    access,
    position,
    hasSignal,
    isMocked,
    isWatching: () => listener !== null,
    emitFix,
    /** Drives north at about 50 km/h and advances the clock. The car then parks, unless told not to. */
    simulateDrive(meters: number, { isParking = true } = {}) {
      const cruisingMeters = meters - (isParking ? PARKING_STEP_METERS : 0);
      const stepCount = Math.ceil(cruisingMeters / CRUISING_STEP_METERS);
      for (let index = 0; index < stepCount; index += 1) {
        moveNorth(cruisingMeters / stepCount);
      }
      if (isParking) {
        moveNorth(PARKING_STEP_METERS);
      }
    },
  };
}
