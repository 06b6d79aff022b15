import { addDays, getDayRange, toLocalDate } from '../domain/dates';
import type { DayEntry, StoredLeg } from '../domain/dayPlan';
import type { Appointment, Trip } from '../domain/records';
import type { SqlStatement } from '../services/sqlite';
import type { Database } from './Database';

const LEG_RETENTION_DAYS = 14;

// CROSS JOIN keeps the appointments index as the outer loop.
const VISIBLE_APPOINTMENTS = `appointments
  CROSS JOIN patients ON patients.id = appointments.patient_id AND patients.is_deleted = 0`;
const IN_RANGE =
  'appointments.clinician_id = ? AND appointments.start >= ? AND appointments.start < ?';

export async function listDayEntries(
  database: Database,
  userId: string,
  date: string,
): Promise<DayEntry[]> {
  const rows = await database.query<Record<keyof DayEntry, string | null>>(
    `SELECT appointments.payload AS appointment, patients.payload AS patient,
       visits.payload AS visit, route_legs.payload AS leg
     FROM ${VISIBLE_APPOINTMENTS}
     LEFT JOIN visits ON visits.appointment_id = appointments.id
       AND +visits.clinician_id = appointments.clinician_id
     LEFT JOIN route_legs ON route_legs.appointment_id = appointments.id
     WHERE ${IN_RANGE}`,
    [userId, ...getDayRange(date)],
  );
  const parsePayload = (json: string | null) => JSON.parse(json ?? 'null');
  return rows.map(row => ({
    appointment: parsePayload(row.appointment),
    patient: parsePayload(row.patient),
    visit: parsePayload(row.visit),
    leg: parsePayload(row.leg),
  }));
}

export function listDayTrips(
  database: Database,
  date: string,
): Promise<Trip[]> {
  return database.queryPayloads('SELECT payload FROM trips WHERE date = ?', [
    date,
  ]);
}

/** The local dates, among `dayCount` from `firstDate`, that have a visit which is not cancelled. */
export async function listVisitDates(
  database: Database,
  userId: string,
  firstDate: string,
  dayCount: number,
): Promise<Set<string>> {
  const rows = await database.query<{ start: string }>(
    `SELECT appointments.start AS start FROM ${VISIBLE_APPOINTMENTS}
     WHERE ${IN_RANGE} AND appointments.status != 'cancelled'`,
    [userId, ...getDayRange(firstDate, dayCount)],
  );
  return new Set(rows.map(row => toLocalDate(Date.parse(row.start))));
}

/** The later visits of the appointment's series that have not started. */
export async function listFollowingAppointments(
  database: Database,
  { patientId, seriesId, start }: Appointment,
): Promise<Appointment[]> {
  if (seriesId === null) {
    return [];
  }
  const appointments = await database.queryPayloads<Appointment>(
    `SELECT payload FROM appointments
     WHERE patient_id = ? AND start > ? AND status = 'scheduled' ORDER BY start`,
    [patientId, start],
  );
  return appointments.filter(appointment => appointment.seriesId === seriesId);
}

export function saveRouteLegs(
  database: Database,
  date: string,
  legs: StoredLeg[],
  currentDate: string,
): Promise<void> {
  const statements = legs.map(
    (leg): SqlStatement => [
      'INSERT OR REPLACE INTO route_legs (appointment_id, date, payload) VALUES (?, ?, ?)',
      [leg.stopId, date, JSON.stringify(leg)],
    ],
  );
  statements.push([
    'DELETE FROM route_legs WHERE date < ?',
    [addDays(currentDate, -LEG_RETENTION_DAYS)],
  ]);
  return database.write(statements, ['route_legs']);
}
