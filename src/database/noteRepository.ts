import type {
  Addendum,
  Appointment,
  Note,
  Patient,
  Visit,
} from '../domain/records';
import type { Database } from './Database';
import { VISIBLE_VISIT_CONDITION } from './visitRepository';

const MAX_UNSIGNED_NOTE_COUNT = 500;

export const NOTE_QUERY_TABLES = [
  'notes',
  'addenda',
  'visits',
  'appointments',
  'patients',
];

const PATIENT_JOIN = `
  CROSS JOIN appointments ON appointments.id = visits.appointment_id
  CROSS JOIN patients ON patients.id = appointments.patient_id`;

/** A visit with what its note shows. `note` is null until something is dictated or typed. */
export interface VisitNote {
  visit: Visit;
  appointment: Appointment;
  patient: Patient;
  note: Note | null;
}

export interface UnsignedNote {
  visitId: string;
  /** "signed" means that an addendum of the note is unsigned, and null that there is no note. */
  status: Note['status'] | null;
  start: string;
  patient: Patient;
}

export interface LastPlan {
  visitId: string;
  start: string;
  plan: string;
}

/** Null when the visit is not on this phone or has finished and its patient is deleted. */
export async function getVisitNote(
  database: Database,
  visitId: string,
): Promise<VisitNote | null> {
  const [row] = await database.query<
    Record<'visit' | 'appointment' | 'patient', string> & {
      note: string | null;
    }
  >(
    `SELECT visits.payload AS visit, appointments.payload AS appointment,
       patients.payload AS patient, notes.payload AS note
     FROM visits ${PATIENT_JOIN}
     LEFT JOIN notes ON notes.visit_id = visits.id
     WHERE visits.id = ? AND ${VISIBLE_VISIT_CONDITION}
     ORDER BY notes.author_id = visits.clinician_id DESC LIMIT 1`,
    [visitId],
  );
  return row
    ? {
        visit: JSON.parse(row.visit),
        appointment: JSON.parse(row.appointment),
        patient: JSON.parse(row.patient),
        note: row.note ? JSON.parse(row.note) : null,
      }
    : null;
}

/** Signed addenda in signing order, then the unsigned ones of `userId`. */
export async function listAddenda(
  database: Database,
  noteId: string,
  userId: string,
): Promise<Addendum[]> {
  const addenda = await database.queryPayloads<Addendum>(
    "SELECT payload FROM addenda WHERE note_id = ? AND (status = 'signed' OR author_id = ?)",
    [noteId, userId],
  );
  return addenda.sort(
    (first, second) =>
      Number(first.status === 'draft') - Number(second.status === 'draft') ||
      Date.parse(first.signedAt ?? first.updatedAt) -
        Date.parse(second.signedAt ?? second.updatedAt),
  );
}

/** The user's notes that are missing, unsigned or have an unsigned addendum, oldest visit first. */
export async function listUnsignedNotes(
  database: Database,
  userId: string,
): Promise<UnsignedNote[]> {
  const rows = await database.query<
    Omit<UnsignedNote, 'patient'> & { patient: string }
  >(
    `SELECT visits.id AS visitId, unsigned_notes.status AS status, appointments.start AS start,
       patients.payload AS patient
     FROM (
       SELECT visit_id, status FROM notes WHERE author_id = ? AND status != 'signed'
       UNION ALL SELECT notes.visit_id, notes.status
         FROM addenda CROSS JOIN notes ON notes.id = addenda.note_id
         WHERE addenda.author_id = ? AND addenda.status != 'signed'
       UNION ALL SELECT visit_id, NULL FROM missing_notes WHERE clinician_id = ?
     ) AS unsigned_notes
     CROSS JOIN visits ON visits.id = unsigned_notes.visit_id ${PATIENT_JOIN}
     WHERE patients.is_deleted = 0
     GROUP BY visits.id ORDER BY appointments.start LIMIT ${MAX_UNSIGNED_NOTE_COUNT}`,
    [userId, userId, userId],
  );
  return rows.map(row => ({ ...row, patient: JSON.parse(row.patient) }));
}

/** The plan of the patient's latest signed note, by any clinician. */
export async function getLastPlan(
  database: Database,
  patientId: string,
  excludedVisitId: string,
): Promise<LastPlan | null> {
  const [row] = await database.query<{ start: string; payload: string }>(
    `SELECT appointments.start AS start, notes.payload AS payload
     FROM appointments
     CROSS JOIN visits ON visits.appointment_id = appointments.id
     CROSS JOIN notes ON notes.visit_id = visits.id
     WHERE appointments.patient_id = ? AND visits.id != ? AND notes.status = 'signed'
     ORDER BY appointments.start DESC LIMIT 1`,
    [patientId, excludedVisitId],
  );
  if (!row) {
    return null;
  }
  const { visitId, plan }: Note = JSON.parse(row.payload);
  return { visitId, plan, start: row.start };
}
