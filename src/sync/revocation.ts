import type { Database } from '../database/Database';
import { ENTITIES, type StatementSink } from '../database/recordStatements';
import { loadSyncState, writeSyncState } from '../database/syncStateRepository';
import { RECORD_TABLES } from '../database/tables';
import { PARENT_LINKS } from '../domain/syncRules';
import type { SyncContext } from './context';

const REQUEUE_AS_REVOKED = `UPDATE outbox SET revoked_scope_id = ?, state = 'queued', error = NULL, changed_fields = NULL`;

/**
 * Removes a scope's records from their tables. Its Outbox items carry their own payloads, and
 * are sent again so that the server can quarantine them.
 */
function hideScope(sink: StatementSink, scopeId: string): void {
  for (const entity of ENTITIES) {
    const table = RECORD_TABLES[entity].name;
    const link = PARENT_LINKS[entity];
    if (link) {
      // A record that the server has not acknowledged takes its parent's scope.
      sink.execute(table, [
        `UPDATE ${table} SET scope_id = ? WHERE ${link.column} IN
         (SELECT id FROM ${
           RECORD_TABLES[link.entity].name
         } WHERE scope_id = ?)`,
        [scopeId, scopeId],
      ]);
    }
    sink.execute('outbox', [
      `${REQUEUE_AS_REVOKED} WHERE entity = ? AND record_id IN (SELECT id FROM ${table} WHERE scope_id = ?)`,
      [scopeId, entity, scopeId],
    ]);
  }
  sink.execute('outbox', [
    `${REQUEUE_AS_REVOKED} WHERE EXISTS (SELECT 1 FROM server_copies AS copy
     WHERE copy.record_id = outbox.record_id AND copy.entity = outbox.entity AND copy.scope_id = ?)`,
    [scopeId, scopeId],
  ]);
  const tables = ENTITIES.map(entity => RECORD_TABLES[entity].name);
  for (const table of [...tables, 'server_copies']) {
    sink.execute(table, [`DELETE FROM ${table} WHERE scope_id = ?`, [scopeId]]);
  }
  sink.execute('replaced_edits', [
    'DELETE FROM replaced_edits WHERE source_scope_id = ?',
    [scopeId],
  ]);
}

async function hasRecords(database: Database, scopeId: string) {
  const lookups = ENTITIES.map(
    entity => `SELECT 1 FROM ${RECORD_TABLES[entity].name} WHERE scope_id = ?`,
  );
  const rows = await database.query(
    `${lookups.join(' UNION ALL ')} LIMIT 1`,
    lookups.map(() => scopeId),
  );
  return rows.length > 0;
}

/** Hides each newly revoked scope. Returns those of which the phone had records. */
export async function applyRevokedScopes(
  database: Database,
  sink: StatementSink,
  revokedIds: string[],
): Promise<string[]> {
  const { hiddenScopeIds, purgingScopeIds } = await loadSyncState(database);
  const lostIds: string[] = [];
  for (const scopeId of revokedIds.filter(id => !hiddenScopeIds.includes(id))) {
    if (await hasRecords(database, scopeId)) {
      lostIds.push(scopeId);
      hideScope(sink, scopeId);
    }
  }
  // A scope that pull no longer names has been rejoined, and is pulled from zero.
  for (const scopeId of hiddenScopeIds.filter(id => !revokedIds.includes(id))) {
    sink.execute('outbox', [
      'UPDATE outbox SET revoked_scope_id = NULL WHERE revoked_scope_id = ?',
      [scopeId],
    ]);
  }
  writeSyncState(sink, {
    hiddenScopeIds: revokedIds,
    purgingScopeIds: revokedIds.filter(
      id => lostIds.includes(id) || purgingScopeIds.includes(id),
    ),
  });
  return lostIds;
}

/** Calls `onPurged` for each hidden scope whose Outbox items have all been acknowledged. */
export async function finishPurges(
  { database, records }: SyncContext,
  onPurged: (scopeId: string) => void,
): Promise<void> {
  const { purgingScopeIds } = await loadSyncState(database);
  if (purgingScopeIds.length === 0) {
    return;
  }
  const rows = await database.query<{ scopeId: string }>(
    'SELECT DISTINCT revoked_scope_id AS scopeId FROM outbox WHERE revoked_scope_id IS NOT NULL',
  );
  const waitingIds = rows.map(row => row.scopeId);
  purgingScopeIds
    .filter(id => !waitingIds.includes(id))
    .forEach(id => onPurged(id));
  await records.transact(transaction =>
    writeSyncState(transaction, { purgingScopeIds: waitingIds }),
  );
}
