import { createId } from '../domain/ids';
import {
  getDeclaredOrgId,
  getRecordKey,
  isSigned,
  listChangedFields,
  stampEdit,
  type AnyRecord,
  type RecordReference,
} from '../domain/syncRules';
import type { Database } from './Database';
import {
  deleteItem,
  loadItemsByRecord,
  type OutboxItem,
} from './outboxRepository';
import { queryByIds } from './queryByIds';
import {
  deleteRow,
  ENTITIES,
  writeRow,
  type ServerPosition,
  type StatementSink,
} from './recordStatements';
import {
  loadServerCopies,
  writeServerCopy,
  type ServerCopy,
} from './serverCopyRepository';
import { RECORD_TABLES } from './tables';

export interface LocalEdit extends RecordReference {
  /** Null for a delete. */
  record: object | null;
}

export interface StoredRow extends ServerPosition {
  record: AnyRecord;
}

interface RecordHistory {
  row: StoredRow | undefined;
  items: OutboxItem[];
  copy: ServerCopy | undefined;
}

type ItemContent = Pick<OutboxItem, 'op' | 'payload' | 'changedFields'>;

/** Keyed by `getRecordKey`. */
export async function loadRows(
  database: Database,
  references: readonly RecordReference[],
): Promise<Map<string, StoredRow>> {
  const rowsByKey = new Map<string, StoredRow>();
  for (const entity of new Set(references.map(each => each.entity))) {
    const rows = await queryByIds<ServerPosition & { payload: string }>(
      database,
      `SELECT version, scope_id AS scopeId, payload FROM ${RECORD_TABLES[entity].name} WHERE id IN (:ids)`,
      references
        .filter(each => each.entity === entity)
        .map(each => each.recordId),
    );
    for (const { payload, ...position } of rows) {
      const record: AnyRecord = JSON.parse(payload);
      const key = getRecordKey({ entity, recordId: record.id });
      rowsByKey.set(key, { ...position, record });
    }
  }
  return rowsByKey;
}

/** Adds the row and the Outbox item of each edit. `edits` holds at most one edit per record. */
export async function writeLocalEdits(
  database: Database,
  sink: StatementSink,
  edits: LocalEdit[],
  timeMs: number,
): Promise<void> {
  const recordIds = edits.map(edit => edit.recordId);
  const [rows, items, copies] = await Promise.all([
    loadRows(database, edits),
    loadItemsByRecord(database, recordIds),
    loadServerCopies(database, recordIds),
  ]);
  for (const edit of edits) {
    const key = getRecordKey(edit);
    const history = {
      row: rows.get(key),
      items: items.get(key) ?? [],
      copy: copies.get(key),
    };
    if (edit.record || history.row) {
      writeLocalEdit(sink, edit, history, timeMs);
    }
  }
}

function writeLocalEdit(
  sink: StatementSink,
  edit: LocalEdit,
  history: RecordHistory,
  timeMs: number,
): void {
  const { row, items, copy } = history;
  const previous = items[items.length - 1]?.payload ?? row?.record;
  const payload = {
    ...(edit.record ?? row?.record),
    updatedAt: stampEdit(timeMs, previous?.updatedAt ?? copy?.deletedAt),
  } as AnyRecord;
  // The server turns an edit of signed text into an addendum, so the row stays as it is.
  const isLocked = !!row && isSigned(row.record) && !items.some(isFailed);

  if (row && row.version !== null && items.length === 0) {
    const { version, scopeId, record } = row;
    const copyFields = { version, scopeId, payload: record, deletedAt: null };
    writeServerCopy(sink, { ...edit, ...copyFields });
  }
  if (!isLocked && edit.record) {
    const version = row?.version ?? null;
    const scopeId =
      row && version !== null
        ? row.scopeId
        : getDeclaredOrgId(edit.entity, payload);
    writeRow(sink, edit.entity, payload, { version, scopeId });
  } else if (!isLocked) {
    deleteRow(sink, edit);
  }
  enqueueEdit(sink, edit, history, {
    op: edit.record ? 'upsert' : 'delete',
    payload,
    changedFields:
      edit.record && row && !isLocked
        ? listChangedFields(row.record, payload)
        : null,
  });
}

function isFailed(item: OutboxItem): boolean {
  return item.state === 'failed';
}

function enqueueEdit(
  sink: StatementSink,
  reference: RecordReference,
  { row, items, copy }: RecordHistory,
  content: ItemContent,
): void {
  const lastItem = items[items.length - 1];
  if (!lastItem) {
    const baseVersion = row?.version ?? copy?.version ?? 0;
    insertItem(sink, reference, baseVersion, content);
  } else if (items.some(isFailed)) {
    items.forEach(item => deleteItem(sink, item));
    insertItem(sink, reference, items[0].baseVersion, {
      ...content,
      changedFields: null,
    });
  } else if (isMergeable(lastItem, row)) {
    deleteItem(sink, lastItem);
    insertItem(sink, reference, lastItem.baseVersion, {
      ...content,
      changedFields: lastItem.changedFields &&
        content.changedFields && [
          ...new Set([...lastItem.changedFields, ...content.changedFields]),
        ],
    });
  } else {
    insertItem(sink, reference, null, content);
  }
}

/** Nothing replaces a signature, and edits after one are not built on each other. */
function isMergeable(item: OutboxItem, row: StoredRow | undefined): boolean {
  const isRowSigned = !!row && isSigned(row.record);
  return item.attempts === 0 && !item.isRecovery && !isRowSigned;
}

function insertItem(
  sink: StatementSink,
  { entity, recordId }: RecordReference,
  baseVersion: number | null,
  { op, payload, changedFields }: ItemContent,
): void {
  sink.execute('outbox', [
    'INSERT INTO outbox (id, entity, entity_rank, record_id, op, base_version, changed_fields, payload) VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
    [
      createId(),
      entity,
      ENTITIES.indexOf(entity),
      recordId,
      op,
      baseVersion,
      changedFields && baseVersion !== 0 ? JSON.stringify(changedFields) : null,
      JSON.stringify(payload),
    ],
  ]);
}
