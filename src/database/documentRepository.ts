import type { PatientDocument } from '../domain/records';
import type { SqlStatement } from '../services/sqlite';
import type { Database } from './Database';

export const FILE_TABLE = 'document_files';

export type FileState = 'attached' | 'failed' | 'uploaded' | 'downloaded';

export interface DocumentFile {
  documentId: string;
  storedName: string;
  state: FileState;
}

export interface DocumentEntry {
  record: PatientDocument;
  /** Null when the file is not on this phone. */
  fileState: FileState | null;
}

const SELECT_FILES = `SELECT document_id AS documentId, stored_name AS storedName, state
  FROM document_files`;

/** Newest first. */
export async function listDocuments(
  database: Database,
  patientId: string,
  limit: number,
): Promise<{ entries: DocumentEntry[]; totalCount: number }> {
  const rows = await database.query<{
    payload: string;
    state: FileState | null;
  }>(
    `SELECT payload, state FROM documents LEFT JOIN document_files ON document_id = id
     WHERE patient_id = ? ORDER BY uploaded_at DESC LIMIT ?`,
    [patientId, limit],
  );
  const [{ count }] = await database.query<{ count: number }>(
    'SELECT COUNT(*) AS count FROM documents WHERE patient_id = ?',
    [patientId],
  );
  return {
    entries: rows.map(row => ({
      record: JSON.parse(row.payload),
      fileState: row.state,
    })),
    totalCount: count,
  };
}

export async function findFile(
  database: Database,
  documentId: string,
): Promise<DocumentFile | null> {
  const [file] = await database.query<DocumentFile>(
    `${SELECT_FILES} WHERE document_id = ?`,
    [documentId],
  );
  return file ?? null;
}

export function listFiles(database: Database): Promise<DocumentFile[]> {
  return database.query(SELECT_FILES);
}

/** Files to upload, oldest first. The server accepts one only after its record. */
export function listUploadableFiles(
  database: Database,
): Promise<DocumentFile[]> {
  return database.query(
    `${SELECT_FILES} WHERE state = 'attached'
     AND document_id NOT IN (SELECT record_id FROM outbox) ORDER BY rowid`,
  );
}

/** The number of files that exist only on this phone. */
export async function countPendingUploads(database: Database): Promise<number> {
  const [{ count }] = await database.query<{ count: number }>(
    "SELECT COUNT(*) AS count FROM document_files WHERE state IN ('attached', 'failed')",
  );
  return count;
}

export function buildSaveFileStatement(file: DocumentFile): SqlStatement {
  return [
    'INSERT OR REPLACE INTO document_files (document_id, stored_name, state) VALUES (?, ?, ?)',
    [file.documentId, file.storedName, file.state],
  ];
}

export function buildRemoveFileStatement(documentId: string): SqlStatement {
  return ['DELETE FROM document_files WHERE document_id = ?', [documentId]];
}

export function setFileState(
  database: Database,
  documentId: string,
  state: FileState,
): Promise<void> {
  return database.write(
    [
      [
        'UPDATE document_files SET state = ? WHERE document_id = ?',
        [state, documentId],
      ],
    ],
    [FILE_TABLE],
  );
}

/** Queues each upload again that the server no longer has, as after a restore from backup. */
export function requeueLostUploads(database: Database): Promise<void> {
  return database.write(
    [
      [
        `UPDATE document_files SET state = 'attached' WHERE state = 'uploaded'
         AND EXISTS (SELECT 1 FROM documents WHERE id = document_id AND storage_id IS NULL)`,
      ],
    ],
    [FILE_TABLE],
  );
}

/** Keeps an 'attached' file: the server may hold its record for an admin, and accept the upload. */
export function removeFilesWithoutRecord(database: Database): Promise<void> {
  return database.write(
    [
      [
        `DELETE FROM document_files WHERE state != 'attached'
         AND NOT EXISTS (SELECT 1 FROM documents WHERE id = document_id)`,
      ],
    ],
    [FILE_TABLE],
  );
}
