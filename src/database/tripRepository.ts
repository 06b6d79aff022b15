import {
  getRateStartDate,
  toMills,
  type DailyTotals,
} from '../domain/deduction';
import type { DateRange } from '../domain/months';
import type { MileageRate, Note, Patient, Trip } from '../domain/records';
import type { Database } from './Database';

export interface TripEntry {
  trip: Trip;
  /** Null for a drive without a visit, and once the patient is no longer on this phone. */
  patient: Patient | null;
}

const PATIENT_JOINS = `LEFT JOIN visits ON visits.id = trips.visit_id
  LEFT JOIN appointments ON appointments.id = visits.appointment_id
  LEFT JOIN patients ON patients.id = appointments.patient_id`;

/** Sorted by start date. */
export function listRates(database: Database): Promise<MileageRate[]> {
  return database.queryPayloads(
    'SELECT payload FROM mileage_rates ORDER BY start_date',
  );
}

/** Oldest first. */
export async function listTrips(
  database: Database,
  { firstDate, lastDate }: DateRange,
): Promise<TripEntry[]> {
  const rows = await database.query<{ trip: string; patient: string | null }>(
    `SELECT trips.payload AS trip, patients.payload AS patient FROM trips ${PATIENT_JOINS}
     WHERE trips.date BETWEEN ? AND ? ORDER BY trips.date, trips.started_at, trips.id`,
    [firstDate, lastDate],
  );
  return rows.map(row => ({
    trip: JSON.parse(row.trip),
    patient: row.patient ? JSON.parse(row.patient) : null,
  }));
}

/** The notes of the trips' visits. */
export function listTripNotes(
  database: Database,
  { firstDate, lastDate }: DateRange,
): Promise<Note[]> {
  return database.queryPayloads(
    `SELECT notes.payload FROM trips CROSS JOIN notes ON notes.visit_id = trips.visit_id
     WHERE trips.date BETWEEN ? AND ?`,
    [firstDate, lastDate],
  );
}

/** A verified trip of zero miles is not a drive. */
export async function hasDriveOnDate(
  database: Database,
  date: string,
): Promise<boolean> {
  const rows = await database.query(
    "SELECT 1 FROM trips WHERE date = ? AND (centimiles > 0 OR status = 'needs_review') LIMIT 1",
    [date],
  );
  return rows.length > 0;
}

/** An SQL expression for the rate in mills on `date`, or NULL. `rates` is sorted by start date. */
function buildRateExpression(rates: MileageRate[], range: DateRange) {
  const cases = rates
    .filter(
      rate =>
        getRateStartDate(rate) <= range.lastDate &&
        `${rate.year}-12-31` >= range.firstDate,
    )
    .reverse();
  return {
    sql: `CASE ${'WHEN date BETWEEN ? AND ? THEN CAST(? AS INTEGER) '.repeat(
      cases.length,
    )}WHEN 0 THEN NULL END`,
    parameters: cases.flatMap(rate => [
      getRateStartDate(rate),
      `${rate.year}-12-31`,
      toMills(rate.centsPerMile),
    ]),
  };
}

/** One row for each date that has trips. The amount follows `computeAmountCents`. */
export function listDailyTotals(
  database: Database,
  rates: MileageRate[],
  range: DateRange,
): Promise<DailyTotals[]> {
  const { sql, parameters } = buildRateExpression(rates, range);
  return database.query(
    `SELECT date, COUNT(*) AS tripCount,
       SUM(status = 'verified') AS verifiedCount,
       SUM(status = 'needs_review') AS reviewCount,
       SUM(centimiles) AS centimiles,
       SUM(centimiles * isBusiness) AS businessCentimiles,
       SUM((centimiles * IFNULL(mills, 0) + 500) / 1000 * isBusiness) AS amountCents,
       SUM(isBusiness AND mills IS NULL) AS unratedCount
     FROM (SELECT date, status, centimiles, category = 'business' AS isBusiness, ${sql} AS mills
           FROM trips WHERE date BETWEEN ? AND ?)
     GROUP BY date`,
    [...parameters, range.firstDate, range.lastDate],
  );
}
