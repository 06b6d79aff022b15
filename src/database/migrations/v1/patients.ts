import { buildRecordTableSql } from './recordTable';

export const PATIENT_SCHEMA = [
  buildRecordTableSql('patients', [
    'is_deleted INTEGER NOT NULL',
    'lat REAL',
    'lng REAL',
  ]),
];
