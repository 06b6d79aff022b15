import type { BiometricsService } from '../biometrics';

export function createNativeBiometricsService(): BiometricsService {
  return {};
}
