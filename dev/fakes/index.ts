import type { DeviceServices } from '../../src/services';
import type { SqliteService } from '../../src/services/sqlite';
import { createFakeBackgroundFetchService } from './backgroundFetch';
import { createFakeBillingService } from './billing';
import { createFakeBiometricsService } from './biometrics';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeDocumentService } from './documents';
import {
  createFakeEnvironment,
  type FakeEnvironmentOptions,
} from './environment';
import { createFakeLocationService } from './location';
import { createFakePlatformServices } from './platform';
import { createFakeSocketService } from './sockets';
import { createFakeSpeechService } from './speech';

export interface FakeServiceOptions extends FakeEnvironmentOptions {
  sqlite: SqliteService;
  MapView: DeviceServices['MapView'];
}

/** Every device service as a fake, with the controls that tests and the preview's panel use. */
export function createFakeServices({
  sqlite,
  MapView,
  ...options
}: FakeServiceOptions) {
  const environment = createFakeEnvironment(options);
  const services = {
    ...createFakePlatformServices(environment),
    backgroundFetch: createFakeBackgroundFetchService(environment),
    billing: createFakeBillingService(environment),
    biometrics: createFakeBiometricsService(environment),
    crashReporter: createFakeCrashReporter(),
    documents: createFakeDocumentService(environment),
    location: createFakeLocationService(environment),
    MapView,
    sockets: createFakeSocketService(environment),
    speech: createFakeSpeechService(environment),
    sqlite,
  } satisfies DeviceServices;
  return { ...services, environment };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
