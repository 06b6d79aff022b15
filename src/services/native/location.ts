import type { LocationService } from '../location';

export function createNativeLocationService(): LocationService {
  return {};
}
