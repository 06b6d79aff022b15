import type { Database } from './Database';
import type { StatementSink } from './recordStatements';

export interface SyncState {
  cursor: string;
  epoch: string | null;
  lastSyncedAt: number | null;
  /** The size of the download under way, in the unit of pull's `remainingCount`. */
  download: { totalCount: number; remainingCount: number } | null;
  /** Revoked scopes whose records have been removed from their tables. */
  hiddenScopeIds: string[];
  /** Hidden scopes that may still have Outbox items. */
  purgingScopeIds: string[];
}

const INITIAL_STATE: SyncState = {
  cursor: '',
  epoch: null,
  lastSyncedAt: null,
  download: null,
  hiddenScopeIds: [],
  purgingScopeIds: [],
};

export async function loadSyncState(database: Database): Promise<SyncState> {
  const rows = await database.query<{ key: string; value: string }>(
    'SELECT key, value FROM sync_state',
  );
  const entries = rows.map(({ key, value }) => [key, JSON.parse(value)]);
  return { ...INITIAL_STATE, ...Object.fromEntries(entries) };
}

export function writeSyncState(
  sink: StatementSink,
  changes: Partial<SyncState>,
): void {
  for (const [key, value] of Object.entries(changes)) {
    sink.execute('sync_state', [
      'INSERT OR REPLACE INTO sync_state (key, value) VALUES (?, ?)',
      [key, JSON.stringify(value)],
    ]);
  }
}
