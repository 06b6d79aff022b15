import type { BiometricsService } from '../../src/services/biometrics';
import type { FakeEnvironment } from './environment';

export function createFakeBiometricsService(_environment: FakeEnvironment) {
  return {} satisfies BiometricsService;
}
