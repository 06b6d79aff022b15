import type { SqlValue } from '../../../src/services/sqlite';

const MAX_PARAMETER_COUNT = 999;

/** Applies Android's rules: only INSERT, UPDATE and DELETE bind typed values, and at most 999. */
export function bindLikeAndroid(
  sql: string,
  parameters: SqlValue[] = [],
): SqlValue[] {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `parameter count=${parameters.length} exceeds ${MAX_PARAMETER_COUNT}`,
    );
  }
  return /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}
