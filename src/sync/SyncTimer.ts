import { getRetryDelayMs } from '../domain/syncRules';

const EDIT_DELAY_MS = 1_000;
const MAX_EDIT_DELAY_MS = 10_000;
const INTERVAL_MS = 60_000;

type Timer = ReturnType<typeof setTimeout>;

/** Decides when sync runs unprompted: after edits, after a failure, and on an interval. */
export class SyncTimer {
  private quietTimer: Timer | undefined;
  private deadlineTimer: Timer | undefined;
  private nextRunTimer: Timer | undefined;
  private failureCount = 0;
  private hasEditSinceCancel = false;

  constructor(private readonly run: () => void) {}

  /** Waits for a pause in the edits, but not for ever: dictation saves every few seconds. */
  scheduleAfterEdit(): void {
    this.hasEditSinceCancel = true;
    if (this.failureCount === 0) {
      clearTimeout(this.quietTimer);
      this.quietTimer = setTimeout(this.run, EDIT_DELAY_MS);
      this.deadlineTimer ??= setTimeout(this.run, MAX_EDIT_DELAY_MS);
    }
  }

  scheduleAfterRun(hasFailed: boolean): void {
    this.failureCount = hasFailed ? this.failureCount + 1 : 0;
    if (hasFailed) {
      this.cancel();
    } else if (this.hasEditSinceCancel) {
      this.scheduleAfterEdit();
    }
    this.nextRunTimer = setTimeout(
      this.run,
      hasFailed
        ? getRetryDelayMs(this.failureCount, Math.random())
        : INTERVAL_MS,
    );
  }

  cancel(): void {
    clearTimeout(this.quietTimer);
    clearTimeout(this.deadlineTimer);
    clearTimeout(this.nextRunTimer);
    this.deadlineTimer = undefined;
    this.hasEditSinceCancel = false;
  }
}
