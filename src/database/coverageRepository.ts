import type { Appointment, Patient } from '../domain/records';
import type { Database } from './Database';

export const COVERAGE_TABLES = ['members', 'appointments', 'patients'];

export interface UncoveredPatient {
  patient: Patient;
  visitCount: number;
  firstStart: string;
}

// The scheduled appointments of former members. Takes the first instant of the current day.
const IS_UNCOVERED = `appointments.status = 'scheduled' AND appointments.start >= ?
  AND appointments.clinician_id IN (SELECT user_id FROM members WHERE is_active = 0)`;

export function listUncoveredAppointments(
  database: Database,
  patientId: string,
  dayStart: string,
): Promise<Appointment[]> {
  return database.queryPayloads(
    `SELECT payload FROM appointments WHERE patient_id = ? AND ${IS_UNCOVERED} ORDER BY start`,
    [patientId, dayStart],
  );
}

/** The earliest visit first. */
export async function listUncoveredPatients(
  database: Database,
  dayStart: string,
): Promise<UncoveredPatient[]> {
  const rows = await database.query<
    Omit<UncoveredPatient, 'patient'> & { payload: string }
  >(
    `SELECT patients.payload AS payload, COUNT(*) AS visitCount, MIN(appointments.start) AS firstStart
     FROM appointments
     CROSS JOIN patients ON patients.id = appointments.patient_id AND patients.is_deleted = 0
     WHERE ${IS_UNCOVERED} GROUP BY patients.id ORDER BY firstStart`,
    [dayStart],
  );
  return rows.map(({ payload, ...row }) => ({
    ...row,
    patient: JSON.parse(payload),
  }));
}
