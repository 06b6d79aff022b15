import { ApiError } from '../api/ApiError';
import type { DeviceServices } from '../services';

/** A failed request is normal on a phone, so only other errors are reported. */
export function reportUnexpectedError(
  { crashReporter }: Pick<DeviceServices, 'crashReporter'>,
  error: unknown,
): void {
  if (!(error instanceof ApiError)) {
    crashReporter.report(error);
  }
}
