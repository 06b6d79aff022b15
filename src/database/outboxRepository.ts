import type { Schemas } from '../domain/records';
import {
  getRecordKey,
  type AnyRecord,
  type RecordReference,
} from '../domain/syncRules';
import type { Database } from './Database';
import { buildStatementsByIds, queryByIds } from './queryByIds';
import type { StatementSink } from './recordStatements';

export interface OutboxItem extends RecordReference {
  sequence: number;
  id: string;
  op: 'upsert' | 'delete';
  /** Null while an earlier item of the record awaits its result. */
  baseVersion: number | null;
  /** The fields that differ from the base version. Null if the whole payload must be sent. */
  changedFields: string[] | null;
  /** An item that has been sent is immutable. */
  attempts: number;
  /** "blocked": the server lacks the record's parent, which is still in the Outbox. */
  state: 'queued' | 'blocked' | 'failed';
  error: Schemas['ErrorResponse'] | null;
  isRecovery: 0 | 1;
  revokedScopeId: string | null;
  /** For a delete, the record as it last was. */
  payload: AnyRecord;
}

export interface OutboxCounts {
  pendingCount: number;
  failedCount: number;
}

type JsonColumn = 'changedFields' | 'error' | 'payload';
type OutboxRow = Omit<OutboxItem, JsonColumn> &
  Record<JsonColumn, string | null>;

const SELECT_ITEMS = `
  SELECT sequence, id, entity, record_id AS recordId, op, base_version AS baseVersion,
    changed_fields AS changedFields, attempts, state, error, is_recovery AS isRecovery,
    revoked_scope_id AS revokedScopeId, payload
  FROM outbox`;
// Read markers and dismissals synchronize too, but are not work that the user could lose.
const IS_USER_CHANGE = "entity NOT IN ('threadRead', 'replacedEdit')";

function parseItem(row: OutboxRow): OutboxItem {
  return {
    ...row,
    changedFields: JSON.parse(row.changedFields ?? 'null'),
    error: JSON.parse(row.error ?? 'null'),
    payload: JSON.parse(row.payload ?? 'null'),
  };
}

async function queryItems(database: Database, clauses: string, limit: number) {
  const sql = `${SELECT_ITEMS} ${clauses} LIMIT ?`;
  return (await database.query<OutboxRow>(sql, [limit])).map(parseItem);
}

/** Each record's items, oldest first, keyed by `getRecordKey`. */
export async function loadItemsByRecord(
  database: Database,
  recordIds: readonly string[],
): Promise<Map<string, OutboxItem[]>> {
  const rows = await queryByIds<OutboxRow>(
    database,
    `${SELECT_ITEMS} WHERE record_id IN (:ids) ORDER BY sequence`,
    [...new Set(recordIds)],
  );
  const itemsByRecord = new Map<string, OutboxItem[]>();
  for (const row of rows) {
    const key = getRecordKey(row);
    itemsByRecord.set(key, [...(itemsByRecord.get(key) ?? []), parseItem(row)]);
  }
  return itemsByRecord;
}

/** At most one item per record, parents first. */
export function listSendableItems(database: Database, limit: number) {
  return queryItems(
    database,
    "WHERE state = 'queued' AND base_version IS NOT NULL ORDER BY entity_rank, sequence",
    limit,
  );
}

export function listFailedItems(database: Database, limit: number) {
  return queryItems(
    database,
    `WHERE state = 'failed' AND ${IS_USER_CHANGE} ORDER BY entity_rank, sequence`,
    limit,
  );
}

/** The first item of each record that is waiting, newest first. */
export function listWaitingItems(database: Database, limit: number) {
  return queryItems(
    database,
    `WHERE state != 'failed' AND base_version IS NOT NULL AND ${IS_USER_CHANGE} ORDER BY sequence DESC`,
    limit,
  );
}

/** The first item of each record that the server does not have. */
export function listCreationItems(database: Database) {
  return queryItems(
    database,
    'WHERE base_version = 0 ORDER BY entity_rank',
    -1,
  );
}

