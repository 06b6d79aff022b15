import type { LocationService } from '../../src/services/location';
import type { FakeEnvironment } from './environment';

export function createFakeLocationService(_environment: FakeEnvironment) {
  return {} satisfies LocationService;
}
