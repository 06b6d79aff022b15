import type { Appointment, Note, Visit } from '../domain/records';
import type { Database } from './Database';

export const CHART_VISIT_TABLES = [
  'appointments',
  'visits',
  'notes',
  'addenda',
];

export type VisitPeriod = 'upcoming' | 'history';

export interface ChartVisit {
  appointment: Appointment;
  visitId: string | null;
  phase: Visit['phase'] | null;
  /** Who made the visit, or is scheduled to. */
  clinicianId: string;
  note: Note | null;
  addendumCount: number;
}

export interface ChartVisitPage {
  visits: ChartVisit[];
  totalCount: number;
}

export interface ChartVisitCriteria {
  patientId: string;
  period: VisitPeriod;
  /** The first instant of the current day. */
  dayStart: string;
}

type ChartVisitRow = Omit<ChartVisit, 'appointment' | 'note'> & {
  appointment: string;
  note: string | null;
};

// A visit that was cancelled ahead of its day is in neither period until that day has passed.
const PERIODS = {
  upcoming: {
    condition: "a.start >= ? AND a.status = 'scheduled'",
    order: 'ASC',
  },
  history: {
    condition: "(a.start < ? OR a.status NOT IN ('scheduled', 'cancelled'))",
    order: 'DESC',
  },
};

export async function listChartVisits(
  database: Database,
  { patientId, period, dayStart }: ChartVisitCriteria,
  limit: number,
): Promise<ChartVisitPage> {
  const { condition, order } = PERIODS[period];
  const rows = await database.query<ChartVisitRow>(
    `SELECT a.payload AS appointment, v.id AS visitId, v.phase, n.payload AS note,
       COALESCE(v.clinician_id, a.clinician_id) AS clinicianId,
       (SELECT COUNT(*) FROM addenda WHERE note_id = n.id) AS addendumCount
     FROM appointments a
     LEFT JOIN visits v ON v.appointment_id = a.id
     LEFT JOIN notes n ON n.visit_id = v.id
     WHERE a.patient_id = ? AND ${condition}
     ORDER BY a.start ${order} LIMIT ?`,
    [patientId, dayStart, limit],
  );
  const [{ count }] = await database.query<{ count: number }>(
    `SELECT COUNT(*) AS count FROM appointments a WHERE a.patient_id = ? AND ${condition}`,
    [patientId, dayStart],
  );
  return {
    visits: rows.map(row => ({
      ...row,
      appointment: JSON.parse(row.appointment),
      note: row.note === null ? null : JSON.parse(row.note),
    })),
    totalCount: count,
  };
}

export async function hasVisitUnderWay(
  database: Database,
  patientId: string,
  clinicianId: string,
): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM visits v JOIN appointments a ON a.id = v.appointment_id
     WHERE v.clinician_id = ? AND v.phase != 'done' AND a.patient_id = ?`,
    [clinicianId, patientId],
  );
  return rows.length > 0;
}
