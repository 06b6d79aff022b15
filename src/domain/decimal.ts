export type DecimalError = 'empty' | 'not_number' | 'negative' | 'too_precise';

/**
 * Reads a number typed with a decimal point or a decimal comma. With `maxDecimals` below 3, a
 * thousands separator, as in "1,250", is an error and never a misreading.
 */
export function parseDecimal(
  text: string,
  maxDecimals: number,
): number | DecimalError {
  const trimmed = text.trim();
  const match = /^([-−–]?)(\d*)(?:[.,](\d*))?$/.exec(trimmed);
  if (!match || !/\d/.test(trimmed)) {
    return trimmed === '' ? 'empty' : 'not_number';
  }
  const [, sign, whole, fraction = ''] = match;
  if (sign) {
    return 'negative';
  }
  return fraction.length > maxDecimals
    ? 'too_precise'
    : Number(`${whole}.${fraction}`);
}
