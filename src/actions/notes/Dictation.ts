import { Mutex } from 'async-mutex';
import type { StoredSegment } from '../../database/dictationRepository';
import { MAX_RECORDING_SEC, type NoteContent } from '../../domain/notes/note';
import type {
  SpeechFailure,
  SpeechSegment,
  SpeechSession,
} from '../../services/speech';
import type { SessionContext } from '../../session/types';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import { createSerialTask } from '../../utils/serialTask';
import { commitSegments, saveSegments } from './transcriptActions';

const LIMIT_CHECK_INTERVAL_MS = 1000;

// A recorder that opens waits until the previous one has stored its last words.
const microphoneMutex = new Mutex();

export type PauseReason =
  | 'interrupted'
  | 'network_failed'
  | 'recognizer_failed'
  | 'save_failed'
  | 'limit_reached';
export type BlockReason =
  | 'permission_denied'
  | 'consent_required'
  | 'unavailable';

export type DictationState =
  | { status: 'starting' }
  | { status: 'recording'; isOnDevice: boolean }
  | { status: 'paused'; reason?: PauseReason }
  | { status: 'blocked'; reason: BlockReason };

function getFailureState(failure: SpeechFailure): DictationState {
  switch (failure) {
    case 'on_device_unavailable':
      return { status: 'blocked', reason: 'consent_required' };
    case 'permission_denied':
    case 'unavailable':
      return { status: 'blocked', reason: failure };
    default:
      return { status: 'paused', reason: failure };
  }
}

/** One use of the recorder. Each recognized word is stored as it arrives. */
export class Dictation {
  readonly stateChanges = createEmitter();
  readonly transcriptChanges = createEmitter();
  readonly levels = createEmitter<number>();

  private state: DictationState = { status: 'starting' };
  private utterances: readonly string[] = [];
  private readonly unsavedSegments = new Map<number, StoredSegment>();
  private speechSession: SpeechSession | null = null;
  private stopWatching: Unsubscribe = () => {};
  private isNetworkAllowed = false;
  private previousMs = 0;
  private resumedAtMs: number | null = null;

  /** `note` need not be stored yet. */
  constructor(
    private readonly session: SessionContext,
    private readonly note: NoteContent,
  ) {
    this.showStoredNote(note);
  }

  readonly getState = (): DictationState => this.state;

  /** The note's whole transcript. While recording, the last utterance may still change. */
  readonly getUtterances = (): readonly string[] => this.utterances;

  getRecordedSec(): number {
    return Math.min(MAX_RECORDING_SEC, Math.floor(this.getRecordedMs() / 1000));
  }

  /** Starts or resumes. When it cannot, the state says why. */
  start(): Promise<void> {
    return microphoneMutex.runExclusive(async () => {
      if (this.speechSession) {
        return;
      }
      try {
        this.setState(await this.startSpeech());
      } catch (error) {
        this.session.services.crashReporter.report(error);
        this.setState({ status: 'paused', reason: 'recognizer_failed' });
      }
    });
  }

  /** Records the user's consent to network recognition, for this use of the recorder, and starts. */
  allowNetwork(): Promise<void> {
    this.isNetworkAllowed = true;
    return this.start();
  }

  /** Releases the microphone and moves the words into the note. False when they could not be saved. */
  pause(nextState: DictationState = { status: 'paused' }): Promise<boolean> {
    return microphoneMutex.runExclusive(async () => {
      this.stopWatching();
      this.previousMs = this.getRecordedMs();
      this.resumedAtMs = null;
      this.setState(nextState);
      await this.speechSession?.stop();
      this.speechSession = null;
      return this.commitTranscript();
    });
  }

  private getRecordedMs(): number {
    const timeMs = this.session.services.clock.getTime();
    return this.previousMs + Math.max(0, timeMs - (this.resumedAtMs ?? timeMs));
  }

  private showStoredNote({ transcript, recordedSec }: NoteContent): void {
    this.utterances = transcript.split('\n').filter(Boolean);
    this.previousMs = Math.max(this.previousMs, recordedSec * 1000);
    this.transcriptChanges.emit();
  }

  private setState(state: DictationState): void {
    this.state = state;
    this.stateChanges.emit();
  }

  private async startSpeech(): Promise<DictationState> {
    const { appState, clock, speech } = this.session.services;
    if (this.getRecordedSec() >= MAX_RECORDING_SEC) {
      return { status: 'paused', reason: 'limit_reached' };
    }
    if (!(await this.commitTranscript())) {
      return this.state;
    }
    this.showStoredNote(
      (await this.session.records.get('note', this.note.id)) ?? this.note,
    );
    if (!(await speech.requestPermission())) {
      return { status: 'blocked', reason: 'permission_denied' };
    }
    const availableMode = await speech.getAvailableMode();
    if (!availableMode) {
      return { status: 'blocked', reason: 'unavailable' };
    }
    if (availableMode === 'network' && !this.isNetworkAllowed) {
      return { status: 'blocked', reason: 'consent_required' };
    }
    if (appState.getStatus() === 'background') {
      return { status: 'paused', reason: 'interrupted' };
    }
    const earlierCount = this.utterances.length;
    this.resumedAtMs = clock.getTime();
    this.speechSession = speech.startSession(
      this.isNetworkAllowed ? 'network' : 'on_device',
      {
        onSegment: segment => this.addSegment(earlierCount, segment),
        onLevel: this.levels.emit,
        onFailure: failure => this.pause(getFailureState(failure)),
      },
    );
    this.watchRecording();
    return { status: 'recording', isOnDevice: !this.isNetworkAllowed };
  }

  private watchRecording(): void {
    const unsubscribe = this.session.services.appState.subscribe(status => {
      if (status !== 'active') {
        this.pause({ status: 'paused', reason: 'interrupted' });
      }
    });
    const interval = setInterval(() => {
      if (this.getRecordedSec() >= MAX_RECORDING_SEC) {
        this.pause({ status: 'paused', reason: 'limit_reached' });
      }
    }, LIMIT_CHECK_INTERVAL_MS);
    this.stopWatching = () => {
      unsubscribe();
      clearInterval(interval);
    };
  }

  private addSegment(
    earlierCount: number,
    { index, text }: SpeechSegment,
  ): void {
    const utterances = [...this.utterances];
    utterances[earlierCount + index] = text;
    this.utterances = utterances;
    this.unsavedSegments.set(index, {
      index,
      text,
      recordedSec: this.getRecordedSec(),
    });
    this.transcriptChanges.emit();
    this.saveUnsavedSegments().catch(() => {
      if (this.state.status === 'recording') {
        this.pause({ status: 'paused', reason: 'save_failed' });
      }
    });
  }

  private readonly saveUnsavedSegments = createSerialTask(async () => {
    const segments = [...this.unsavedSegments.values()];
    await saveSegments(this.session, this.note, segments);
    segments
      .filter(segment => this.unsavedSegments.get(segment.index) === segment)
      .forEach(segment => this.unsavedSegments.delete(segment.index));
  });

  private async commitTranscript(): Promise<boolean> {
    try {
      await this.saveUnsavedSegments();
      await commitSegments(this.session, this.note.id);
      return true;
    } catch (error) {
      this.session.services.crashReporter.report(error);
      this.setState({ status: 'paused', reason: 'save_failed' });
      return false;
    }
  }
}
