import { buildRecordTableSql } from './recordTable';

export const TRAVEL_SCHEMA = [
  buildRecordTableSql('visits', [
    'appointment_id TEXT NOT NULL',
    'clinician_id TEXT NOT NULL',
    'phase TEXT NOT NULL',
  ]),
  'CREATE INDEX visits_by_appointment ON visits (appointment_id)',
  "CREATE INDEX visits_active ON visits (clinician_id) WHERE phase != 'done'",
  buildRecordTableSql('trips', ['date TEXT NOT NULL']),
  'CREATE INDEX trips_by_date ON trips (date)',
  buildRecordTableSql('mileage_rates'),
];
