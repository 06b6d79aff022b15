import { ApiError } from '../api/ApiError';
import type { DeviceServices } from '../services';

/** For background work that is retried later, where a failed request is normal. */
export function reportUnexpectedError(
  { crashReporter }: Pick<DeviceServices, 'crashReporter'>,
  error: unknown,
): void {
  if (!(error instanceof ApiError)) {
    crashReporter.report(error);
  }
}
