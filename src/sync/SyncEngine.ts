import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import type { Database } from '../database/Database';
import { countOutbox, type OutboxCounts } from '../database/outboxRepository';
import type { RecordStore } from '../database/RecordStore';
import { countReplacedEdits } from '../database/syncOverviewRepository';
import {
  loadSyncState,
  writeSyncState,
  type SyncState,
} from '../database/syncStateRepository';
import type { DeviceServices } from '../services';
import { createEmitter, type Unsubscribe } from '../utils/emitter';
import { reportUnexpectedError } from '../utils/reportUnexpectedError';
import { createSerialTask } from '../utils/serialTask';
import type { SyncContext } from './context';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { finishPurges } from './revocation';
import { SyncTimer } from './SyncTimer';

export interface SyncStatus extends OutboxCounts {
  replacedCount: number;
  isSyncing: boolean;
  /** The last attempt failed, and another is scheduled. */
  isRetrying: boolean;
  lastSyncedAt: number | null;
  /** From 0 to 1 during a pull of several pages, such as the first. */
  downloadProgress: number | null;
}

export interface SyncOptions {
  userId: string;
  api: ApiClient;
  database: Database;
  records: RecordStore;
  services: Pick<
    DeviceServices,
    'appState' | 'backgroundFetch' | 'clock' | 'connectivity' | 'crashReporter'
  >;
  onStatusChange(status: Partial<SyncStatus>): void;
}

function getProgress(download: SyncState['download']): number | null {
  return download && 1 - download.remainingCount / download.totalCount;
}

/** Runs push and pull, one sync at a time, and reports their status. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly timer = new SyncTimer(() => this.syncNow());
  private readonly syncedEmitter = createEmitter();
  private readonly revokedEmitter = createEmitter<string>();
  private readonly purgedEmitter = createEmitter<string>();
  private readonly stopEmitter = createEmitter();
  private subscriptions: Unsubscribe[] = [];
  private state: 'created' | 'started' | 'stopped' = 'created';

  constructor(private readonly options: SyncOptions) {
    const { userId, database, records } = options;
    this.context = { userId, database, records, send: this.send.bind(this) };
  }

  /** Pushes, then pulls, whatever the backoff. Never rejects. */
  readonly syncNow = createSerialTask(async () => {
    this.timer.cancel();
    let hasFailed = false;
    if (!this.isStopped() && this.options.services.connectivity.isOnline()) {
      this.setStatus({ isSyncing: true });
      try {
        await this.synchronize();
      } catch (error) {
        hasFailed = true;
        reportUnexpectedError(this.options.services, error);
      }
    }
    await this.refreshStatus();
    this.setStatus({ isSyncing: false, isRetrying: hasFailed });
    if (this.state === 'started') {
      this.timer.scheduleAfterRun(hasFailed);
    }
  });

  /** Calls `listener` after each sync that reached the server. */
  onSynced(listener: () => void): Unsubscribe {
    return this.syncedEmitter.subscribe(listener);
  }

  /** Calls `listener` once the records of an organization that the user left or lost are hidden. */
  onScopeRevoked(listener: (scopeId: string) => void): Unsubscribe {
    return this.revokedEmitter.subscribe(listener);
  }

  /** Calls `listener` once the server has acknowledged all pending work of a revoked scope. */
  onScopePurged(listener: (scopeId: string) => void): Unsubscribe {
    return this.purgedEmitter.subscribe(listener);
  }

  start(): void {
    const { database, records, services } = this.options;
    this.state = 'started';
    this.subscriptions = [
      database.subscribe(['outbox', 'replaced_edits'], this.refreshStatus),
      records.onEdit(() => {
        // Timers do not fire while Android has the app in the background.
        if (services.appState.getStatus() === 'background') {
          this.syncNow();
        } else {
          this.timer.scheduleAfterEdit();
        }
      }),
      services.connectivity.subscribe(this.syncNow),
      services.appState.subscribe(status => {
        if (status !== 'inactive') {
          this.syncNow();
        }
      }),
      services.backgroundFetch.subscribe(this.syncNow),
    ];
    this.refreshStatus();
    this.syncNow();
  }

  /** Abandons a request under way. Its items stay in the Outbox, and repeating them is safe. */
  async stop(): Promise<void> {
    this.state = 'stopped';
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.stopEmitter.emit();
    await this.syncNow();
  }

  private isStopped(): boolean {
    return this.state === 'stopped';
  }

  private async synchronize(): Promise<void> {
    const { records, services } = this.options;
    let pushError: unknown;
    let pullOutcome;
    do {
      pushError = await pushOutbox(this.context).catch(error => {
        // A server that refused the push can still serve a pull, which also learns a new epoch.
        if (error instanceof ApiError && error.status && error.status !== 401) {
          return error;
        }
        throw error;
      });
      pullOutcome = await pullChanges(this.context, {
        onPageStored: download =>
          this.setStatus({ downloadProgress: getProgress(download) }),
        onScopeRevoked: this.revokedEmitter.emit,
      });
    } while (pullOutcome === 'requeued');
    await finishPurges(this.context, this.purgedEmitter.emit);
    if (pushError) {
      throw pushError;
    }
    await records.transact(transaction =>
      writeSyncState(transaction, { lastSyncedAt: services.clock.getTime() }),
    );
    if (!this.isStopped()) {
      this.syncedEmitter.emit();
    }
  }

  private send<Reply>(request: (api: ApiClient) => Promise<Reply>) {
    return new Promise<Reply>((resolve, reject) => {
      const abandon = () => reject(new ApiError(null, 'unreachable'));
      // After a sign-out the client may already hold another user's token.
      if (this.isStopped()) {
        abandon();
      } else {
        const unsubscribe = this.stopEmitter.subscribe(abandon);
        request(this.options.api).then(resolve, reject).finally(unsubscribe);
      }
    });
  }

  private readonly refreshStatus = createSerialTask(async () => {
    if (this.isStopped()) {
      return;
    }
    try {
      const [counts, replacedCount, { lastSyncedAt, download }] =
        await Promise.all([
          countOutbox(this.options.database),
          countReplacedEdits(this.options.database),
          loadSyncState(this.options.database),
        ]);
      const downloadProgress = getProgress(download);
      this.setStatus({
        ...counts,
        replacedCount,
        lastSyncedAt,
        downloadProgress,
      });
    } catch (error) {
      reportUnexpectedError(this.options.services, error);
    }
  });

  private setStatus(status: Partial<SyncStatus>): void {
    if (!this.isStopped()) {
      this.options.onStatusChange(status);
    }
  }
}
