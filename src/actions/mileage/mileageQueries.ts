import type { Database } from '../../database/Database';
import {
  listDailyTotals,
  listRates,
  listTrips,
} from '../../database/tripRepository';
import {
  getMonthRange,
  getYear,
  getYearRange,
  type DateRange,
} from '../../domain/months';

export const TOTALS_TABLES = ['trips', 'mileage_rates'];

export async function loadTotals(database: Database, range: DateRange) {
  const rates = await listRates(database);
  return { rates, days: await listDailyTotals(database, rates, range) };
}

/** The month's trips, and the daily totals of its whole year. */
export async function loadMonth(database: Database, month: string) {
  const [totals, entries] = await Promise.all([
    loadTotals(database, getYearRange(getYear(month))),
    listTrips(database, getMonthRange(month)),
  ]);
  return { ...totals, month, entries };
}

export type MonthData = Awaited<ReturnType<typeof loadMonth>>;
