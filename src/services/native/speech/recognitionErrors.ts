import type { SpeechErrorEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { SpeechFailure, SpeechMode } from '../../speech';

/** "silence" restarts recognition at once, and "retry" with a backoff. */
export type ErrorOutcome = 'ignore' | 'silence' | 'retry' | SpeechFailure;

type OutcomesByCode = Partial<Record<string, ErrorOutcome>>;

// The SpeechRecognizer.ERROR_* constants.
const ANDROID_OUTCOMES: OutcomesByCode = {
  1: 'network_failed',
  2: 'network_failed',
  3: 'interrupted',
  4: 'network_failed',
  6: 'silence',
  7: 'silence',
  9: 'permission_denied',
  12: 'on_device_unavailable',
  13: 'on_device_unavailable',
};

// The Speech framework's error codes, then the library's own.
const IOS_OUTCOMES: OutcomesByCode = {
  102: 'on_device_unavailable',
  201: 'unavailable',
  203: 'silence',
  301: 'ignore',
  1110: 'silence',
  1700: 'permission_denied',
  audio: 'interrupted',
  input: 'interrupted',
  interrupted: 'interrupted',
  on_device_unavailable: 'on_device_unavailable',
  permission: 'permission_denied',
};

export function classifyError(
  { error }: SpeechErrorEvent,
  mode: SpeechMode,
): ErrorOutcome {
  // iOS puts the number before the message: "1110/No speech detected".
  const code =
    error?.code === 'recognition_fail'
      ? error.message?.split('/')[0]
      : error?.code;
  const outcomes = Platform.OS === 'ios' ? IOS_OUTCOMES : ANDROID_OUTCOMES;
  const outcome = outcomes[code ?? ''] ?? 'retry';
  if (mode === 'network') {
    // A missing language model matters in this mode only when the network is down.
    return outcome === 'on_device_unavailable' ? 'network_failed' : outcome;
  }
  return outcome === 'network_failed' ? 'retry' : outcome;
}
