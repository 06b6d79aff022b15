import { buildRecordTableSql } from './recordTable';

export const DOCUMENT_SCHEMA = [
  buildRecordTableSql('documents', ['patient_id TEXT NOT NULL']),
  'CREATE INDEX documents_by_patient ON documents (patient_id)',
];
