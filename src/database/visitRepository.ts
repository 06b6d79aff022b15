import type { Appointment, Note, Patient, Visit } from '../domain/records';
import type { Database } from './Database';

export const VISIT_DETAIL_TABLES = ['visits', 'appointments', 'patients'];

/** A running visit stays visible when its patient is deleted, so that it can be ended. */
export const VISIBLE_VISIT_CONDITION =
  "(patients.is_deleted = 0 OR visits.phase != 'done')";

export interface VisitDetail {
  visit: Visit;
  appointment: Appointment;
  patient: Patient;
}

async function findVisitDetail(
  database: Database,
  condition: string,
  parameter: string,
): Promise<VisitDetail | null> {
  // CROSS JOIN fixes the join order, so that the search starts at the index on visits.
  const [row] = await database.query<Record<keyof VisitDetail, string>>(
    `SELECT visits.payload AS visit, appointments.payload AS appointment, patients.payload AS patient
     FROM visits
     CROSS JOIN appointments ON appointments.id = visits.appointment_id
     CROSS JOIN patients ON patients.id = appointments.patient_id
     WHERE ${condition} LIMIT 1`,
    [parameter],
  );
  return row
    ? {
        visit: JSON.parse(row.visit),
        appointment: JSON.parse(row.appointment),
        patient: JSON.parse(row.patient),
      }
    : null;
}

export function getVisitDetail(
  database: Database,
  visitId: string,
): Promise<VisitDetail | null> {
  return findVisitDetail(
    database,
    `visits.id = ? AND ${VISIBLE_VISIT_CONDITION}`,
    visitId,
  );
}

export function getActiveVisit(
  database: Database,
  userId: string,
): Promise<VisitDetail | null> {
  return findVisitDetail(
    database,
    "visits.clinician_id = ? AND visits.phase != 'done'",
    userId,
  );
}

export async function getVisitNoteStatus(
  database: Database,
  visitId: string,
): Promise<Note['status'] | null> {
  const [row] = await database.query<Pick<Note, 'status'>>(
    'SELECT status FROM notes WHERE visit_id = ?',
    [visitId],
  );
  return row?.status ?? null;
}
