import type { BiometricsService } from '../../src/services/biometrics';
import { createStoredValue, type FakeEnvironment } from './environment';

const PROMPT_DURATION_MS = 100;

export function createFakeBiometricsService({
  appStatus,
  disk,
}: FakeEnvironment) {
  const isPasscodeSet = createStoredValue(disk, 'isPasscodeSet', false);
  const isOwnerRecognized = createStoredValue(disk, 'isOwnerRecognized', true);
  const service: BiometricsService = {
    hasPasscode: async () => isPasscodeSet.get(),
    // The system's prompt makes the app inactive, and iOS reports "active" after the result.
    async authenticate() {
      appStatus.set('inactive');
      await new Promise(resolve => setTimeout(resolve, PROMPT_DURATION_MS));
      setTimeout(() => appStatus.set('active'), PROMPT_DURATION_MS);
      return isPasscodeSet.get() && isOwnerRecognized.get();
    },
  };
  return { ...service, isPasscodeSet, isOwnerRecognized };
}
