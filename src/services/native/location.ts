import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {
  PermissionsAndroid,
  Platform,
  TurboModuleRegistry,
  type TurboModule,
} from 'react-native';
import { TEXT } from '../../constant/text';
import type { TrackPoint } from '../../domain/track';
import type { LocationAccess, LocationService } from '../location';

const PERMISSION_DENIED_CODE = 1;
const FIX_TIMEOUT_MS = 8000;
const FIX_MAX_AGE_MS = 60_000;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** android/app/src/main/java/com/curbnote/app/tracking/TrackingModule.kt */
interface TrackingModule extends TurboModule {
  start(channelName: string, title: string, text: string): Promise<void>;
  stop(): void;
}

function getTrackingModule(): TrackingModule {
  return TurboModuleRegistry.getEnforcing<TrackingModule>('CurbnoteTracking');
}

function toTrackPoint({
  coords,
  timestamp,
  mocked,
}: GeolocationResponse & { mocked?: boolean }): TrackPoint {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timeMs: timestamp,
    isMocked: mocked === true,
  };
}

function configureGeolocation(skipPermissionRequests: boolean): void {
  Geolocation.setRNConfiguration({
    skipPermissionRequests,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
  });
}

/**
 * Relies on the patch: the library answers every call, and with `skipPermissionRequests` it
 * reports the current status without a prompt.
 */
function readIosAccess(canPrompt: boolean): Promise<LocationAccess> {
  return new Promise(resolve => {
    configureGeolocation(!canPrompt);
    Geolocation.requestAuthorization(
      () => resolve('precise'),
      () => resolve('denied'),
    );
  });
}

async function getAndroidAccess(): Promise<LocationAccess> {
  const { PERMISSIONS } = PermissionsAndroid;
  if (await PermissionsAndroid.check(PERMISSIONS.ACCESS_FINE_LOCATION)) {
    return 'precise';
  }
  return (await PermissionsAndroid.check(PERMISSIONS.ACCESS_COARSE_LOCATION))
    ? 'approximate'
    : 'denied';
}

async function requestAndroidAccess(): Promise<LocationAccess> {
  const { PERMISSIONS } = PermissionsAndroid;
  await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return getAndroidAccess();
}

/** The service also runs when this is refused; its notification is then hidden. */
async function requestNotificationPermission(): Promise<void> {
  if (Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
    );
  }
}

export function createNativeLocationService(): LocationService {
  const isAndroid = Platform.OS === 'android';
  let watchId: number | null = null;
  let hasRequestedNotifications = false;

  async function startForegroundService(): Promise<void> {
    // Even a blocked request pauses the activity, and the tracker restarts a failed watch on
    // every resume, so a request at each start would loop.
    if (!hasRequestedNotifications) {
      hasRequestedNotifications = true;
      await requestNotificationPermission();
    }
    const { channelName, title, text } = TEXT.visit.trackingNotification;
    await getTrackingModule().start(channelName, title, text);
  }

  configureGeolocation(true);

  return {
    requestAccess: isAndroid ? requestAndroidAccess : () => readIosAccess(true),
    getAccess: isAndroid ? getAndroidAccess : () => readIosAccess(false),

    async startWatch({ onFix, onError }) {
      if (isAndroid) {
        await startForegroundService();
      }
      watchId = Geolocation.watchPosition(
        response => onFix(toTrackPoint(response)),
        ({ code }: GeolocationError) =>
          onError(code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable'),
        {
          enableHighAccuracy: true,
          // With a filter, a car that parks would look the same as a lost signal.
          distanceFilter: 0,
          maximumAge: 0,
        },
      );
    },

    stopWatch() {
      if (watchId !== null) {
        Geolocation.clearWatch(watchId);
        watchId = null;
        if (isAndroid) {
          getTrackingModule().stop();
        }
      }
    },

    getCurrentFix: ({ isPrecise }) =>
      new Promise(resolve => {
        // After a SecurityException, Android calls neither callback.
        const timeout = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
        const settle = (point: TrackPoint | null) => {
          clearTimeout(timeout);
          resolve(point);
        };
        Geolocation.getCurrentPosition(
          response => settle(toTrackPoint(response)),
          () => settle(null),
          {
            enableHighAccuracy: isPrecise,
            timeout: FIX_TIMEOUT_MS,
            maximumAge: isPrecise ? 0 : FIX_MAX_AGE_MS,
          },
        );
      }),
  };
}
