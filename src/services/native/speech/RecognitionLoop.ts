import Voice from '@react-native-voice/voice';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import type {
  SpeechFailure,
  SpeechListener,
  SpeechMode,
  SpeechSession,
} from '../../speech';
import { classifyError, type ErrorOutcome } from './recognitionErrors';
import { SegmentAssembler } from './SegmentAssembler';
import { CLINICAL_VOCABULARY } from './vocabulary';

export const LOCALE = 'en-US';

const NO_RESULT_TIMEOUT_MS = 20_000;
const FINAL_RESULT_TIMEOUT_MS = 2000;
const MIN_SILENT_TASK_MS = 500;
const INITIAL_BACKOFF_MS = 100;
const MAX_RETRY_COUNT = 5;

// The library has one recognizer: a session's first task waits for the previous session's teardown.
const voiceMutex = new Mutex();

/** Runs recognition tasks one after another: Android's ends at each pause, and iOS's after about a minute. */
export class RecognitionLoop implements SpeechSession {
  private readonly assembler: SegmentAssembler;
  private readonly ended: Promise<void>;
  private resolveEnded = () => {};
  private isTaskRunning = false;
  private isStopping = false;
  private hasEnded = false;
  private hasTaskResult = false;
  private taskStartedAtMs = 0;
  private retryCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly mode: SpeechMode,
    private readonly listener: SpeechListener,
  ) {
    this.assembler = new SegmentAssembler(segment =>
      listener.onSegment(segment),
    );
    this.ended = new Promise(resolve => {
      this.resolveEnded = resolve;
    });
    this.startTask();
  }

  stop(): Promise<void> {
    if (!this.isStopping) {
      this.isStopping = true;
      if (this.isTaskRunning) {
        this.setTimer(FINAL_RESULT_TIMEOUT_MS, () => this.endSession());
        voiceMutex
          .runExclusive(() => Voice.stop())
          .catch(() => this.endSession());
      } else {
        this.endSession();
      }
    }
    return this.ended;
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  /** Ends the task unless a result arrives within `timeoutMs`. */
  private expectResult(timeoutMs: number): void {
    if (this.isTaskRunning && !this.isStopping) {
      this.setTimer(timeoutMs, () => this.endTask('silence'));
    }
  }

  private startTask(): void {
    voiceMutex
      .runExclusive(async () => {
        // This also unsubscribes, so no late event of the previous task reaches the next one.
        await Voice.destroy();
        if (this.isStopping) {
          return;
        }
        this.assignHandlers();
        this.isTaskRunning = true;
        this.hasTaskResult = false;
        this.taskStartedAtMs = Date.now();
        this.expectResult(NO_RESULT_TIMEOUT_MS);
        Voice.setKeepScreenOn(true);
        await Voice.start(LOCALE, {
          requiresOnDeviceRecognition: this.mode === 'on_device',
          contextualStrings: CLINICAL_VOCABULARY,
          REQUEST_PERMISSIONS_AUTO: false,
        });
      })
      .catch(() => {
        this.isTaskRunning = false;
        this.scheduleRetry();
      });
  }

  /** The library reads its handlers at the first `start` after a `destroy`. */
  private assignHandlers(): void {
    Voice.onSpeechError = event =>
      this.endTask(classifyError(event, this.mode));
    // Both platforms report about 0 in silence and 10 at full volume.
    Voice.onSpeechVolumeChanged = ({ value = 0 }) =>
      this.listener.onLevel(Math.min(1, Math.max(0, value / 10)));
    if (Platform.OS === 'ios') {
      let text = '';
      Voice.onSpeechResults = ({ value }) => {
        text = value?.[0] ?? '';
      };
      Voice.onSpeechRecognized = ({ isUtteranceEnd = false }) =>
        this.addResult(text, isUtteranceEnd);
      Voice.onSpeechEnd = () => this.endTask('silence');
    } else {
      Voice.onSpeechPartialResults = ({ value }) =>
        this.addResult(value?.[0] ?? '', false);
      // The final result follows this event, and restarting now would destroy it.
      Voice.onSpeechEnd = () => this.expectResult(FINAL_RESULT_TIMEOUT_MS);
      Voice.onSpeechResults = ({ value }) => {
        this.addResult(value?.[0] ?? '', true);
        this.endTask('silence');
      };
    }
  }

  private addResult(text: string, isUtteranceEnd: boolean): void {
    if (this.isTaskRunning && text) {
      this.hasTaskResult = true;
      this.retryCount = 0;
      this.expectResult(NO_RESULT_TIMEOUT_MS);
      this.assembler.addResult({ text, isUtteranceEnd, timeMs: Date.now() });
    }
  }

  private endTask(outcome: ErrorOutcome): void {
    if (!this.isTaskRunning || outcome === 'ignore') {
      return;
    }
    this.isTaskRunning = false;
    this.assembler.endTask();
    clearTimeout(this.timer);
    const hasListened = Date.now() - this.taskStartedAtMs >= MIN_SILENT_TASK_MS;
    if (this.isStopping) {
      this.endSession();
    } else if (outcome !== 'silence' && outcome !== 'retry') {
      this.endSession(outcome);
    } else if (this.hasTaskResult || (outcome === 'silence' && hasListened)) {
      this.retryCount = 0;
      this.startTask();
    } else {
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    if (this.isStopping) {
      this.endSession();
    } else if (this.retryCount === MAX_RETRY_COUNT) {
      this.endSession('recognizer_failed');
    } else {
      this.setTimer(INITIAL_BACKOFF_MS * 2 ** this.retryCount, () =>
        this.startTask(),
      );
      this.retryCount += 1;
    }
  }

  private async endSession(failure?: SpeechFailure): Promise<void> {
    if (this.hasEnded) {
      return;
    }
    this.hasEnded = true;
    this.isStopping = true;
    this.isTaskRunning = false;
    clearTimeout(this.timer);
    await voiceMutex
      .runExclusive(() => {
        Voice.setKeepScreenOn(false);
        return Voice.destroy();
      })
      // The next session destroys the recognizer again before it starts.
      .catch(() => undefined);
    this.resolveEnded();
    if (failure) {
      this.listener.onFailure(failure);
    }
  }
}
