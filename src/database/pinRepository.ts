import type { PatientPin } from '../domain/mapLayout';
import type { Patient } from '../domain/records';
import type { Database } from './Database';

/** Below SQLite's limit of 999 parameters. */
const MAX_ID_COUNT = 500;

export function listPatientPins(database: Database): Promise<PatientPin[]> {
  return database.query(
    'SELECT id, lat, lng FROM patients WHERE is_deleted = 0 AND lat IS NOT NULL AND lng IS NOT NULL',
  );
}

/** In name order. Reads the first MAX_ID_COUNT of `ids`. */
export function listPatientsByIds(
  database: Database,
  ids: string[],
): Promise<Patient[]> {
  const parameters = ids.slice(0, MAX_ID_COUNT);
  return database.queryPayloads(
    `SELECT payload FROM patients WHERE id IN (${parameters
      .map(() => '?')
      .join()}) ORDER BY sort_name`,
    parameters,
  );
}
