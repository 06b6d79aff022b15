import type { Schemas } from '../domain/records';

/** `status` is null, and `code` is "unreachable", when no reply came from our server. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    readonly fields: Schemas['FieldError'][] = [],
  ) {
    super(`API request failed: status=${status} code=${code}`);
    this.name = 'ApiError';
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return (
      this.status === null ||
      this.status === 408 ||
      this.status === 429 ||
      this.status >= 500
    );
  }
}
