import type { SpeechService } from '../speech';

export function createNativeSpeechService(): SpeechService {
  return {};
}
