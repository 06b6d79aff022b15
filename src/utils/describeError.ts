import { ApiError } from '../api/ApiError';
import { TEXT } from '../constant/text';

/** The user's wording for `error`; `messagesByCode` covers a route's own error codes. */
export function describeError(
  error: unknown,
  messagesByCode: Partial<Record<string, string>> = {},
): string {
  if (!(error instanceof ApiError)) {
    return TEXT.common.errors.unexpected;
  }
  const messages: Partial<Record<string, string>> = {
    unreachable: TEXT.common.errors.unreachable,
    rate_limited: TEXT.common.errors.rateLimited,
    ...messagesByCode,
  };
  return messages[error.code] ?? TEXT.common.errors.server;
}
