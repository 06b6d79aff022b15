import { buildRecordTableSql } from './recordTable';

export const SCHEDULE_SCHEMA = [
  buildRecordTableSql('appointments', [
    'patient_id TEXT NOT NULL',
    'clinician_id TEXT NOT NULL',
    'start TEXT NOT NULL',
    'status TEXT NOT NULL',
  ]),
  'CREATE INDEX appointments_by_clinician ON appointments (clinician_id, start)',
  'CREATE INDEX appointments_by_patient ON appointments (patient_id, start)',
];
