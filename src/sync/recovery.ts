import { ENTITIES, type StatementSink } from '../database/recordStatements';
import { writeSyncState } from '../database/syncStateRepository';
import { RECORD_TABLES } from '../database/tables';
import type { Entity } from '../domain/records';

/** The entities that a phone can push, with the author's column where only the author may. */
const AUTHOR_COLUMNS: Partial<Record<Entity, string | null>> = {
  patient: null,
  appointment: null,
  visit: 'clinician_id',
  note: 'author_id',
  addendum: 'author_id',
  document: null,
  trip: null,
  mileageRate: null,
  threadRead: null,
};

const RANDOM_UUID = `lower(${[4, 2, 2, 2, 6]
  .map(byteCount => `hex(randomblob(${byteCount}))`)
  .join(" || '-' || ")})`;

const INSERT_ITEMS = `
  INSERT INTO outbox (id, entity, entity_rank, base_version, is_recovery, record_id, op, payload)
  SELECT ${RANDOM_UUID}, ?, ?, 0, 1,`;
const HAS_NO_ITEM = 'NOT IN (SELECT record_id FROM outbox WHERE entity = ?)';

/**
 * Answers a restore of the server from a backup: deletes nothing, queues a copy of each record
 * and tombstone, and forgets the versions and the cursor of the earlier epoch.
 */
export function startRecovery(
  sink: StatementSink,
  { userId, epoch }: { userId: string; epoch: string },
): void {
  sink.execute('outbox', [
    'UPDATE outbox SET changed_fields = NULL, base_version = CASE WHEN base_version IS NOT NULL THEN 0 END',
  ]);
  sink.execute('server_copies', ['UPDATE server_copies SET version = 0']);
  ENTITIES.forEach((entity, rank) => {
    const table = RECORD_TABLES[entity].name;
    const authorColumn = AUTHOR_COLUMNS[entity];
    sink.execute(table, [`UPDATE ${table} SET version = 0 WHERE version > 0`]);
    if (authorColumn === undefined) {
      return;
    }
    sink.execute('outbox', [
      `${INSERT_ITEMS} id, 'upsert', payload FROM ${table}
       WHERE id ${HAS_NO_ITEM} ${
        authorColumn ? `AND ${authorColumn} = ?` : ''
      }`,
      [entity, rank, entity, ...(authorColumn ? [userId] : [])],
    ]);
    sink.execute('outbox', [
      `${INSERT_ITEMS} record_id, 'delete', '{"updatedAt":"' || deleted_at || '"}' FROM server_copies
       WHERE entity = ? AND deleted_at IS NOT NULL AND record_id ${HAS_NO_ITEM}`,
      [entity, rank, entity, entity],
    ]);
  });
  writeSyncState(sink, { epoch, cursor: '', download: null });
}
