import {
  getRecordKey,
  type AnyRecord,
  type RecordReference,
} from '../domain/syncRules';
import type { Database } from './Database';
import { loadItemsByRecord } from './outboxRepository';
import { queryByIds } from './queryByIds';
import { deleteRow, writeRow, type StatementSink } from './recordStatements';

/** A record as the server holds it. `payload` is null, and `deletedAt` set, once it is deleted. */
export interface ServerCopy extends RecordReference {
  version: number;
  scopeId: string | null;
  payload: AnyRecord | null;
  deletedAt: string | null;
}

type ServerCopyRow = Omit<ServerCopy, 'payload'> & { payload: string | null };

/** Keyed by `getRecordKey`. */
export async function loadServerCopies(
  database: Database,
  recordIds: readonly string[],
): Promise<Map<string, ServerCopy>> {
  const rows = await queryByIds<ServerCopyRow>(
    database,
    `SELECT entity, record_id AS recordId, version, scope_id AS scopeId, deleted_at AS deletedAt, payload
     FROM server_copies WHERE record_id IN (:ids)`,
    recordIds,
  );
  return new Map(
    rows.map(row => [
      getRecordKey(row),
      { ...row, payload: row.payload && JSON.parse(row.payload) },
    ]),
  );
}

export function writeServerCopy(sink: StatementSink, copy: ServerCopy): void {
  sink.execute('server_copies', [
    'INSERT OR REPLACE INTO server_copies (record_id, entity, version, scope_id, deleted_at, payload) VALUES (?, ?, ?, ?, ?, ?)',
    [
      copy.recordId,
      copy.entity,
      copy.version,
      copy.scopeId,
      copy.deletedAt,
      copy.payload && JSON.stringify(copy.payload),
    ],
  ]);
}

export function deleteServerCopy(
  sink: StatementSink,
  { entity, recordId }: RecordReference,
): void {
  sink.execute('server_copies', [
    'DELETE FROM server_copies WHERE record_id = ? AND entity = ?',
    [recordId, entity],
  ]);
}

/**
 * Makes `copy` the phone's state of a record that has no Outbox item. A deletion stays as a
 * tombstone, which gives a re-created record its base version and outlasts a restored backup.
 */
export function applyServerCopy(
  sink: StatementSink,
  copy: ServerCopy,
  hasStoredCopy = true,
): void {
  if (copy.payload) {
    writeRow(sink, copy.entity, copy.payload, copy);
    if (hasStoredCopy) {
      deleteServerCopy(sink, copy);
    }
  } else {
    deleteRow(sink, copy);
    writeServerCopy(sink, copy);
  }
}

/** A record with a pending edit keeps the edit, and the server's copy is stored beside it. */
export async function storeServerCopies(
  database: Database,
  sink: StatementSink,
  copies: readonly ServerCopy[],
): Promise<void> {
  const recordIds = copies.map(copy => copy.recordId);
  const [items, storedCopies] = await Promise.all([
    loadItemsByRecord(database, recordIds),
    loadServerCopies(database, recordIds),
  ]);
  for (const copy of copies) {
    const key = getRecordKey(copy);
    if (items.has(key)) {
      writeServerCopy(sink, copy);
    } else {
      applyServerCopy(sink, copy, storedCopies.has(key));
    }
  }
}

/** Drops a record's unsynchronized edits, and returns it to the server's state. */
export function revertRecord(
  sink: StatementSink,
  reference: RecordReference,
  copy: ServerCopy | undefined,
): void {
  sink.execute('outbox', [
    'DELETE FROM outbox WHERE record_id = ? AND entity = ?',
    [reference.recordId, reference.entity],
  ]);
  if (copy) {
    applyServerCopy(sink, copy);
  } else {
    deleteRow(sink, reference);
  }
}
