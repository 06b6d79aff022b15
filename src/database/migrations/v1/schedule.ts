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
  // The last computed drive to each appointment. It stays on the phone.
  'CREATE TABLE route_legs (appointment_id TEXT PRIMARY KEY, date TEXT NOT NULL, payload TEXT NOT NULL)',
  `CREATE TRIGGER appointments_delete_leg AFTER DELETE ON appointments
   BEGIN DELETE FROM route_legs WHERE appointment_id = OLD.id; END`,
];
