import type { BackgroundFetchService } from '../../src/services/backgroundFetch';
import type { FakeEnvironment } from './environment';

export function createFakeBackgroundFetchService(
  _environment: FakeEnvironment,
) {
  return {} satisfies BackgroundFetchService;
}
