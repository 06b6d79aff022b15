import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { BackgroundFetchService } from './backgroundFetch';
import type { BillingService } from './billing';
import type { BiometricsService } from './biometrics';
import type { CrashReporter } from './crashReporter';
import type { DocumentService } from './documents';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type {
  AppConfig,
  AppStateService,
  ClipboardService,
  Clock,
  ConnectivityService,
  HapticsService,
  KeychainService,
  LinkService,
  ShareService,
  StorageService,
} from './platform';
import type { SocketService } from './sockets';
import type { SpeechService } from './speech';
import type { SqliteService } from './sqlite';

/** Everything that the app needs from the phone. The entry point builds it. */
export interface DeviceServices {
  config: AppConfig;
  appState: AppStateService;
  backgroundFetch: BackgroundFetchService;
  billing: BillingService;
  biometrics: BiometricsService;
  clipboard: ClipboardService;
  clock: Clock;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  documents: DocumentService;
  haptics: HapticsService;
  httpAdapter: AxiosAdapter;
  keychain: KeychainService;
  links: LinkService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  share: ShareService;
  sockets: SocketService;
  speech: SpeechService;
  sqlite: SqliteService;
  storage: StorageService;
}
