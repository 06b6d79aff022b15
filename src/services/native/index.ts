import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type { DeviceServices } from '..';
import { createNativeBackgroundFetchService } from './backgroundFetch';
import { createNativeBillingService } from './billing';
import { createNativeBiometricsService } from './biometrics';
import { buildAppConfig } from './config';
import { createNativeConnectivityService } from './connectivity';
import { createNativeCrashReporter } from './crashReporter';
import { createNativeDocumentService } from './documents';
import { createNativeKeychainService } from './keychain';
import { createNativeLocationService } from './location';
import NativeMapView from './NativeMapView';
import { createNativeShareService } from './share';
import { createNativeSocketService } from './sockets';
import { createNativeSpeechService } from './speech';
import { createNativeSqliteService } from './sqlite';
import {
  nativeAppState,
  nativeClipboard,
  nativeHaptics,
  nativeLinks,
} from './system';

export function createNativeServices(apiUrl: string): DeviceServices {
  const config = buildAppConfig(apiUrl);
  return {
    config,
    // First, so that it reports a failure in building the others.
    crashReporter: createNativeCrashReporter(config.sentryDsn),
    appState: nativeAppState,
    backgroundFetch: createNativeBackgroundFetchService(),
    billing: createNativeBillingService({
      appState: nativeAppState,
      links: nativeLinks,
    }),
    biometrics: createNativeBiometricsService(),
    clipboard: nativeClipboard,
    clock: { getTime: () => Date.now() },
    connectivity: createNativeConnectivityService(),
    documents: createNativeDocumentService(),
    haptics: nativeHaptics,
    httpAdapter: axios.getAdapter('xhr'),
    keychain: createNativeKeychainService(),
    links: nativeLinks,
    location: createNativeLocationService(),
    MapView: NativeMapView,
    share: createNativeShareService(),
    sockets: createNativeSocketService(),
    speech: createNativeSpeechService(),
    sqlite: createNativeSqliteService(),
    storage: AsyncStorage,
  };
}
