import {
  authenticateWithOptions,
  isSensorAvailable,
} from '@sbaiahmed1/react-native-biometrics';
import type { BiometricsService } from '../biometrics';

export function createNativeBiometricsService(): BiometricsService {
  return {
    hasPasscode: async () => (await isSensorAvailable()).isDeviceSecure,
    // Both platforms reject for a cancellation, as they do for a lockout.
    authenticate: prompt =>
      authenticateWithOptions({ ...prompt, allowDeviceCredentials: true }).then(
        result => result.success,
        () => false,
      ),
  };
}
