import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import type { Database } from '../database/Database';
import {
  buildDeleteStatement,
  buildUpsertStatement,
} from '../database/recordStatements';
import type { RecordStore } from '../database/RecordStore';
import { RECORD_TABLES } from '../database/tables';
import type { Entity, RecordsByEntity } from '../domain/records';
import type { DeviceServices } from '../services';
import { createEmitter, type Unsubscribe } from '../utils/emitter';
import { createSerialTask } from '../utils/serialTask';

export interface SyncStatus {
  isSyncing: boolean;
  pendingCount: number;
  failedCount: number;
  lastSyncedAt: number | null;
}

export interface SyncOptions {
  userId: string;
  api: ApiClient;
  database: Database;
  records: RecordStore;
  services: Pick<
    DeviceServices,
    'appState' | 'clock' | 'connectivity' | 'crashReporter'
  >;
  onStatusChange(status: Partial<SyncStatus>): void;
}

interface OutboxRow {
  id: string;
  entity: Entity;
  record_id: string;
  op: 'upsert' | 'delete';
  payload: string;
}

export class SyncEngine {
  private subscriptions: Unsubscribe[] = [];
  private readonly syncedEmitter = createEmitter();
  private readonly revocationEmitter = createEmitter();
  private isStopped = false;

  constructor(private readonly options: SyncOptions) {}

  /** Pushes, then pulls. Never rejects. */
  readonly syncNow = createSerialTask(async () => {
    const { database, services, onStatusChange } = this.options;
    if (this.isStopped) {
      return;
    }
    try {
      if (services.connectivity.isOnline()) {
        await this.push();
        await this.pull();
        onStatusChange({ lastSyncedAt: services.clock.getTime() });
        this.syncedEmitter.emit();
      }
      const [{ count }] = await database.query<{ count: number }>(
        'SELECT COUNT(*) AS count FROM outbox',
      );
      onStatusChange({ pendingCount: count });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        services.crashReporter.report(error);
      }
    }
  });

  /** Calls `listener` after each sync that reached the server. */
  onSynced(listener: () => void): Unsubscribe {
    return this.syncedEmitter.subscribe(listener);
  }

  /** Calls `listener` when pull reports that the user left or lost an organization. */
  onScopeRevoked(listener: () => void): Unsubscribe {
    return this.revocationEmitter.subscribe(listener);
  }

  start(): void {
    const { database, services } = this.options;
    this.subscriptions = [
      database.subscribe(['outbox'], this.syncNow),
      services.connectivity.subscribe(this.syncNow),
      services.appState.subscribe(this.syncNow),
    ];
    this.syncNow();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    await this.syncNow();
  }

  private async push(): Promise<void> {
    const { api, database } = this.options;
    const rows = await database.query<OutboxRow>(
      'SELECT * FROM outbox WHERE is_failed = 0 ORDER BY sequence LIMIT 500',
    );
    if (rows.length === 0) {
      return;
    }
    const items = rows.map(row => ({
      id: row.id,
      entity: row.entity,
      recordId: row.record_id,
      op: row.op,
      payload: JSON.parse(row.payload),
    }));
    const { results } = await api.post('/sync/push', { body: { items } });
    await database.write(
      results.map(({ id, status }) => [
        status < 300
          ? 'DELETE FROM outbox WHERE id = ?'
          : 'UPDATE outbox SET is_failed = 1 WHERE id = ?',
        [id],
      ]),
      ['outbox'],
    );
  }

  private async pull(): Promise<void> {
    const { api, database, records } = this.options;
    const [state] = await database.query<{ value: string }>(
      "SELECT value FROM sync_state WHERE key = 'cursor'",
    );
    const page = await api.get('/sync/pull', {
      query: { since: state?.value },
    });
    await records.transact(async transaction => {
      const pending = await database.query<OutboxRow>(
        'SELECT record_id FROM outbox',
      );
      for (const { entity, recordId, payload, version } of page.changes) {
        if (!pending.some(row => row.record_id === recordId)) {
          transaction.execute(
            RECORD_TABLES[entity].name,
            payload
              ? buildUpsertStatement(
                  entity,
                  payload as RecordsByEntity[Entity],
                  version,
                )
              : buildDeleteStatement(entity, recordId),
          );
        }
      }
      transaction.execute('sync_state', [
        "INSERT OR REPLACE INTO sync_state VALUES ('cursor', ?)",
        [page.cursor],
      ]);
    });
    if (page.hasMore) {
      await this.pull();
    }
  }
}
