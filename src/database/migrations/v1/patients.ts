import { buildRecordTableSql } from './recordTable';

export const PATIENT_SCHEMA = [
  buildRecordTableSql('patients', [
    'is_deleted INTEGER NOT NULL',
    'lat REAL',
    'lng REAL',
    'dob TEXT NOT NULL',
    'mrn_key TEXT NOT NULL',
    'sort_name TEXT NOT NULL',
    'search_text TEXT NOT NULL',
  ]),
  // Covers the search, which then reads no payload outside its page. It is partial, so that a
  // join that filters on is_deleted does not choose it as its outer loop.
  "CREATE INDEX patients_by_name ON patients (is_deleted, sort_name, search_text) WHERE sort_name != ''",
  'CREATE INDEX patients_by_pin ON patients (lat, lng, is_deleted, id)',
  'CREATE INDEX patients_by_scope ON patients (scope_id, is_deleted)',
  'CREATE INDEX patients_by_dob ON patients (dob)',
  'CREATE INDEX patients_by_mrn ON patients (mrn_key)',
  `CREATE TABLE recent_codes (
    system TEXT NOT NULL,
    code TEXT NOT NULL,
    description TEXT NOT NULL,
    PRIMARY KEY (system, code)
  )`,
];
