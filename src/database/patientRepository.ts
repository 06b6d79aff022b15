import {
  buildMrnKey,
  isLikelyDuplicate,
  type PatientIdentity,
} from '../domain/duplicatePatients';
import type { Patient } from '../domain/records';
import type { Database } from './Database';

// The condition of the partial index patients_by_name; it holds for every row.
const NAME_INDEX_CONDITION = "sort_name != ''";

const SCHEDULED_APPOINTMENTS = `appointments
  WHERE clinician_id = ? AND start >= ? AND start < ? AND status != 'cancelled'`;

export interface ScheduleRange {
  clinicianId: string;
  /** Instants; the end is exclusive. */
  range: [string, string];
}

export interface PatientCriteria {
  /** From parseSearchTerms. */
  terms?: string[];
  scheduledIn?: ScheduleRange;
  isDeleted?: boolean;
}

export interface PatientPage {
  patients: Patient[];
  totalCount: number;
}

function buildCondition({
  terms = [],
  scheduledIn,
  isDeleted = false,
}: PatientCriteria): [sql: string, parameters: string[]] {
  const conditions = [
    `is_deleted = ${isDeleted ? 1 : 0}`,
    ...terms.map(() => 'instr(search_text, ?) > 0'),
    scheduledIn
      ? `id IN (SELECT patient_id FROM ${SCHEDULED_APPOINTMENTS})`
      : NAME_INDEX_CONDITION,
  ];
  return [
    conditions.join(' AND '),
    scheduledIn
      ? [...terms, scheduledIn.clinicianId, ...scheduledIn.range]
      : terms,
  ];
}

export async function countPatients(
  database: Database,
  criteria: PatientCriteria = {},
): Promise<number> {
  const [condition, parameters] = buildCondition(criteria);
  const [{ count }] = await database.query<{ count: number }>(
    `SELECT COUNT(*) AS count FROM patients WHERE ${condition}`,
    parameters,
  );
  return count;
}

/** Orders by last name, after the patients with a name that starts with the first term. */
export async function searchPatients(
  database: Database,
  criteria: PatientCriteria,
  limit: number,
): Promise<PatientPage> {
  const [condition, parameters] = buildCondition(criteria);
  const wordStart = ` ${criteria.terms?.[0] ?? ''}`;
  const patients: Patient[] = [];
  for (const comparison of ['> 0', '= 0']) {
    if (patients.length < limit) {
      patients.push(
        ...(await database.queryPayloads<Patient>(
          `SELECT payload FROM patients
           WHERE instr(sort_name, ?) ${comparison} AND ${condition}
           ORDER BY sort_name LIMIT ?`,
          [wordStart, ...parameters, limit - patients.length],
        )),
      );
    }
  }
  return {
    patients,
    totalCount:
      patients.length < limit
        ? patients.length
        : await countPatients(database, criteria),
  };
}

/** The start of each patient's first appointment in the range, by patient id. */
export async function getFirstStartTimes(
  database: Database,
  { clinicianId, range }: ScheduleRange,
): Promise<Map<string, string>> {
  const rows = await database.query<{ patient_id: string; start: string }>(
    `SELECT patient_id, start FROM ${SCHEDULED_APPOINTMENTS} ORDER BY start DESC`,
    [clinicianId, ...range],
  );
  return new Map(rows.map(row => [row.patient_id, row.start]));
}

export async function findLikelyDuplicates(
  database: Database,
  identity: PatientIdentity & { id: string },
): Promise<Patient[]> {
  const candidates = await database.queryPayloads<Patient>(
    `SELECT payload FROM patients
     WHERE (dob = ? OR mrn_key = NULLIF(?, '')) AND is_deleted = 0 AND id != ?`,
    [identity.dob, buildMrnKey(identity.mrn), identity.id],
  );
  return candidates.filter(candidate => isLikelyDuplicate(identity, candidate));
}
