import type { ApiClient } from '../api/client';
import type { Database } from '../database/Database';
import type { RecordStore } from '../database/RecordStore';
import type { RootState } from '../redux/rootReducer';
import type { AppDispatch } from '../redux/types';
import type { DeviceServices } from '../services';
import type { SyncEngine } from '../sync/SyncEngine';

/** What code can use while a user is signed in. */
export interface SessionContext {
  userId: string;
  services: DeviceServices;
  api: ApiClient;
  database: Database;
  records: RecordStore;
  sync: SyncEngine;
  dispatch: AppDispatch;
  getState(): RootState;
  /** The session token, for transports other than `api`. */
  getToken(): string | null;
}

/** Work that continues whichever screen is open. */
export interface SessionWorker {
  start(): void;
  /** Resolves once the worker will no longer use the database. */
  stop(): Promise<void> | void;
}
