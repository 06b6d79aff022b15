import type { SpeechService } from '../../src/services/speech';
import type { FakeEnvironment } from './environment';

export function createFakeSpeechService(_environment: FakeEnvironment) {
  return {} satisfies SpeechService;
}
