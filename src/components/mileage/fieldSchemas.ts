import { z } from 'zod';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import { parseDecimal, type DecimalError } from '../../domain/decimal';
import { METERS_PER_UNIT } from '../../domain/distance';
import type { Units } from '../../domain/records';
import {
  convertFromMiles,
  convertToMiles,
  formatMiles,
} from '../../domain/trips';

const MAX_TYPED_MILES = 1000;
const MIN_CENTS_PER_MILE = 5;
const UNIT_SUFFIXES = { mi: /(mi|miles?)\s*$/i, km: /km\s*$/i };
const { errors } = TEXT.mileage;

function buildDecimalSchema(
  parse: (text: string) => number | DecimalError,
  messages: Record<DecimalError, string>,
) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (typeof value === 'number') {
      return value;
    }
    context.addIssue({ code: 'custom', message: messages[value] });
    return z.NEVER;
  });
}

export function buildTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, TEXT.common.errors.formatTooLong(maxLength));
}

/** Text in `units` to miles. */
export function buildMilesSchema(units: Units) {
  return buildDecimalSchema(
    text => parseDecimal(text.replace(UNIT_SUFFIXES[units], ''), 2),
    {
      empty: errors.distanceRequired,
      not_number: errors.distanceNotNumber,
      negative: errors.distanceNegative,
      too_precise: errors.distanceDecimals,
    },
  )
    .transform(value => convertToMiles(value * METERS_PER_UNIT[units]))
    .refine(
      miles => miles <= MAX_TYPED_MILES,
      errors.formatDistanceTooLarge(formatMiles(MAX_TYPED_MILES, units)),
    );
}

/** The text that `buildMilesSchema` reads back as `miles`. */
export function formatMilesInput(miles: number, units: Units): string {
  return String(Number(convertFromMiles(miles, units).toFixed(2)));
}

export const TRIP_REASON_SCHEMA = buildTextSchema(LIMITS.Trip.reason.maxLength);

function parseRate(text: string): number | DecimalError {
  const digits = text.replace(/¢\s*$/, '');
  // A value in dollars, such as 0.725, gets its own message.
  const value = parseDecimal(digits.replace(/^\s*\$/, ''), 3);
  return typeof value === 'number' && value < MIN_CENTS_PER_MILE
    ? value
    : parseDecimal(digits, 1);
}

/** Text to cents per mile. */
export const RATE_SCHEMA = buildDecimalSchema(parseRate, {
  empty: errors.rateRequired,
  not_number: errors.rateNotNumber,
  negative: errors.rateNegative,
  too_precise: errors.rateDecimals,
})
  .refine(cents => cents >= MIN_CENTS_PER_MILE, errors.rateInDollars)
  .refine(
    cents => cents <= LIMITS.MileageRate.centsPerMile.maximum,
    errors.formatRateTooLarge(LIMITS.MileageRate.centsPerMile.maximum),
  );
