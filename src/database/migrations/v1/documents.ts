import { buildRecordTableSql } from './recordTable';

export const DOCUMENT_SCHEMA = [
  buildRecordTableSql('documents', [
    'patient_id TEXT NOT NULL',
    'uploaded_at TEXT NOT NULL',
    'storage_id TEXT',
  ]),
  'CREATE INDEX documents_by_patient ON documents (patient_id, uploaded_at)',
  // The files on this phone. `state` is 'attached' until the server has the file, then 'uploaded';
  // 'failed' when the server refused it; 'downloaded' for a copy of the server's.
  `CREATE TABLE document_files (
    document_id TEXT PRIMARY KEY,
    stored_name TEXT NOT NULL,
    state TEXT NOT NULL
  )`,
];
