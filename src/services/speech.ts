/** "network" sends audio to the speech service of the phone's vendor. */
export type SpeechMode = 'on_device' | 'network';

export type SpeechFailure =
  | 'permission_denied'
  | 'on_device_unavailable'
  | 'unavailable'
  | 'interrupted'
  | 'network_failed'
  | 'recognizer_failed';

/** One utterance. A later segment with the same index replaces it. */
export interface SpeechSegment {
  /** Counts from 0 in each session. */
  index: number;
  text: string;
}

export interface SpeechListener {
  onSegment(segment: SpeechSegment): void;
  /** The input volume, from 0 to 1. */
  onLevel(level: number): void;
  /** The session has ended and released the microphone. */
  onFailure(failure: SpeechFailure): void;
}

export interface SpeechSession {
  /** Resolves after the last segment has been delivered. Never rejects. */
  stop(): Promise<void>;
}

export interface SpeechService {
  /** Asks for the microphone and speech recognition, unless the user has already answered. */
  requestPermission(): Promise<boolean>;
  /** The most private mode that the phone offers, or null when it has no recognizer. */
  getAvailableMode(): Promise<SpeechMode | null>;
  /** Recognizes speech, and keeps the screen on, until it is stopped or fails. One session at a time. */
  startSession(mode: SpeechMode, listener: SpeechListener): SpeechSession;
}
