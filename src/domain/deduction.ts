import type { DateRange } from './months';
import type { MileageRate, Trip } from './records';
import { toCentimiles } from './trips';

export interface MileageTotals {
  tripCount: number;
  verifiedCount: number;
  reviewCount: number;
  centimiles: number;
  businessCentimiles: number;
  amountCents: number;
  /** Business trips on dates that have no rate. They add nothing to `amountCents`. */
  unratedCount: number;
}

export interface DailyTotals extends MileageTotals {
  date: string;
}

const USD_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

export function formatMoney(cents: number): string {
  return USD_FORMAT.format(cents / 100);
}

export function getRateStartDate(
  rate: Pick<MileageRate, 'year' | 'effectiveDate'>,
): string {
  return rate.effectiveDate ?? `${rate.year}-01-01`;
}

/** `rates` is sorted by start date. A rate never carries into the next year. */
export function findRate(
  rates: MileageRate[],
  date: string,
): MileageRate | undefined {
  return rates
    .filter(
      rate => date.startsWith(`${rate.year}`) && getRateStartDate(rate) <= date,
    )
    .at(-1);
}

/** Tenths of a cent per mile. */
export function toMills(centsPerMile: number): number {
  return Math.round(centsPerMile * 10);
}

/** Rounds half up, in integers. Every total is a sum of these. Null when nothing is deductible. */
export function computeAmountCents(
  trip: Pick<Trip, 'miles' | 'category'>,
  rate: MileageRate | undefined,
): number | null {
  return rate && trip.category === 'business'
    ? Math.floor(
        (toCentimiles(trip.miles) * toMills(rate.centsPerMile) + 500) / 1000,
      )
    : null;
}

export function sumTotals(parts: MileageTotals[]): MileageTotals {
  const sumField = (field: keyof MileageTotals) =>
    parts.reduce((sum, part) => sum + part[field], 0);
  return {
    tripCount: sumField('tripCount'),
    verifiedCount: sumField('verifiedCount'),
    reviewCount: sumField('reviewCount'),
    centimiles: sumField('centimiles'),
    businessCentimiles: sumField('businessCentimiles'),
    amountCents: sumField('amountCents'),
    unratedCount: sumField('unratedCount'),
  };
}

export function sumRange(
  days: DailyTotals[],
  { firstDate, lastDate }: DateRange,
): MileageTotals {
  return sumTotals(
    days.filter(({ date }) => date >= firstDate && date <= lastDate),
  );
}
