export interface CrashReporter {
  /** Reports an unexpected error, without its message. */
  report(error: unknown): void;
}