/** Counts records, not items. */
export async function countOutbox(database: Database): Promise<OutboxCounts> {
  const [{ recordCount, failedCount }] = await database.query<{
    recordCount: number;
    failedCount: number;
  }>(
    `SELECT COUNT(base_version) AS recordCount, COUNT(CASE WHEN state = 'failed' THEN 1 END) AS failedCount
     FROM outbox WHERE ${IS_USER_CHANGE}`,
  );
  return { pendingCount: recordCount - failedCount, failedCount };
}

export async function countUnsyncedChanges(
  database: Database,
): Promise<number> {
  const { pendingCount, failedCount } = await countOutbox(database);
  return pendingCount + failedCount;
}

/**
 * The items that are still the only one of their record, outside a revoked scope. Maps each one's
 * id to the version of the server's copy that is stored beside it, or to -1.
 */
export async function loadSoleItems(
  database: Database,
  items: readonly OutboxItem[],
): Promise<Map<string, number>> {
  const isSameRecord = 'record_id = item.record_id AND entity = item.entity';
  const rows = await queryByIds<{ id: string; version: number | null }>(
    database,
    `SELECT id, (SELECT version FROM server_copies WHERE ${isSameRecord}) AS version
     FROM outbox AS item
     WHERE sequence IN (:ids) AND revoked_scope_id IS NULL
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE ${isSameRecord} AND sequence != item.sequence)`,
    items.map(item => item.sequence),
  );
  return new Map(rows.map(({ id, version }) => [id, version ?? -1]));
}

function executeForItems(
  sink: StatementSink,
  table: string,
  sql: string,
  items: readonly OutboxItem[],
): void {
  const sequences = items.map(item => item.sequence);
  for (const statement of buildStatementsByIds(sql, sequences)) {
    sink.execute(table, statement);
  }
}

export function incrementAttempts(
  sink: StatementSink,
  items: readonly OutboxItem[],
): void {
  executeForItems(
    sink,
    'outbox',
    'UPDATE outbox SET attempts = attempts + 1 WHERE sequence IN (:ids)',
    items,
  );
}

/** Deletes `items`, and the server's copies that were stored beside them. */
export function deleteItemsWithCopies(
  sink: StatementSink,
  items: readonly OutboxItem[],
): void {
  executeForItems(
    sink,
    'server_copies',
    `DELETE FROM server_copies WHERE rowid IN (
       SELECT server_copies.rowid FROM outbox JOIN server_copies USING (record_id, entity) WHERE sequence IN (:ids))`,
    items,
  );
  executeForItems(
    sink,
    'outbox',
    'DELETE FROM outbox WHERE sequence IN (:ids)',
    items,
  );
}

export function deleteItem(sink: StatementSink, item: OutboxItem): void {
  sink.execute('outbox', [
    'DELETE FROM outbox WHERE sequence = ?',
    [item.sequence],
  ]);
}

export function setItemState(
  sink: StatementSink,
  item: OutboxItem,
  state: OutboxItem['state'],
  error: OutboxItem['error'] = null,
): void {
  sink.execute('outbox', [
    'UPDATE outbox SET state = ?, error = ? WHERE sequence = ?',
    [state, error && JSON.stringify(error), item.sequence],
  ]);
}

export function setItemBase(
  sink: StatementSink,
  item: OutboxItem,
  baseVersion: number | null,
  changedFields: string[] | null,
): void {
  sink.execute('outbox', [
    'UPDATE outbox SET base_version = ?, changed_fields = ? WHERE sequence = ?',
    [
      baseVersion,
      changedFields && JSON.stringify(changedFields),
      item.sequence,
    ],
  ]);
}

export function requeueItems(
  sink: StatementSink,
  state: 'blocked' | 'failed',
): void {
  sink.execute('outbox', [
    "UPDATE outbox SET state = 'queued', error = NULL WHERE state = ?",
    [state],
  ]);
}
