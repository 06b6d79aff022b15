import { buildRecordTableSql } from './recordTable';

export const TRAVEL_SCHEMA = [
  buildRecordTableSql('visits', [
    'appointment_id TEXT NOT NULL',
    'clinician_id TEXT NOT NULL',
    'phase TEXT NOT NULL',
    'is_note_expected INTEGER NOT NULL',
  ]),
  'CREATE INDEX visits_by_appointment ON visits (appointment_id)',
  "CREATE INDEX visits_active ON visits (clinician_id) WHERE phase != 'done'",
  buildRecordTableSql('trips', [
    'date TEXT NOT NULL',
    'started_at TEXT',
    'visit_id TEXT',
    'category TEXT NOT NULL',
    'status TEXT NOT NULL',
    'centimiles INTEGER NOT NULL',
  ]),
  // Covers the query for totals.
  'CREATE INDEX trips_by_date ON trips (date, category, status, centimiles)',
  buildRecordTableSql('mileage_rates', ['start_date TEXT NOT NULL']),
  // These two stay on the phone, and hold only the latest track.
  'CREATE TABLE tracks (id TEXT PRIMARY KEY, trip_id TEXT NOT NULL, payload TEXT NOT NULL)',
  `CREATE TABLE track_points (id INTEGER PRIMARY KEY, track_id TEXT NOT NULL, lat REAL NOT NULL,
    lng REAL NOT NULL, accuracy_m REAL NOT NULL, time_ms REAL NOT NULL, is_mocked INTEGER NOT NULL)`,
];
