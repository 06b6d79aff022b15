import type {
  SpeechFailure,
  SpeechListener,
  SpeechMode,
  SpeechService,
} from '../../src/services/speech';
import { createStoredValue, type FakeEnvironment } from './environment';

/** "model_missing" is an Android phone that offers on-device recognition and then fails to start it. */
export const RECOGNIZER_KINDS = [
  'on_device',
  'model_missing',
  'network_only',
  'none',
] as const;

const WORD_INTERVAL_MS = 240;
const LEVEL_COUNT_PER_WORD = 3;

interface FakeSession {
  mode: SpeechMode;
  listener: SpeechListener;
  segmentCount: number;
}

export function createFakeSpeechService({
  appStatus,
  disk,
  isAirplaneMode,
}: FakeEnvironment) {
  const permission = createStoredValue<'granted' | 'denied'>(
    disk,
    'speechPermission',
    'granted',
  );
  const recognizer = createStoredValue<(typeof RECOGNIZER_KINDS)[number]>(
    disk,
    'speechRecognizer',
    'on_device',
  );
  let session: FakeSession | null = null;

  function failSession(failure: SpeechFailure) {
    const listener = session?.listener;
    session = null;
    listener?.onFailure(failure);
  }

  function checkSession() {
    if (permission.get() === 'denied') {
      failSession('permission_denied');
    } else if (session?.mode === 'network' && isAirplaneMode.get()) {
      failSession('network_failed');
    } else if (
      session?.mode === 'on_device' &&
      recognizer.get() !== 'on_device'
    ) {
      failSession('on_device_unavailable');
    }
  }
  permission.subscribe(checkSession);
  isAirplaneMode.subscribe(checkSession);

  /** Yields after each word. Words that are spoken while the microphone is off are lost. */
  function* emitWords(text: string) {
    const speakingSession = session;
    for (const utterance of text.split('\n').filter(line => line.trim())) {
      const words = utterance.trim().split(/\s+/);
      for (let count = 1; count <= words.length; count++) {
        if (
          !session ||
          session !== speakingSession ||
          appStatus.get() === 'background'
        ) {
          return;
        }
        session.segmentCount += count === 1 ? 1 : 0;
        session.listener.onSegment({
          index: session.segmentCount - 1,
          text: words.slice(0, count).join(' '),
        });
        yield words[count - 1];
      }
    }
  }

  const service: SpeechService = {
    requestPermission: async () => permission.get() === 'granted',
    getAvailableMode: async () =>
      ((
        {
          on_device: 'on_device',
          model_missing: 'on_device',
          network_only: 'network',
          none: null,
        } as const
      )[recognizer.get()]),
    startSession(mode, listener) {
      if (session) {
        throw new Error('a speech session is already running');
      }
      const startedSession = { mode, listener, segmentCount: 0 };
      session = startedSession;
      Promise.resolve().then(checkSession);
      return {
        async stop() {
          session = session === startedSession ? null : session;
        },
      };
    },
  };

  return {
    ...service,
    permission,
    recognizer,
    failSession,
    /** The mode of the running session, or null while the microphone is off. */
    getActiveMode: () => session?.mode ?? null,
    /** Delivers `text` at once. Each line is an utterance. */
    speak(text: string) {
      Array.from(emitWords(text));
    },
    /** Delivers `text` at the pace of speech, with volume levels. */
    async replay(text: string) {
      for (const word of emitWords(text)) {
        for (let step = 0; step < LEVEL_COUNT_PER_WORD; step++) {
          session?.listener.onLevel(Math.min(1, word.length / 8) / (step + 1));
          await new Promise<void>(resolve =>
            setTimeout(resolve, WORD_INTERVAL_MS / LEVEL_COUNT_PER_WORD),
          );
        }
      }
      session?.listener.onLevel(0);
    },
  };
}
